import type { CaptureMode, Page } from "@/domain/document";

type RecognizedPage = Pick<Page, "size" | "ocrText" | "ocrBlocks">;

/** Divides the recognized pages of a new scan into documents, keeping their order. */
export function splitIntoDocuments<ScanPage extends RecognizedPage>(
	pages: ScanPage[],
	mode: CaptureMode,
): ScanPage[][] {
	return mode === "card" ? pages.map((page) => [page]) : [pages];
}
