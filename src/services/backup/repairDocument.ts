import type { DocumentRecord } from "@/domain/document";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { listContentPaths, readExtractionFile, readPagesFile } from "@/services/documents/documentFiles";
import type { BackupExtractor } from "./BackupExtractor";
import { type BackupItem, readDocumentItem } from "./backupItems";

type DocumentItem = BackupItem<DocumentRecord>;

/** Rewrites the damaged files that the stored revision has in common with the backup. */
function repairCommonFiles(services: AppServices, item: DocumentItem, extractor: BackupExtractor): Promise<boolean> {
	return services.documents.runExclusively(async () => {
		const document = services.documents.getDocument(item.record.id);
		const pagesSource = document.pagesPath === item.record.pagesPath ? extractor.archive : services.platform.files;
		const pages = await readPagesFile(pagesSource, document.pagesPath).catch(() => []);
		const storedPaths = new Set(listContentPaths(document, pages));
		return extractor.repairFiles(item.files.filter(({ path }) => storedPaths.has(path)));
	});
}

/** An intact PDF that is newer than the backup's is never given up, even if another of its files is damaged. */
async function needsContentRollback(
	files: FileStorage,
	document: DocumentRecord,
	backupRecord: DocumentRecord,
): Promise<boolean> {
	if (document.pagesPath === backupRecord.pagesPath) return false;
	if (document.pdfPath !== backupRecord.pdfPath)
		return (await files.getFileSize(document.pdfPath)) !== document.sizeBytes;
	return (await readDocumentItem(files, { ...document, extractionPath: undefined }).catch(() => null)) === null;
}

async function rollBackContent(
	{ documents, platform }: AppServices,
	{ record, files }: DocumentItem,
	extractor: BackupExtractor,
): Promise<boolean> {
	if (!(await needsContentRollback(platform.files, documents.getDocument(record.id), record))) return false;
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
