import { AppError } from "./AppError";

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_PAGE_COUNT = 200;
export const MAX_IMPORT_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MIN_FREE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_TITLE_LENGTH = 120;

export function assertPageCount(pageCount: number): void {
	if (pageCount > MAX_PAGE_COUNT) {
		throw new AppError("tooManyPages", `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`, {
			values: { pageCount, maxPageCount: MAX_PAGE_COUNT },
		});
	}
}
