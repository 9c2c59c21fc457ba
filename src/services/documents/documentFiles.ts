import { z } from "zod";
import { type DocumentRecord, documentSchema, PAGE_SEPARATOR, type Page, pageSchema } from "@/domain/document";
import { type Extraction, extractionSchema } from "@/domain/extraction/Extraction";
import { foldText } from "@/domain/text/foldText";
import { createId } from "@/lib/createId";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import type { FileStorage } from "@/platform/FileStorage";
import { commitMetadata, getMetadataPath } from "@/services/storage/metadataFiles";
import { readJsonFile } from "@/services/storage/readJsonFile";

export const DOCUMENTS_DIRECTORY = "documents";
const FORMAT_VERSION = 1;
const TEXT_CACHE_SUFFIX = ".cache";

const metadataFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), document: documentSchema });
const pagesFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), pages: z.array(z.unknown()) });
const compiledPageSchema = z.compile(pageSchema);
const extractionFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), extraction: extractionSchema });

export function getDocumentDirectory(documentId: string): string {
	return `${DOCUMENTS_DIRECTORY}/${documentId}`;
}

/** Returns an unused path in the document's directory. Content that changes gets a new path. */
export function createDocumentFilePath(documentId: string, extension: string): string {
	return `${getDocumentDirectory(documentId)}/${createId()}.${extension}`;
}

/** Returns the directory for files derived from the document's current text. It is deleted when that text is replaced. */
export function getTextCacheDirectory(document: DocumentRecord): string {
	return `${document.pagesPath}${TEXT_CACHE_SUFFIX}`;
}

export async function readDocumentRecord(
	files: FileStorage,
	documentId: string,
	revision: number,
): Promise<DocumentRecord> {
	const path = getMetadataPath(getDocumentDirectory(documentId), revision);
	return (await readJsonFile(files, path, metadataFileSchema)).document;
}

export function commitDocumentRecord(files: FileStorage, document: DocumentRecord): Promise<void> {
	const metadata: z.infer<typeof metadataFileSchema> = { formatVersion: FORMAT_VERSION, document };
	return commitMetadata(
		files,
		getDocumentDirectory(document.id),
		document.revision,
		metadataFileSchema.parse(metadata),
	);
}

/** Validates page by page, because a long document has about 100,000 word boxes. */
export async function readPagesFile(files: Pick<FileStorage, "readText">, pagesPath: string): Promise<Page[]> {
	const pagesFile = await readJsonFile(files, pagesPath, pagesFileSchema);
	const yieldIfDue = createTimeSlicer(undefined);
	const pages: Page[] = [];
	for (const page of pagesFile.pages) {
		await yieldIfDue();
		pages.push(compiledPageSchema.parse(page));
	}
	return pages;
}

/** Writes pages and their folded text to the paths that document names. */
export async function writePageFiles(files: FileStorage, document: DocumentRecord, pages: Page[]): Promise<void> {
	await files.writeText(document.pagesPath, JSON.stringify({ formatVersion: FORMAT_VERSION, pages }));
	const searchText = pages.map((page) => foldText(page.ocrText).replace(/\s/g, " ")).join(PAGE_SEPARATOR);
	await files.writeText(document.searchTextPath, searchText);
}

export async function readExtractionFile(
	files: Pick<FileStorage, "readText">,
	extractionPath: string,
): Promise<Extraction> {
	return (await readJsonFile(files, extractionPath, extractionFileSchema)).extraction;
}

export function writeExtractionFile(files: FileStorage, extractionPath: string, extraction: Extraction): Promise<void> {
	return files.writeText(extractionPath, JSON.stringify({ formatVersion: FORMAT_VERSION, extraction }));
}

/** Returns every path that the document's metadata and pages reference, the metadata file excluded. */
export function listContentPaths(document: DocumentRecord, pages: readonly Page[]): string[] {
	const paths = [
		document.pdfPath,
		document.pagesPath,
		document.searchTextPath,
		document.extractionPath ?? null,
		document.thumbnailPath,
		...pages.flatMap((page) => [page.imagePath, page.thumbnailPath]),
		...pages.flatMap((page) => page.captures.map((capture) => capture.photoPath)),
	];
	return [...new Set(paths.filter((path) => path !== null))];
}

export function getChangeMarkerPath(documentId: string): string {
	return `${getDocumentDirectory(documentId)}/metadata.changing`;
}

/** Marks the document's directory as one that can hold unreferenced files, so that a launch after a crash finds it. */
export function beginChange(files: FileStorage, documentId: string): Promise<void> {
	return files.writeText(getChangeMarkerPath(documentId), "");
}

/** document is the committed record, whether or not the change succeeded. */
export async function finishChange(files: FileStorage, document: DocumentRecord): Promise<void> {
	await deleteUnreferencedFiles(files, document, await readPagesFile(files, document.pagesPath));
	await files.deletePath(getChangeMarkerPath(document.id));
}

/** Deletes the files in the document's directory that its current revision does not reference. */
async function deleteUnreferencedFiles(
	files: FileStorage,
	document: DocumentRecord,
	pages: readonly Page[],
): Promise<void> {
	const directory = getDocumentDirectory(document.id);
	const referencedPaths = new Set([
		getMetadataPath(directory, document.revision),
		getTextCacheDirectory(document),
		...listContentPaths(document, pages),
		getChangeMarkerPath(document.id),
	]);
	for (const entry of await files.listDirectory(directory)) {
		const path = `${directory}/${entry.name}`;
		const isRevisionContent = !entry.isDirectory || entry.name.endsWith(TEXT_CACHE_SUFFIX);
		if (isRevisionContent && !referencedPaths.has(path)) await files.deletePath(path);
	}
}
