import { AppError } from "@/domain/AppError";
import { resemblesOfficeFile } from "@/domain/conversion/officeFormats";
import { detectFileType, SIGNATURE_SEARCH_BYTES } from "@/domain/import/detectFileType";
import type { JobContext } from "@/domain/job";
import type { Omission } from "@/domain/sandbox/officeMethods";
import type { ExternalFile } from "@/platform/FilePicker";
import type { AppServices } from "@/services/AppServices";
import { convertOfficeFile } from "@/services/conversion/convertOfficeFile";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { type StagedFile, stageFile } from "./stageFile";

type PreparedImport = { photoUri: string } | { stagedFile: StagedFile; omissions?: Omission[] };

export function hasImageMimeType({ mimeType }: ExternalFile): boolean {
	return mimeType?.startsWith("image/") ?? false;
}

/** Identifies file and, unless it is a photo, leaves it at path as a PDF. A repeated call reuses the file at path. */
export async function prepareImport(
	services: AppServices,
	{ file, path }: { file: ExternalFile; path: string },
	context: JobContext,
): Promise<PreparedImport> {
	const { files } = services.platform;
	if ((await files.getFileSize(path)) === null) await stageFile(services, file, path);
	const stagedFile = { path, name: file.name };
	const firstBytes = await files.readRange(path, 0, SIGNATURE_SEARCH_BYTES);
	const fileType = detectFileType(firstBytes);
	if (fileType === "photo") return { photoUri: await files.getUri(path) };
	if (fileType === "pdf") return { stagedFile };
	if (!resemblesOfficeFile(file.name, firstBytes)) {
		const code = hasImageMimeType(file) ? "photoUnreadable" : "fileNotPdf";
		throw new AppError(code, `The file at path ${path} has mimeType ${file.mimeType} and no known signature`);
	}

	return runWithTemporaryFile(files, "converted.pdf", async (outputPath) => {
		const omissions = await convertOfficeFile(services, { inputPath: path, outputPath }, context);
		await files.deletePath(path);
		await files.moveFile(outputPath, path);
		return { stagedFile, omissions };
	});
}
