import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { JobSheet } from "@/components/jobs/JobSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { RowCard } from "@/components/ui/Card";
import { StaticRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { PhotoImport } from "./usePhotoImport";

/** Shows an import's progress, and afterwards names each photo that it skipped. */
export function PhotoImportSheet({ photoImport }: { photoImport: PhotoImport }): ReactNode {
	const { t } = useTranslation();
	const { job, report, dismissReport } = photoImport;
	if (!report) return <JobSheet job={job} title={t("scan.importing")} unit="page" />;
	const skippedCount = report.filter((result) => result.skipReason).length;
	const hasAddedPhotos = skippedCount < report.length;
	return (
		<ModalSheet
			title={t("scan.skippedTitle", { count: skippedCount })}
			description={hasAddedPhotos ? t("scan.skippedDescription") : undefined}
			onClose={dismissReport}
		>
			<RowCard>
				{report.map(
					({ file, skipReason }) =>
						skipReason && (
							<StaticRow
								key={file.uri}
								icon={ImageOff}
								tone="warning"
								label={file.name}
								description={t(`scan.skipReasons.${skipReason}`)}
							/>
						),
				)}
			</RowCard>
			<ActionButton label={t(hasAddedPhotos ? "common.continue" : "common.close")} onPress={dismissReport} />
		</ModalSheet>
	);
}
