import FileText from "lucide-react-native/icons/file-text";
import Type from "lucide-react-native/icons/type";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import {
	UnprotectedOutputSheet,
	useUnprotectedOutputConfirmation,
} from "@/components/documents/UnprotectedOutputSheet";
import { useShowError } from "@/components/errors/useShowError";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { useShowToolResult } from "@/components/tools/useShowToolResult";
import { ActionButton } from "@/components/ui/ActionButton";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { DocumentRecord } from "@/domain/document";
import { fitTitle } from "@/domain/fitTitle";
import {
	saveTranslationPdf,
	shareTranslationText,
	type TranslationOutput,
} from "@/services/translation/saveTranslation";
import { useServices } from "@/stores/ServicesContext";

type SaveButtonProps = Pick<TranslationOutput, "language" | "pages"> & { document: DocumentRecord };

/** Saves pages, which are the translated pages of document, as a PDF or a text file. */
export function SaveButton({ document, language, pages }: SaveButtonProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	const showToolResult = useShowToolResult();
	const confirmation = useUnprotectedOutputConfirmation();
	const job = useJob(`saveTranslation:${document.id}`);
	const [isOpen, setIsOpen] = useState(false);
	const isComplete = pages.length === document.pageCount;
	const title = fitTitle(document.title, (sourceTitle) =>
		t("translate.documentTitle", { title: sourceTitle, language: t(`translate.languages.${language}`) }),
	);
	const output: TranslationOutput = { documentId: document.id, title, language, pages };

	function savePdf(): void {
		setIsOpen(false);
		job.startJob({
			documentIds: [document.id],
			runTask: (context) => saveTranslationPdf(services, output, context),
			onSuccess: ({ id }) => showToolResult({ documentIds: [id], heading: { key: "translate.saved" } }),
		});
	}

	function saveText(): void {
		setIsOpen(false);
		confirmation.confirmOutput([document], () => shareTranslationText(services, output).catch(showError));
	}

	return (
		<>
			<ActionButton
				variant={isComplete ? "filled" : "outlined"}
				label={t(isComplete ? "translate.saveTitle" : "common.save")}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<ModalSheet
					title={t("translate.saveTitle")}
					description={
						isComplete
							? title
							: t("translate.savePartial", { translatedCount: pages.length, pageCount: document.pageCount })
					}
					onClose={() => setIsOpen(false)}
				>
					<RowCard>
						<MenuRow
							icon={FileText}
							label={t("translate.savePdf")}
							description={t("translate.savePdfDescription")}
							onPress={savePdf}
						/>
						<MenuRow
							icon={Type}
							label={t("translate.saveText")}
							description={t("translate.saveTextDescription")}
							onPress={saveText}
						/>
					</RowCard>
				</ModalSheet>
			)}
			<UnprotectedOutputSheet confirmation={confirmation} />
			<JobSheet job={job} title={t("translate.saving")} />
		</>
	);
}
