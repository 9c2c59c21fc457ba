import type { Page } from "@/domain/document";

export function hasText(page: Page): boolean {
	return page.ocrText !== "";
}

/** Returns true for an imported page that has no text of its own. A scanned page was recognized when it was saved. */
export function needsRecognition(page: Page): boolean {
	return !hasText(page) && !page.isTextPending && page.imagePath === null;
}
