import { AppError } from "@/domain/AppError";
import { assertPageCount, BYTES_PER_MEGABYTE, MAX_IMPORT_BYTES } from "@/domain/limits";
import { sumNumbers } from "@/lib/math";
import type { AppServices } from "@/services/AppServices";

/** All sources are in memory at once. */
const MAX_SOURCE_BYTES = 2 * MAX_IMPORT_BYTES;

/** Refuses to combine documents that have too many pages or bytes together, without reading their files. */
export function assertSourceLimits({ documents }: AppServices, documentIds: readonly string[]): void {
	const sources = documentIds.map((documentId) => documents.getDocument(documentId));
	assertPageCount(sumNumbers(sources.map((source) => source.pageCount)));
	const sizeBytes = sumNumbers(sources.map((source) => source.sizeBytes));
	if (sizeBytes <= MAX_SOURCE_BYTES) return;
	throw new AppError("sourcesTooLarge", `sizeBytes ${sizeBytes} exceeds MAX_SOURCE_BYTES ${MAX_SOURCE_BYTES}`, {
		values: {
			sizeMegabytes: Math.ceil(sizeBytes / BYTES_PER_MEGABYTE),
			maxMegabytes: MAX_SOURCE_BYTES / BYTES_PER_MEGABYTE,
		},
	});
}
