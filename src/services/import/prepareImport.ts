import { resemblesOfficeFile } from "@/domain/conversion/officeFormats";
import { detectFileType, SIGNATURE_SEARCH_BYTES } from "@/domain/import/detectFileType";
import type { JobContext } from "@/domain/job";
import type { Omission } from "@/domain/sandbox/officeMethods";
import type { ExternalFile } from "@/platform/FilePicker";
import type { AppServices } from "@/services/AppServices";
import { convertOfficeFile } from "@/services/conversion/convertOfficeFile";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { assertImportSize, type StagedFile, stageFile } from "./stageFile";

/** A file of an unknown type is returned as stagedFile too, and importPdf refuses it. */
type PreparedImport = { photoUri: string } | { stagedFile: StagedFile; omissions?: Omission[] };

/** Identifies file and, unless it is a photo, leaves it at path as a PDF. A repeated call reuses the file at path. */
export async function prepareImport(
	services: AppServices,
	{ file, path }: { file: ExternalFile; path: string },
	context: JobContext,
): Promise<PreparedImport> {
	const { files } = services.platform;
	if (file.mimeType?.startsWith("image/")) {
		assertImportSize(file.sizeBytes ?? 0);
		return { photoUri: file.uri };
	}
	if ((await files.getFileSize(path)) === null) await stageFile(services, file, path);
	const stagedFile = { path, name: file.name };
	const firstBytes = await files.readRange(path, 0, SIGNATURE_SEARCH_BYTES);
	const fileType = detectFileType(firstBytes);
	if (fileType === "photo") return { photoUri: await files.getUri(path) };
	if (fileType === "pdf" || !resemblesOfficeFile(file.name, firstBytes)) return { stagedFile };

	return runWithTemporaryFile(files, "converted.pdf", async (outputPath) => {
		const omissions = await convertOfficeFile(services, { inputPath: path, outputPath }, context);
		await files.deletePath(path);
		await files.moveFile(outputPath, path);
		return { stagedFile, omissions };
	});
}
