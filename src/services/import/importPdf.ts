import { AppError } from "@/domain/AppError";
import type { DocumentRecord } from "@/domain/document";
import { detectFileType, SIGNATURE_SEARCH_BYTES } from "@/domain/import/detectFileType";
import { getFileTitle } from "@/domain/import/getFileTitle";
import type { JobContext } from "@/domain/job";
import { loadPdf } from "@/pdf/loadPdf";
import { decodeLatin1 } from "@/pdf/objects/streams";
import type { ExternalFile } from "@/platform/FilePicker";
import type { AppServices } from "@/services/AppServices";
import { storeImportExtraction } from "@/services/extraction/automaticExtraction";
import { storePdfDocument } from "@/services/pdf/storePdfDocument";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { type StagedFile, stageFile } from "./stageFile";

/** The text of later pages is read after the import, so that a long document opens as quickly as a short one. */
const IMMEDIATE_TEXT_PAGE_COUNT = 8;
/** Reading a page's text also sends its images to the sandbox, so only the first page of a larger file is read at once. */
const MAX_SMALL_FILE_BYTES = 5_000_000;
const END_MARKER_SEARCH_BYTES = 1024;

type PdfImport = {
	/** A staged file is moved into the document. It stays in place if the PDF is refused. */
	file: ExternalFile | StagedFile;
	/** Defaults to the file name without its extension. */
	title?: string;
	/** Only for a PDF that was refused with the code "pdfPasswordRequired". */
	password?: string;
};

/** PDFium opens some interrupted downloads and shows their lost pages blank, so a file without an end marker is parsed in full. */
async function assertCompletePdf(
	{ platform: { crypto, files } }: AppServices,
	{ path, password }: { path: string; password: string | undefined },
	signal: AbortSignal,
): Promise<void> {
	if (detectFileType(await files.readRange(path, 0, SIGNATURE_SEARCH_BYTES)) !== "pdf") {
		throw new AppError("fileNotPdf", `The file at path ${path} has no PDF header`);
	}
	const sizeBytes = (await files.getFileSize(path)) ?? 0;
	const lastBytes = await files.readRange(
		path,
		Math.max(sizeBytes - END_MARKER_SEARCH_BYTES, 0),
		END_MARKER_SEARCH_BYTES,
	);
	if (!decodeLatin1(lastBytes).includes("%%EOF"))
		await loadPdf(await files.readBytes(path), { crypto, password }, signal);
}

/** Creates a document that holds the PDF's original bytes. */
export async function importPdf(services: AppServices, input: PdfImport, context: JobContext): Promise<DocumentRecord> {
	const { file, title = getFileTitle(file.name), password } = input;
	const { files } = services.platform;
	if ("uri" in file) {
		return runWithTemporaryFile(files, "import.pdf", async (path) =>
			importPdf(services, { ...input, file: await stageFile(services, file, path) }, context),
		);
	}
	await assertCompletePdf(services, { path: file.path, password }, context.signal);
	const isSmallFile = ((await files.getFileSize(file.path)) ?? 0) <= MAX_SMALL_FILE_BYTES;
	const firstPendingPageIndex = isSmallFile ? IMMEDIATE_TEXT_PAGE_COUNT : 1;
	const document = await storePdfDocument(
		services,
		{ title, scanMode: "import", temporaryPath: file.path, password, firstPendingPageIndex },
		context,
	);
	if (password) services.passwords.setPassword(document.id, password);
	const recognizedDocument = await storeImportExtraction(services, document);
	void services.pageTexts.storePendingTexts();
	return recognizedDocument;
}
