import { hasErrorCode } from "@/domain/AppError";
import type { JobContext } from "@/domain/job";
import { MAX_IMPORT_BYTES } from "@/domain/limits";
import { yieldToEventLoop } from "@/lib/cancellation";
import type { ExternalFile } from "@/platform/FilePicker";

/** skipReason is null for a photo that was added. */
export type PhotoResult = { file: ExternalFile; skipReason: "unreadable" | "tooLarge" | null };

type AddFile = (file: ExternalFile) => Promise<unknown>;

async function importPhoto(file: ExternalFile, addFile: AddFile): Promise<PhotoResult> {
	if ((file.sizeBytes ?? 0) > MAX_IMPORT_BYTES) return { file, skipReason: "tooLarge" };
	try {
		await addFile(file);
		return { file, skipReason: null };
	} catch (error) {
		if (hasErrorCode(error, "photoUnreadable")) return { file, skipReason: "unreadable" };
		throw error;
	}
}

/**
 * Returns a job task that passes files to addFile in order and skips those that cannot be used.
 * After any other failure, such as a full disk, running the task again continues at the failed file.
 */
export function createPhotoImportTask(
	files: readonly ExternalFile[],
	addFile: AddFile,
): (context: JobContext) => Promise<PhotoResult[]> {
	const results: PhotoResult[] = [];
	return async ({ signal, reportProgress }) => {
		for (const file of files.slice(results.length)) {
			reportProgress(results.length, files.length);
			await yieldToEventLoop(signal);
			results.push(await importPhoto(file, addFile));
		}
		return results;
	};
}
