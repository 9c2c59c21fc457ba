import type { DocumentRecord, Page } from "@/domain/document";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { listContentPaths, readExtractionFile, readPagesFile } from "@/services/documents/documentFiles";
import type { BackupExtractor } from "./BackupExtractor";
import { type BackupItem, readDocumentItem } from "./backupItems";

type DocumentItem = BackupItem<DocumentRecord>;

/** Returns no pages if their file is unreadable. */
function readStoredPages(files: FileStorage, document: DocumentRecord): Promise<Page[]> {
	return readPagesFile(files, document.pagesPath).catch(() => []);
}

/** Rewrites the damaged files that the stored revision has in common with the backup. */
function repairCommonFiles(
	{ documents, platform }: AppServices,
	item: DocumentItem,
	extractor: BackupExtractor,
): Promise<boolean> {
	return documents.runExclusively(async () => {
		const document = documents.getDocument(item.record.id);
		let pages = await readStoredPages(platform.files, document);
		const needsPagesFile = pages.length === 0 && document.pagesPath === item.record.pagesPath;
		if (needsPagesFile) {
			await extractor.extractFiles([{ path: document.pagesPath }]);
			pages = await readStoredPages(platform.files, document);
		}
		const storedPaths = new Set(listContentPaths(document, pages));
		const hasRepairedFiles = await extractor.repairFiles(item.files.filter(({ path }) => storedPaths.has(path)));
		return hasRepairedFiles || needsPagesFile;
	});
}

/** A rollback deletes what is newer than the backup, so an intact newer PDF or a newer page image prevents it. */
async function needsContentRollback(
	files: FileStorage,
	document: DocumentRecord,
	item: DocumentItem,
): Promise<boolean> {
	if (document.pagesPath === item.record.pagesPath) return false;
	if (document.pdfPath === item.record.pdfPath) {
		return (await readDocumentItem(files, { ...document, extractionPath: undefined }).catch(() => null)) === null;
	}
	if ((await files.getFileSize(document.pdfPath)) === document.sizeBytes) return false;
	const backupPaths = new Set(item.files.map(({ path }) => path));
	const pages = await readStoredPages(files, document);
	return pages.every(({ imagePath }) => imagePath === null || backupPaths.has(imagePath));
}

async function rollBackContent(
	{ documents, platform }: AppServices,
	item: DocumentItem,
	extractor: BackupExtractor,
): Promise<boolean> {
	const { record, files } = item;
	if (!(await needsContentRollback(platform.files, documents.getDocument(record.id), item))) return false;
	const { pdfPath, pagesPath, searchable, passwordProtected } = record;
	await documents.replaceContent(record.id, async () => {
		await extractor.repairFiles(files);
		return { pdfPath, searchable, passwordProtected, pages: await readPagesFile(extractor.archive, pagesPath) };
	});
	return true;
}

async function rollBackExtraction(
	{ documents, platform }: AppServices,
	{ record }: DocumentItem,
	{ archive }: BackupExtractor,
): Promise<boolean> {
	const { extractionPath } = documents.getDocument(record.id);
	if (!extractionPath || !record.extractionPath) return false;
	if (await readExtractionFile(platform.files, extractionPath).catch(() => null)) return false;
	await documents.replaceExtraction(record.id, await readExtractionFile(archive, record.extractionPath));
	return true;
}

/**
 * Repairs a library document from item, and returns true if it was damaged. A damaged part that is newer than the backup
 * goes back to the backup's version. Every other change since the backup stays.
 */
export async function repairDocument(
	services: AppServices,
	item: DocumentItem,
	extractor: BackupExtractor,
): Promise<boolean> {
	const hasRepairedFiles = await repairCommonFiles(services, item, extractor);
	const hasRolledBackContent = await rollBackContent(services, item, extractor);
	const hasRolledBackExtraction = await rollBackExtraction(services, item, extractor);
	return hasRepairedFiles || hasRolledBackContent || hasRolledBackExtraction;
}
