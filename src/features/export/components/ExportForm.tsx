import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { DigitalSignatureNotice } from "@/components/tools/DigitalSignatureNotice";
import { PageRangePicker } from "@/components/tools/PageRangePicker";
import { Banner } from "@/components/ui/Banner";
import { LabeledInput } from "@/components/ui/LabeledInput";
import { Screen } from "@/components/ui/Screen";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import { type ExportFormat, getExportExtension } from "@/domain/export/ExportFormat";
import { isWholeDocument } from "@/domain/export/isWholeDocument";
import { MAX_TITLE_LENGTH } from "@/domain/limits";
import { formatAllPages, parsePageIndexes } from "@/domain/pageRanges";
import type { Destination } from "@/services/export/deliverFile";
import { SPACING } from "@/theme/metrics";
import type { ExportRequest } from "../hooks/useExportFlow";
import { ExportActions } from "./ExportActions";
import { FormatPicker } from "./FormatPicker";

/** An absent field has its default value. */
export type ExportChoices = { format?: ExportFormat; name?: string; rangeText?: string };

type ExportFormProps = LoadedDocument & {
	choices: ExportChoices;
	onChange: (changes: ExportChoices) => void;
	onExport: (request: ExportRequest) => void;
};

export function ExportForm({ document, pages, choices, onChange, onExport }: ExportFormProps): ReactNode {
	const { t } = useTranslation();
	const format = choices.format ?? "pdf";
	const name = choices.name ?? document.title;
	const rangeText = choices.rangeText ?? formatAllPages(pages.length);
	const pageIndexes = parsePageIndexes(rangeText, pages.length);
	const nameSuffix = `.${getExportExtension(format, pageIndexes.length)}`;
	const rewritesPdf = format === "pdf" && pageIndexes.length > 0 && !isWholeDocument(pageIndexes, pages.length);

	function requestExport(destination: Destination): void {
		// The print dialog takes only a PDF.
		onExport({ document, pages, pageIndexes, name, destination, format: destination === "print" ? "pdf" : format });
	}

	return (
		<Screen>
			<TopBar
				center={
					<>
						<Typography role="heading" variant="button">
							{t("fileExport.title")}
						</Typography>
						<Typography variant="metadata" color="textSecondary">
							{t("common.pageCount", { count: pageIndexes.length })}
						</Typography>
					</>
				}
			/>
			<PageRangePicker pages={pages} value={rangeText} onChange={(text) => onChange({ rangeText: text })}>
				<FormatPicker value={format} onChange={(newFormat) => onChange({ format: newFormat })} />
				{format === "pdf" && document.passwordProtected && (
					<Banner tone="primary" message={t("fileExport.keepsPassword")} />
				)}
				<LabeledInput
					label={t("fileExport.fileName")}
					value={name}
					placeholder={document.title}
					maxLength={MAX_TITLE_LENGTH}
					enterKeyHint="done"
					onChangeText={(text) => onChange({ name: text })}
					accessory={
						<Typography variant="number" color="textSecondary" style={styles.extension}>
							{nameSuffix}
						</Typography>
					}
				/>
			</PageRangePicker>
			<ExportActions isDisabled={pageIndexes.length === 0} onExport={requestExport}>
				{rewritesPdf && <DigitalSignatureNotice documents={[document]} />}
			</ExportActions>
		</Screen>
	);
}

const styles = StyleSheet.create({ extension: { paddingRight: SPACING.lg } });
