import { AppError } from "@/domain/AppError";
import { BYTES_PER_MEGABYTE, MAX_IMPORT_BYTES } from "@/domain/limits";
import type { ExternalFile } from "@/platform/FilePicker";
import type { AppServices } from "@/services/AppServices";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";

/** A temporary file in FileStorage. name is the file name that the user knows, with its extension. */
export type StagedFile = { path: string; name: string };

function assertImportSize(sizeBytes: number): void {
	if (sizeBytes <= MAX_IMPORT_BYTES) return;
	throw new AppError("fileTooLarge", `sizeBytes ${sizeBytes} exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}`, {
		values: {
			sizeMegabytes: Math.ceil(sizeBytes / BYTES_PER_MEGABYTE),
			maxMegabytes: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE,
		},
	});
}

/** Copies file to path, which the caller deletes. Refuses an empty file, and an oversized one before copying if its size is known. */
export async function stageFile({ platform }: AppServices, file: ExternalFile, path: string): Promise<StagedFile> {
	if (file.sizeBytes !== null) assertImportSize(file.sizeBytes);
	try {
		await platform.fileTransfer.importFile(file.uri, path);
	} catch (error) {
		await assertFreeSpace(platform.files);
		throw new AppError("fileUnreadable", `Copying the external file to path ${path} failed`, { cause: error });
	}
	const sizeBytes = await platform.files.getFileSize(path);
	if (!sizeBytes) throw new AppError("fileEmpty", `The file at path ${path} has no bytes`);
	assertImportSize(sizeBytes);
	return { path, name: file.name };
}
