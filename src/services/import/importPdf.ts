import { AppError } from "@/domain/AppError";
import type { DocumentRecord } from "@/domain/document";
import { detectFileType, SIGNATURE_SEARCH_BYTES } from "@/domain/import/detectFileType";
import { getFileTitle } from "@/domain/import/getFileTitle";
import type { JobContext } from "@/domain/job";
import type { ExternalFile } from "@/platform/FilePicker";
import type { AppServices } from "@/services/AppServices";
import { storePdfDocument } from "@/services/pdf/storePdfDocument";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { type StagedFile, stageFile } from "./stageFile";

/** The text of later pages is read after the import, so that a long document opens as quickly as a short one. */
const IMMEDIATE_TEXT_PAGE_COUNT = 8;

export type PdfImport = {
	/** A staged file is moved into the document. It stays in place if the PDF is refused. */
	file: ExternalFile | StagedFile;
	/** Defaults to the file name without its extension. */
	title?: string;
	/** Only for a PDF that was refused with the code "pdfPasswordRequired". */
	password?: string;
};

/** Creates a document that holds the PDF's original bytes. */
export async function importPdf(services: AppServices, input: PdfImport, context: JobContext): Promise<DocumentRecord> {
	const { file, title = getFileTitle(file.name), password } = input;
	const { files } = services.platform;
	if ("uri" in file) {
		return runWithTemporaryFile(files, "import.pdf", async (path) =>
			importPdf(services, { ...input, file: await stageFile(services, file, path) }, context),
		);
	}
	if (detectFileType(await files.readRange(file.path, 0, SIGNATURE_SEARCH_BYTES)) !== "pdf") {
		throw new AppError("fileNotPdf", `The file at path ${file.path} has no PDF header`);
	}
	const document = await storePdfDocument(
		services,
		{ title, scanMode: "import", temporaryPath: file.path, password, firstPendingPageIndex: IMMEDIATE_TEXT_PAGE_COUNT },
		context,
	);
	if (password) services.passwords.setPassword(document.id, password);
	void services.pageTexts.storePendingTexts();
	return document;
}
