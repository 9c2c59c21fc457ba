import { AppError } from "@/domain/AppError";
import type { RenderedPage, RenderOptions } from "@/domain/sandbox/pdfMethods";
import type { AppServices } from "@/services/AppServices";
import { renderDocumentPage } from "@/services/pdf/renderDocumentPage";

/** Returns the page's image, or rejects with the code "exportFontMissing" if the image would lack letters. */
export async function renderCompletePage(
	services: AppServices,
	documentId: string,
	pageIndex: number,
	options: RenderOptions & { signal: AbortSignal },
): Promise<RenderedPage> {
	const image = await renderDocumentPage(services, documentId, pageIndex, options);
	if (image.hasMissingGlyphs) {
		throw new AppError("exportFontMissing", `pageIndex ${pageIndex} has glyphs that no available font can draw`, {
			values: { pageNumber: pageIndex + 1 },
		});
	}
	return image;
}
