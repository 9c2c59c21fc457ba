import type { Page } from "@/domain/document";
import { findPictureLabels } from "@/domain/export/findPictureLabels";
import type { Picture } from "@/domain/export/Picture";
import type { IllustratedPage } from "@/domain/export/rotatePageUpright";
import { getBoundingRect } from "@/domain/geometry";
import { groupRows } from "@/domain/layout/groupRows";
import { listOcrLines, type OcrLine } from "@/domain/ocr";
import type { OpenPdf } from "@/services/sandbox/PdfReader";

/** About 200 dpi, which keeps small labels legible. */
const LABELLED_PIXELS_PER_POINT = 2.75;
const LABELLED_JPEG_QUALITY = 0.85;

/** Returns null if the image would lack letters. */
async function renderWithLabels(
	pdf: OpenPdf,
	pageIndex: number,
	{ picture, labels }: { picture: Picture; labels: readonly OcrLine[] },
	signal: AbortSignal,
): Promise<Picture | null> {
	const box = getBoundingRect([picture, ...labels].map((item) => item.box));
	const maxSidePixels = LABELLED_PIXELS_PER_POINT * Math.max(box.w, box.h);
	const options = { format: "jpeg", quality: LABELLED_JPEG_QUALITY, cropRect: box, maxSidePixels } as const;
	const { bytes, hasMissingGlyphs } = await pdf.renderPage(pageIndex, options, signal);
	return hasMissingGlyphs ? null : { box, jpegBytes: bytes, text: labels.map(({ text }) => text).join(" ") };
}

/** Divides page into text and pictures. Each line is either in ocrBlocks or a label in one picture. */
export async function readIllustratedPage(pdf: OpenPdf, page: Page, signal: AbortSignal): Promise<IllustratedPage> {
	const textRects = groupRows(page.ocrBlocks).flatMap((row) => row.segments.map(({ box }) => box));
	const textLines = new Set(listOcrLines(page.ocrBlocks));
	const pictures: Picture[] = [];
	for (const picture of await pdf.readPagePictures(page.index, textRects, signal)) {
		const labels = findPictureLabels(picture.box, [...textLines], page.size);
		const labelledPicture =
			labels.length > 0 ? await renderWithLabels(pdf, page.index, { picture, labels }, signal) : null;
		if (labelledPicture) for (const label of labels) textLines.delete(label);
		pictures.push(labelledPicture ?? picture);
	}
	const ocrBlocks = page.ocrBlocks.map(({ box, lines }) => ({
		box,
		lines: lines.filter((line) => textLines.has(line)),
	}));
	return { size: page.size, ocrBlocks, pictures, rules: await pdf.readPageRules(page.index, page.ocrBlocks, signal) };
}
