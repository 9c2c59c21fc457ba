import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StackParams } from "@/components/navigation/routes";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { StaticRow } from "@/components/ui/MenuRow";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import { formatFileSize } from "@/i18n/formatters";
import { formatLocalizedText } from "@/i18n/LocalizedText";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { useDocumentStore } from "@/stores/documentHooks";
import { SPACING } from "@/theme/metrics";
import { DeleteOriginalButton } from "./DeleteOriginalButton";
import { ResultPreview } from "./ResultPreview";
import { SizeComparison } from "./SizeComparison";

const PREVIEW_HEIGHT = 240;
const COMPACT_PREVIEW_HEIGHT = 140;

type ResultSummaryProps = { documents: readonly DocumentRecord[]; result: StackParams["ToolResult"] };

/** Describes a tool's new documents, of which there is at least one. */
export function ResultSummary({ documents, result }: ResultSummaryProps): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const { heading = { key: "tools.result.title" }, originalSizeBytes, notices = [], deletableOriginalId } = result;
	const [document] = documents;
	const allDocuments = useDocumentStore((state) => state.documents);
	const originalCount = allDocuments.filter(({ id }) => document.sourceDocumentIds.includes(id)).length;
	const deletableOriginal = allDocuments.find(({ id }) => id === deletableOriginalId);
	const isCompact = documents.length > 1 || deletableOriginalId !== undefined;
	return (
		<View style={styles.summary}>
			<ResultPreview document={document} height={isCompact ? COMPACT_PREVIEW_HEIGHT : PREVIEW_HEIGHT} />
			<View style={styles.text}>
				<Typography variant="title" isCentered>
					{formatLocalizedText(t, heading)}
				</Typography>
				<Typography color="textSecondary" isCentered>
					{t("tools.result.saved", { count: documents.length })}
					{originalCount > 0 && `\n${t("tools.result.originalUnchanged", { count: originalCount })}`}
				</Typography>
			</View>
			<View style={styles.details}>
				{originalSizeBytes !== undefined && (
					<SizeComparison beforeBytes={originalSizeBytes} afterBytes={document.sizeBytes} />
				)}
				{originalSizeBytes === undefined && documents.length === 1 && (
					<RowCard>
						<StaticRow
							label={document.title}
							description={`${t("common.pageCount", { count: document.pageCount })} · ${formatFileSize(document.sizeBytes, language)}`}
						/>
					</RowCard>
				)}
				{notices.map((notice) => (
					<Banner key={notice.key} tone={notice.tone ?? "primary"} message={formatLocalizedText(t, notice)} />
				))}
				{deletableOriginal && <DeleteOriginalButton original={deletableOriginal} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { gap: SPACING.xl },
	text: { gap: SPACING.sm },
	details: { gap: SPACING.md },
});
