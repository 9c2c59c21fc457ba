import type { Signature } from "@/domain/annotation/Signature";
import { assertContentPath } from "@/domain/backup/backupPaths";
import type { DocumentRecord } from "@/domain/document";
import { sumNumbers } from "@/lib/math";
import type { FileStorage } from "@/platform/FileStorage";
import {
	getDocumentDirectory,
	listContentPaths,
	readExtractionFile,
	readPagesFile,
} from "@/services/documents/documentFiles";
import { getSignatureDirectory } from "@/services/signatures/signatureFiles";

/** The app's storage or an archive. Both use the same paths. */
type FileSource = Pick<FileStorage, "readText" | "getFileSize">;

export type BackupFile = { path: string; sizeBytes: number };

/** A record with the files that it references. Each exists and lies in the record's own directory. */
export type BackupItem<Metadata = unknown> = { record: Metadata; files: BackupFile[]; sizeBytes: number };

async function createItem<Metadata>(
	source: FileSource,
	record: Metadata,
	directory: string,
	paths: string[],
): Promise<BackupItem<Metadata>> {
	const files: BackupFile[] = [];
	for (const path of paths) {
		assertContentPath(path, directory);
		const sizeBytes = await source.getFileSize(path);
		if (sizeBytes === null) throw new Error(`path ${path} does not exist`);
		files.push({ path, sizeBytes });
	}
	return { record, files, sizeBytes: sumSizes(files) };
}

export async function readDocumentItem(
	source: FileSource,
	document: DocumentRecord,
): Promise<BackupItem<DocumentRecord>> {
	const directory = getDocumentDirectory(document.id);
	assertContentPath(document.pagesPath, directory);
	const pages = await readPagesFile(source, document.pagesPath);
	if (pages.length !== document.pageCount || pages.some((page) => page.documentId !== document.id)) {
		throw new Error(`pagesPath ${document.pagesPath} does not match its document`);
	}
	const item = await createItem(source, document, directory, listContentPaths(document, pages));
	if (document.extractionPath) await readExtractionFile(source, document.extractionPath);
	return item;
}

export function readSignatureItem(source: FileSource, signature: Signature): Promise<BackupItem<Signature>> {
	return createItem(source, signature, getSignatureDirectory(signature.id), [signature.pngPath]);
}

export function sumSizes(items: readonly { sizeBytes: number }[]): number {
	return sumNumbers(items.map(({ sizeBytes }) => sizeBytes));
}
