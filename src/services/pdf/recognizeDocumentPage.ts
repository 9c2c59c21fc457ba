import type { Page } from "@/domain/document";
import type { RenderOptions } from "@/domain/sandbox/pdfMethods";
import type { OcrScript } from "@/platform/OcrEngine";
import type { AppServices } from "@/services/AppServices";
import { recognizePageText, type StoredPageText } from "@/services/scan/recognizePageText";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { renderDocumentPage } from "./renderDocumentPage";

/** Renders page from its document's PDF into a temporary file and runs OCR on that file. */
export async function recognizeDocumentPage(
	services: AppServices,
	page: Page,
	{ script, ...renderOptions }: RenderOptions & { script?: OcrScript; signal?: AbortSignal },
): Promise<StoredPageText> {
	const { platform } = services;
	const image = await renderDocumentPage(services, page.documentId, page.index, renderOptions);
	return runWithTemporaryFile(platform.files, "page.jpg", async (imagePath) => {
		await platform.files.writeBytes(imagePath, image.bytes);
		return recognizePageText(platform, { imagePath, imageSize: image, pageSize: page.size }, script);
	});
}
