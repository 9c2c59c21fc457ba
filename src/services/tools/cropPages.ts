import { AppError } from "@/domain/AppError";
import type { DocumentRecord, Page } from "@/domain/document";
import { cropOcrBlocks } from "@/domain/filterOcrWords";
import type { Rect } from "@/domain/geometry";
import type { JobContext } from "@/domain/job";
import { getReadingOrderText } from "@/domain/layout/getReadingOrderText";
import type { OcrBlock } from "@/domain/ocr";
import { POINTS_PER_INCH } from "@/domain/scan/paperSizes";
import { yieldToEventLoop } from "@/lib/cancellation";
import { hidePageMargins } from "@/pdf/hidePageMargins";
import { type PageReplacement, replacePagesWithImages } from "@/pdf/replacePagesWithImages";
import type { AppServices } from "@/services/AppServices";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { renderDocumentPage } from "@/services/pdf/renderDocumentPage";
import type { StoredPageText } from "@/services/scan/recognizePageText";
import type { ToolInput } from "./ToolInput";

/** 200 dpi. */
const MIN_PIXELS_PER_POINT = 200 / POINTS_PER_INCH;
/** A small page, such as a scanned card, gets as many pixels as A4 at 200 dpi. */
const MIN_PAGE_SIDE_PIXELS = 2340;
const JPEG_QUALITY = 0.85;

type CropInput = ToolInput & {
	/** The area to keep by page index, normalized to the range 0 to 1 of the displayed page. null keeps a page as it is. */
	areas: readonly (Rect | null)[];
	/** Keeps the vector page and only hides what is outside the area. */
	keepsHiddenContent: boolean;
};

/** cropRect is in displayed page points, and ocrBlocks are relative to it. */
type PageCrop = { page: Page; cropRect: Rect; ocrBlocks: OcrBlock[] };

function createPageCrop(page: Page, { x, y, w, h }: Rect): PageCrop {
	const { width, height } = page.size;
	const cropRect = { x: x * width, y: y * height, w: w * width, h: h * height };
	return { page, cropRect, ocrBlocks: cropOcrBlocks(page.ocrBlocks, cropRect) };
}

async function renderCrop(
	services: AppServices,
	{ page, cropRect, ocrBlocks }: PageCrop,
	signal: AbortSignal,
): Promise<PageReplacement> {
	const scale = Math.max(MIN_PIXELS_PER_POINT, MIN_PAGE_SIDE_PIXELS / Math.max(page.size.width, page.size.height));
	const maxSidePixels = Math.round(scale * Math.max(cropRect.w, cropRect.h));
	const options = { format: "jpeg", quality: JPEG_QUALITY, maxSidePixels, cropRect, findsRules: true, signal } as const;
	const image = await renderDocumentPage(services, page.documentId, page.index, options);
	if (image.hasMissingGlyphs) {
		throw new AppError("cropFontMissing", `The render of pageIndex ${page.index} lacks glyphs`, {
			values: { pageNumber: page.index + 1 },
		});
	}
	return {
		pageIndex: page.index,
		size: { width: cropRect.w, height: cropRect.h },
		jpegBytes: image.bytes,
		rules: image.rules,
		ocrBlocks,
	};
}

export async function cropPages(
	services: AppServices,
	{ documentId, title, areas, keepsHiddenContent }: CropInput,
	context: JobContext,
): Promise<DocumentRecord> {
	const { signal } = context;
	const pages = await readDocumentPages(services, documentId, { signal });
	let pdf = await loadDocumentPdf(services, documentId, signal);
	const pageTexts: StoredPageText[] = [...pages];
	const replacements: PageReplacement[] = [];
	for (const [pageIndex, area] of areas.entries()) {
		if (!area) continue;
		context.reportProgress(pageIndex, pages.length);
		await yieldToEventLoop(signal);
		const crop = createPageCrop(pages[pageIndex], area);
		pageTexts[pageIndex] = { ocrBlocks: crop.ocrBlocks, ocrText: getReadingOrderText(crop.ocrBlocks) };
		if (keepsHiddenContent) hidePageMargins(pdf.getPage(pageIndex), crop.cropRect);
		else replacements.push(await renderCrop(services, crop, signal));
	}
	if (!keepsHiddenContent) {
		pdf = await replacePagesWithImages(pdf, replacements, await services.platform.assets.readPdfFont(), signal);
	}
	return createDerivedDocument(services, { title, sourceDocumentIds: [documentId], pdf, pageTexts }, context);
}
