import type { CaptureMode, Page } from "@/domain/document";
import { groupInvoicePages } from "@/domain/extraction/invoice/groupInvoicePages";

type RecognizedPage = Pick<Page, "size" | "ocrText" | "ocrBlocks">;

/** Divides the recognized pages of a new scan into documents, keeping their order. */
export function splitIntoDocuments<ScanPage extends RecognizedPage>(
	pages: ScanPage[],
	mode: CaptureMode,
): ScanPage[][] {
	if (mode === "invoice") return groupInvoicePages(pages);
	return mode === "card" ? pages.map((page) => [page]) : [pages];
}
