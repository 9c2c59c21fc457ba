import { AppError } from "@/domain/AppError";
import type { Annotation } from "@/domain/annotation/Annotation";
import { filterOcrWords } from "@/domain/filterOcrWords";
import { type Rect, scaleRect } from "@/domain/geometry";
import type { OcrWord } from "@/domain/ocr";
import type { RgbaImage } from "@/domain/RgbaImage";
import { getOverlapArea, inflateRect } from "@/domain/rects";
import { getRedactionRects } from "@/domain/redaction/coveredWords";
import { decodeImage, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import { loadPdf } from "@/pdf/loadPdf";
import { hasRedactedTerm } from "@/pdf/redaction/removeRedactedTerms";
import type { AppServices } from "@/services/AppServices";
import type { OpenPdf } from "@/services/sandbox/PdfReader";

const RENDER_OPTIONS = { format: "png", maxSidePixels: 1000 } as const;
/** Resampling blends the edge of a box with its surroundings. */
const EDGE_PIXELS = 2;
/** JPEG compression leaves black slightly uneven. */
const MAX_BLACK_LEVEL = 48;
/** A kept word beside a box may touch it. */
const MAX_WORD_AREA_SHARE = 0.6;

type RedactedOutput = { bytes: Uint8Array; annotations: readonly Annotation[]; terms: readonly string[] };

function isAreaBlack({ width, height, pixels }: RgbaImage, pixelRect: Rect): boolean {
	const { x: left, y: top, w, h } = inflateRect(pixelRect, -EDGE_PIXELS);
	const [right, bottom] = [Math.min(Math.floor(left + w), width), Math.min(Math.floor(top + h), height)];
	for (let y = Math.max(Math.ceil(top), 0); y < bottom; y++) {
		for (let x = Math.max(Math.ceil(left), 0); x < right; x++) {
			const offset = (y * width + x) * 4;
			if (Math.max(pixels[offset], pixels[offset + 1], pixels[offset + 2]) > MAX_BLACK_LEVEL) return false;
		}
	}
	return true;
}

function isWordInside({ box }: OcrWord, rect: Rect): boolean {
	return getOverlapArea(box, rect) > box.w * box.h * MAX_WORD_AREA_SHARE;
}

/** Reads the saved bytes back. Rejects with "redactionUnverified" if a box has text or is not black, or a string has a term. */
export async function verifyRedaction(
	{ pdfReader, platform: { crypto, skia } }: AppServices,
	{ bytes, annotations, terms }: RedactedOutput,
	signal: AbortSignal,
): Promise<void> {
	async function verifyPages(pdf: OpenPdf): Promise<void> {
		for (let pageIndex = 0; pageIndex < pdf.pageCount; pageIndex++) {
			const rects = getRedactionRects(annotations, pageIndex);
			if (rects.length === 0) continue;
			const { blocks, size } = await pdf.readPageText(pageIndex, signal);
			if (filterOcrWords(blocks, (word) => rects.some((rect) => isWordInside(word, rect))).length > 0) {
				throw new AppError("redactionUnverified", `pageIndex ${pageIndex} has text inside a redaction`);
			}
			const render = await pdf.renderPage(pageIndex, RENDER_OPTIONS, signal);
			const image = runAndDispose(decodeImage(skia, render.bytes), readRgbaImage);
			if (!rects.every((rect) => isAreaBlack(image, scaleRect(rect, image.width / size.width)))) {
				throw new AppError("redactionUnverified", `pageIndex ${pageIndex} has a redaction that is not black`);
			}
		}
	}

	await pdfReader.readPdf({ bytes }, verifyPages, signal);
	if (await hasRedactedTerm(await loadPdf(bytes, { crypto }, signal), terms, signal)) {
		throw new AppError("redactionUnverified", "A string in bytes contains one of terms");
	}
}
