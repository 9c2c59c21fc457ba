import { AppError } from "@/domain/AppError";
import { BYTES_PER_MEGABYTE, MAX_IMPORT_BYTES } from "@/domain/limits";
import type { ExternalFile } from "@/platform/FilePicker";
import type { AppServices } from "@/services/AppServices";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";

/** A temporary file in FileStorage. name is the file name that the user knows, with its extension. */
export type StagedFile = { path: string; name: string };

export function assertImportSize(sizeBytes: number): void {
	if (sizeBytes <= MAX_IMPORT_BYTES) return;
	throw new AppError("fileTooLarge", `sizeBytes ${sizeBytes} exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}`, {
		values: {
			sizeMegabytes: Math.ceil(sizeBytes / BYTES_PER_MEGABYTE),
			maxMegabytes: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE,
		},
	});
}

async function copyFile({ platform }: AppServices, file: ExternalFile, path: string): Promise<void> {
	try {
		await platform.fileTransfer.importFile(file.uri, path);
	} catch (cause) {
		await assertFreeSpace(platform.files);
		throw new AppError("fileUnreadable", `Cannot copy the external file to path ${path}`, { cause });
	}
}

/**
 * Copies file to path, which the caller deletes. A rejection leaves no file there.
 * Refuses an empty file and an oversized one, the latter before copying if its size is known.
 */
export async function stageFile(services: AppServices, file: ExternalFile, path: string): Promise<StagedFile> {
	const { files } = services.platform;
	assertImportSize(file.sizeBytes ?? 0);
	try {
		await copyFile(services, file, path);
		const sizeBytes = await files.getFileSize(path);
		if (!sizeBytes) throw new AppError("fileEmpty", `The file at path ${path} has no bytes`);
		assertImportSize(sizeBytes);
		return { path, name: file.name };
	} catch (error) {
		await files.deletePath(path);
		throw error;
	}
}
