import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StackParams } from "@/components/navigation/routes";
import { Banner } from "@/components/ui/Banner";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import { formatLocalizedText } from "@/i18n/LocalizedText";
import { useDocumentStore } from "@/stores/documentHooks";
import { SPACING } from "@/theme/metrics";
import { DeleteOriginalButton } from "./DeleteOriginalButton";
import { ResultPreview } from "./ResultPreview";
import { ResultTitleRow } from "./ResultTitleRow";
import { SizeComparison } from "./SizeComparison";

type ResultSummaryProps = { documents: readonly DocumentRecord[]; result: StackParams["ToolResult"] };

/** Describes a tool's new documents, of which there is at least one. */
export function ResultSummary({ documents, result }: ResultSummaryProps): ReactNode {
	const { t } = useTranslation();
	const { heading = { key: "tools.result.title" }, originalSizeBytes, notices = [], deletableOriginalId } = result;
	const [document] = documents;
	const allDocuments = useDocumentStore((state) => state.documents);
	const originalCount = allDocuments.filter(({ id }) => document.sourceDocumentIds.includes(id)).length;
	const deletableOriginal = allDocuments.find(({ id }) => id === deletableOriginalId);
	return (
		<View style={styles.summary}>
			<ResultPreview document={document} />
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
				{notices.map((notice) => (
					<Banner key={notice.key} tone={notice.tone ?? "primary"} message={formatLocalizedText(t, notice)} />
				))}
				{originalSizeBytes === undefined && documents.length === 1 && <ResultTitleRow document={document} />}
				{deletableOriginal && <DeleteOriginalButton original={deletableOriginal} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { flexGrow: 1, gap: SPACING.xl },
	text: { gap: SPACING.sm },
	details: { gap: SPACING.md },
});
