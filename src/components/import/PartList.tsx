import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { StaticRow } from "@/components/ui/MenuRow";
import { Typography } from "@/components/ui/Typography";
import { type DocumentPart, formatPartRange } from "@/domain/import/splitIntoParts";
import { SPACING } from "@/theme/metrics";

/** A longer list would push the sheet's buttons off the screen. */
const MAX_LISTED_PART_COUNT = 4;

export function PartList({ parts }: { parts: readonly DocumentPart[] }): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			{parts.length <= MAX_LISTED_PART_COUNT && (
				<RowCard>
					{parts.map((part, partIndex) => (
						<StaticRow
							key={part.firstPageNumber}
							icon={FileText}
							tone="primary"
							label={t("fileImport.part", { partNumber: partIndex + 1 })}
						>
							<Typography variant="metadata" color="textSecondary">
								{formatPartRange(part)}
							</Typography>
						</StaticRow>
					))}
				</RowCard>
			)}
			<Typography variant="caption" color="textSecondary" style={{ paddingHorizontal: SPACING.xs }}>
				{t("fileImport.splitNotice")}
			</Typography>
		</>
	);
}
