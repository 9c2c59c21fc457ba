import { hasErrorCode } from "@/domain/AppError";
import type { Page } from "@/domain/document";
import type { OcrBlock } from "@/domain/ocr";
import type { AppServices } from "@/services/AppServices";
import { recognizePages } from "@/services/tools/recognizeDocumentText";

/** A page without text is recognized, because a title or a QR code may repeat what its boxes cover. */
export async function readVisibleBlocks(services: AppServices, page: Page, signal: AbortSignal): Promise<OcrBlock[]> {
	if (page.ocrText !== "") return page.ocrBlocks;
	try {
		const recognizedPages = await recognizePages(services, { pages: [page] }, { signal, reportProgress: () => {} });
		return recognizedPages.flatMap(({ ocrBlocks }) => ocrBlocks);
	} catch (error) {
		if (hasErrorCode(error, "noTextRecognized")) return [];
		throw error;
	}
}
