import type { Page } from "@/domain/document";
import type { RgbaImage } from "@/domain/RgbaImage";
import { decodeImage, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import type { AppServices } from "@/services/AppServices";
import { PAGE_RENDER_OPTIONS } from "./pageResolutions";
import { renderDocumentPage } from "./renderDocumentPage";

/** Renders page from its document's PDF at the resolution "full" and decodes the image. */
export async function renderPagePixels(services: AppServices, page: Page, signal?: AbortSignal): Promise<RgbaImage> {
	const options = { ...PAGE_RENDER_OPTIONS.full, signal };
	const { bytes } = await renderDocumentPage(services, page.documentId, page.index, options);
	return runAndDispose(decodeImage(services.platform.skia, bytes), readRgbaImage);
}
