import type { Page } from "@/domain/document";

/** Returns the number of pages on which OCR could find text that an export would otherwise lack. */
export function countUnreadPages(pages: readonly Pick<Page, "ocrText" | "captures">[]): number {
	const textlessPages = pages.filter((page) => page.ocrText === "");
	if (textlessPages.length === pages.length) return pages.length;
	// OCR ran when the scan was saved, so a scanned page without text among others is blank.
	return textlessPages.filter((page) => page.captures.length === 0).length;
}
