import { useTranslation } from "react-i18next";
import { type JobControls, useJob } from "@/components/jobs/useJob";
import { useShowToast } from "@/components/ui/ToastProvider";
import type { DocumentRecord } from "@/domain/document";
import { recognizeDocuments } from "@/services/search/recognizeDocuments";
import { useServices } from "@/stores/ServicesContext";

type LibraryRecognition = { recognitionJob: JobControls; startRecognition: () => void };

export function useLibraryRecognition(documents: readonly DocumentRecord[]): LibraryRecognition {
	const { t } = useTranslation();
	const services = useServices();
	const showToast = useShowToast();
	const recognitionJob = useJob("recognizeLibrary");

	function reportResult(count: number): void {
		if (count > 0) showToast(t("library.recognized", { count }));
		else showToast(t("document.noText"), "error");
	}

	function startRecognition(): void {
		recognitionJob.startJob({
			documentIds: documents.map(({ id }) => id),
			runTask: (context) => recognizeDocuments(services, documents, context),
			onSuccess: reportResult,
		});
	}

	return { recognitionJob, startRecognition };
}
