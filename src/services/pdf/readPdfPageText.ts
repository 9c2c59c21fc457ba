import { hasErrorCode } from "@/domain/AppError";
import { hasUsableText } from "@/domain/import/hasUsableText";
import { getReadingOrderText } from "@/domain/layout/getReadingOrderText";
import type { OpenPdf } from "@/services/sandbox/PdfReader";
import { EMPTY_PAGE_TEXT, type StoredPageText } from "@/services/scan/recognizePageText";

/** Returns a page's own text, or empty text if the page needs OCR or is damaged, so that the other pages stay usable. */
export async function readPdfPageText(pdf: OpenPdf, pageIndex: number, signal?: AbortSignal): Promise<StoredPageText> {
	try {
		const pageText = await pdf.readPageText(pageIndex, signal);
		if (!hasUsableText(pageText)) return EMPTY_PAGE_TEXT;
		return { ocrBlocks: pageText.blocks, ocrText: getReadingOrderText(pageText.blocks) };
	} catch (error) {
		if (hasErrorCode(error, "pdfDamaged")) return EMPTY_PAGE_TEXT;
		throw error;
	}
}
