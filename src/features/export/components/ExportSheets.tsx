import ScanText from "lucide-react-native/icons/scan-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { UnprotectedOutputSheet } from "@/components/documents/UnprotectedOutputSheet";
import { JobSheet } from "@/components/jobs/JobSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { omitsImagePages } from "@/domain/export/ExportFormat";
import type { ExportFlow, ExportRequest } from "../hooks/useExportFlow";

type RecognitionSheetProps = { flow: ExportFlow; request: ExportRequest; unreadPageCount: number };

function RecognitionSheet({ flow, request, unreadPageCount }: RecognitionSheetProps): ReactNode {
	const { t } = useTranslation();
	const omitsPages = omitsImagePages(request.format);
	const canSkipRecognition = !omitsPages || unreadPageCount < request.pageIndexes.length;

	function answerQuestion(recognizesText: boolean): void {
		flow.dismissQuestion();
		flow.startExport({ ...request, recognizesText });
	}

	return (
		<ModalSheet
			title={t("fileExport.recognition.title", { count: unreadPageCount })}
			description={t("fileExport.recognition.description")}
			onClose={flow.dismissQuestion}
		>
			<ActionButton icon={ScanText} label={t("tools.recognition.start")} onPress={() => answerQuestion(true)} />
			{canSkipRecognition && (
				<ActionButton
					variant="outlined"
					label={t(omitsPages ? "fileExport.recognition.skipPages" : "fileExport.recognition.keepPictures")}
					onPress={() => answerQuestion(false)}
				/>
			)}
			<ActionButton variant="text" label={t("common.cancel")} onPress={flow.dismissQuestion} />
		</ModalSheet>
	);
}

/** The questions that precede an export, then its progress or failure. */
export function ExportSheets({ flow }: { flow: ExportFlow }): ReactNode {
	const { t } = useTranslation();
	const { question } = flow;
	return (
		<>
			{question?.kind === "noMail" && (
				<ConfirmSheet
					title={t("fileExport.noMail.title")}
					description={t("fileExport.noMail.description")}
					confirmLabel={t("fileExport.noMail.confirm")}
					onConfirm={() => flow.requestExport({ ...question.request, destination: "share" })}
					onClose={flow.dismissQuestion}
				/>
			)}
			<UnprotectedOutputSheet confirmation={flow.confirmation} />
			{question?.kind === "recognition" && (
				<RecognitionSheet flow={flow} request={question.request} unreadPageCount={question.unreadPageCount} />
			)}
			<JobSheet job={flow.job} title={flow.jobTitle} />
		</>
	);
}
