import { format } from "date-fns/format";
import { strToU8 } from "fflate";
import { AppError } from "@/domain/AppError";
import { type ArchiveManifest, BACKUP_FORMAT_VERSION, MANIFEST_ENTRY_NAME } from "@/domain/backup/ArchiveManifest";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { throwIfCancelled } from "@/lib/cancellation";
import type { ExternalFileWriter } from "@/platform/ExternalStorage";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { readAnnotationDraftFile } from "@/services/annotation/annotationDrafts";
import { listSignatures } from "@/services/signatures/signatureFiles";
import { ZipFileWriter } from "@/services/storage/ZipFileWriter";
import { ByteProgress } from "./ByteProgress";
import { type BackupItem, readDocumentItem, readSignatureItem, sumSizes } from "./backupItems";
import { runWithBackup, verifyChecksums } from "./readBackup";

export type ItemCounts = { documentCount: number; categoryCount: number; signatureCount: number };

export type BackupResult = ItemCounts & {
	fileName: string;
	sizeBytes: number;
	/** The number of documents and signatures that were left out because their stored files are damaged. */
	unreadableCount: number;
};

type BackupPlan = { fileName: string; manifest: ArchiveManifest; items: BackupItem[]; unreadableCount: number };

/** Omits the records that readItem rejects, so that one damaged document cannot block every backup. */
async function collectItems<Metadata>(
	records: readonly Metadata[],
	readItem: (record: Metadata) => Promise<BackupItem<Metadata>>,
	signal: AbortSignal,
): Promise<BackupItem<Metadata>[]> {
	const items: BackupItem<Metadata>[] = [];
	for (const record of records) {
		throwIfCancelled(signal);
		const item = await readItem(record).catch(() => null);
		if (item) items.push(item);
	}
	return items;
}

/** Omits a damaged draft, so that its document is still backed up. */
async function collectAnnotationDrafts(
	files: FileStorage,
	documentItems: readonly BackupItem<DocumentRecord>[],
): Promise<ArchiveManifest["annotationDrafts"]> {
	const draftFiles: ArchiveManifest["annotationDrafts"] = {};
	for (const { record } of documentItems) {
		const draftFile = await readAnnotationDraftFile(files, record.id).catch(() => null);
		if (draftFile) draftFiles[record.id] = draftFile;
	}
	return draftFiles;
}

async function planBackup(services: AppServices, signal: AbortSignal): Promise<BackupPlan> {
	const { files } = services.platform;
	const { documents, unreadableIds } = services.documents.store.getState();
	const signatures = await listSignatures(services);
	const documentItems = await collectItems(documents, (document) => readDocumentItem(files, document), signal);
	const signatureItems = await collectItems(signatures, (signature) => readSignatureItem(files, signature), signal);
	const items = [...documentItems, ...signatureItems];
	const manifest: ArchiveManifest = {
		formatVersion: BACKUP_FORMAT_VERSION,
		createdAt: new Date().toISOString(),
		categories: [...services.categories.store.getState()],
		documents: documentItems.map(({ record }) => record),
		signatures: signatureItems.map(({ record }) => record),
		annotationDrafts: await collectAnnotationDrafts(files, documentItems),
	};
	return {
		fileName: `Trang-${format(manifest.createdAt, "yyyy-MM-dd-HHmmss")}.zip`,
		manifest,
		items,
		unreadableCount: unreadableIds.length + documents.length + signatures.length - items.length,
	};
}

async function writeArchive(
	files: FileStorage,
	plan: BackupPlan,
	output: ExternalFileWriter,
	progress: ByteProgress,
): Promise<void> {
	const writer = new ZipFileWriter({ appendBytes: (_path, bytes) => output.appendBytes(bytes) }, plan.fileName);
	await writer.addBytes(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(plan.manifest)));
	for (const path of plan.items.flatMap(({ paths }) => paths)) {
		await writer.addEntry(path, async (offset, byteCount) => {
			const chunk = await files.readRange(path, offset, byteCount);
			await progress.addBytes(chunk.length);
			return chunk;
		});
	}
	await writer.finishArchive();
}

/** Streams the library and signatures to a new zip file in directoryUri and reads it back. A failure deletes the file. */
export function createBackup(services: AppServices, directoryUri: string, context: JobContext): Promise<BackupResult> {
	const { externalStorage, files } = services.platform;
	const { signal } = context;
	// Storing an import's text in the background would otherwise replace files between planning and writing.
	return services.documents.runExclusively(async () => {
		const plan = await planBackup(services, signal);
		const sizeBytes = sumSizes(plan.items);
		const progress = new ByteProgress(2 * sizeBytes, context);
		const { fileName } = plan;
		let output: ExternalFileWriter | undefined;
		try {
			output = await externalStorage.createFile(directoryUri, fileName, "application/zip");
			await writeArchive(files, plan, output, progress);
			const uri = await output.closeFile();
			await runWithBackup(externalStorage, { uri, signal }, (backup) => verifyChecksums(backup, progress));
		} catch (cause) {
			await Promise.allSettled([output?.deleteFile()]);
			throwIfCancelled(signal);
			throw new AppError("backupFailed", `Cannot write and verify fileName ${fileName}`, { cause });
		}
		return {
			fileName,
			sizeBytes,
			documentCount: plan.manifest.documents.length,
			categoryCount: plan.manifest.categories.length,
			signatureCount: plan.manifest.signatures.length,
			unreadableCount: plan.unreadableCount,
		};
	});
}
