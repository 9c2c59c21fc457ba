import { type JobControls, useJob } from "@/components/jobs/useJob";
import type { Page } from "@/domain/document";
import type { OcrScript } from "@/platform/OcrEngine";
import { recognizeDocumentText } from "@/services/tools/recognizeDocumentText";
import { useServices } from "@/stores/ServicesContext";

export type TextRecognitionOptions = {
	documentId: string;
	script?: OcrScript;
	/** A protected document's recognized text is not stored, so it exists only in pages. */
	onRecognized: (pages: Page[]) => void;
};

type TextRecognition = { recognitionJob: JobControls; startRecognition: () => void };

/** Recognizes the pages that have no text. */
export function useTextRecognition({ documentId, script, onRecognized }: TextRecognitionOptions): TextRecognition {
	const services = useServices();
	const recognitionJob = useJob(`recognizeText:${documentId}`);

	function startRecognition(): void {
		recognitionJob.startJob({
			documentIds: [documentId],
			runTask: (context) => recognizeDocumentText(services, { documentId, script }, context),
			onSuccess: onRecognized,
		});
	}

	return { recognitionJob, startRecognition };
}
