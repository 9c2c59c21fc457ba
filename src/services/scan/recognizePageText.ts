import type { Page } from "@/domain/document";
import type { Size } from "@/domain/geometry";
import { getReadingOrderText } from "@/domain/layout/getReadingOrderText";
import { mapOcrBoxes } from "@/domain/ocr";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { OcrScript } from "@/platform/OcrEngine";
import { runWithTimeout } from "@/services/jobs/runWithTimeout";

const OCR_TIMEOUT_MS = 120_000;

export type StoredPageText = Pick<Page, "ocrText" | "ocrBlocks">;

export const EMPTY_PAGE_TEXT: StoredPageText = { ocrText: "", ocrBlocks: [] };

/** A stored image that covers a whole page. imageSize is in pixels and pageSize in PDF points. */
type PageImageFile = { imagePath: string; imageSize: Size; pageSize: Size };

/** Returns the text of a page image with boxes in the space of pageSize. Rejects if the engine fails or times out. */
export async function recognizePageText(
	{ ocr, lifecycle }: Pick<DevicePlatform, "ocr" | "lifecycle">,
	{ imagePath, imageSize, pageSize }: PageImageFile,
	script?: OcrScript,
): Promise<StoredPageText> {
	const { blocks } = await runWithTimeout(lifecycle, OCR_TIMEOUT_MS, () => ocr.recognizeText(imagePath, script));
	// Hundredths of a point keep the stored JSON short.
	const convertX = (pixels: number): number => Math.round((100 * pixels * pageSize.width) / imageSize.width) / 100;
	const convertY = (pixels: number): number => Math.round((100 * pixels * pageSize.height) / imageSize.height) / 100;
	const ocrBlocks = mapOcrBoxes(blocks, ({ x, y, w, h }) => ({
		x: convertX(x),
		y: convertY(y),
		w: convertX(w),
		h: convertY(h),
	}));
	return { ocrBlocks, ocrText: getReadingOrderText(ocrBlocks).normalize("NFC") };
}
