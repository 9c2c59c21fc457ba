import { AppError } from "@/domain/AppError";
import { type DocumentCategory, findCategoryByName } from "@/domain/DocumentCategory";
import type { JobContext } from "@/domain/job";
import { BYTES_PER_MEGABYTE, MIN_FREE_BYTES } from "@/domain/limits";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { commitAnnotationDraftFile, readAnnotationDraftFile } from "@/services/annotation/annotationDrafts";
import { commitDocumentRecord } from "@/services/documents/documentFiles";
import { insertSignature } from "@/services/signatures/signatureFiles";
import { BackupExtractor } from "./BackupExtractor";
import { ByteProgress } from "./ByteProgress";
import { sumSizes } from "./backupItems";
import type { ItemCounts } from "./createBackup";
import { planRestore, type RestorePlan } from "./planRestore";
import { type Backup, runWithBackup, verifyChecksums } from "./readBackup";
import { repairDocument } from "./repairDocument";

/** ItemCounts counts what was added. */
export type RestoreResult = ItemCounts & {
	/** The number of the backup's documents that the device already had, and that were left unchanged. */
	existingCount: number;
	/** The number of documents and signatures whose damaged files were replaced. */
	repairedCount: number;
};

async function assertSpaceFor(files: FileStorage, sizeBytes: number): Promise<void> {
	const freeBytes = (await files.getFreeBytes()) ?? Number.POSITIVE_INFINITY;
	const missingBytes = sizeBytes + MIN_FREE_BYTES - freeBytes;
	if (missingBytes <= 0) return;
	throw new AppError("restoreNeedsSpace", `sizeBytes ${sizeBytes} does not fit in freeBytes ${freeBytes}`, {
		values: { missingMegabytes: Math.ceil(missingBytes / BYTES_PER_MEGABYTE) },
	});
}

/** Adds the categories that match none by ID or name. Returns the device's ID for each ID in the backup. */
async function addCategories(
	{ categories }: AppServices,
	backupCategories: readonly DocumentCategory[],
): Promise<Map<string, string>> {
	const deviceIds = new Map<string, string>();
	for (const category of backupCategories) {
		const current = categories.store.getState();
		const match = current.find(({ id }) => id === category.id) ?? findCategoryByName(current, category.name);
		if (!match) await categories.saveCategory(category);
		deviceIds.set(category.id, (match ?? category).id);
	}
	return deviceIds;
}

/** A document whose metadata is damaged can still have a draft, which is newer than the backup's. */
async function addAnnotationDraft(files: FileStorage, backup: Backup, documentId: string): Promise<void> {
	const draftFile = backup.annotationDrafts[documentId];
	if (!draftFile || (await readAnnotationDraftFile(files, documentId).catch(() => null))) return;
	await commitAnnotationDraftFile(files, documentId, draftFile);
}

/** Commits each item separately, so an interruption leaves only whole documents and signatures. */
async function addMissingItems(
	services: AppServices,
	backup: Backup,
	{ missingDocuments, missingSignatures }: RestorePlan,
	extractor: BackupExtractor,
): Promise<ItemCounts> {
	const { categories, documents, platform } = services;
	const previousCategoryCount = categories.store.getState().length;
	const categoryIds = await addCategories(services, backup.categories);
	for (const { record, files } of missingSignatures) {
		await insertSignature(platform.files, record, () => extractor.extractFiles(files));
	}
	try {
		await documents.runExclusively(async () => {
			for (const { record, files } of missingDocuments) {
				await extractor.extractFiles(files);
				await addAnnotationDraft(platform.files, backup, record.id);
				const categoryId = record.categoryId && categoryIds.get(record.categoryId);
				await commitDocumentRecord(platform.files, { ...record, categoryId });
			}
		});
	} finally {
		// This writes the index once for all documents, and deletes the directory of one that was interrupted.
		await documents.reconcileIndex();
	}
	return {
		documentCount: missingDocuments.length,
		categoryCount: categories.store.getState().length - previousCategoryCount,
		signatureCount: missingSignatures.length,
	};
}

async function countRepairs<Item>(
	items: readonly Item[],
	repairItem: (item: Item) => Promise<boolean>,
): Promise<number> {
	let repairedCount = 0;
	for (const item of items) {
		if (await repairItem(item)) repairedCount++;
	}
	return repairedCount;
}

async function applyBackup(services: AppServices, backup: Backup, context: JobContext): Promise<RestoreResult> {
	const plan = await planRestore(services, backup);
	await assertSpaceFor(services.platform.files, sumSizes([...plan.missingDocuments, ...plan.missingSignatures]));
	const progress = new ByteProgress(sumSizes([...backup.archive.entriesByName.values()]), context);
	await verifyChecksums(backup, progress);

	const extractor = new BackupExtractor(services.platform, backup.archive, progress);
	const addedCounts = await addMissingItems(services, backup, plan, extractor);
	const repairedDocumentCount = await countRepairs(plan.storedDocuments, (item) =>
		repairDocument(services, item, extractor),
	);
	const repairedSignatureCount = await countRepairs(plan.storedSignatures, ({ files }) => extractor.repairFiles(files));
	void services.pageTexts.storePendingTexts();
	return {
		...addedCounts,
		existingCount: backup.documents.length - addedCounts.documentCount - repairedDocumentCount,
		repairedCount: repairedDocumentCount + repairedSignatureCount,
	};
}

/**
 * Adds what the device lacks from the backup at uri, and replaces only what is damaged. The first write follows the
 * validation of every path and checksum. After an interruption, another call does the rest.
 */
export async function restoreBackup(services: AppServices, uri: string, context: JobContext): Promise<RestoreResult> {
	const { externalStorage, fileTransfer } = services.platform;
	const result = await runWithBackup(externalStorage, { uri, signal: context.signal }, (backup) =>
		applyBackup(services, backup, context),
	);
	// The iOS file picker returns a copy of the whole backup.
	await Promise.allSettled([fileTransfer.clearSystemCache()]);
	return result;
}
