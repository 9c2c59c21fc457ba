import { format } from "date-fns/format";
import { strToU8 } from "fflate";
import { AppError } from "@/domain/AppError";
import { type ArchiveManifest, getManifestVersion, MANIFEST_ENTRY_NAME } from "@/domain/backup/ArchiveManifest";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { throwIfCancelled } from "@/lib/cancellation";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ExternalFileWriter } from "@/platform/ExternalStorage";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { readAnnotationDraftFile } from "@/services/annotation/annotationDrafts";
import { listSignatures } from "@/services/signatures/signatureFiles";
import { ZipFileWriter } from "@/services/storage/ZipFileWriter";
import { ByteProgress } from "./ByteProgress";
import { type BackupItem, readDocumentItem, readSignatureItem, sumSizes } from "./backupItems";
import { VerifyingWriter } from "./VerifyingWriter";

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
	const annotationDrafts = await collectAnnotationDrafts(files, documentItems);
	const manifest: ArchiveManifest = {
		formatVersion: getManifestVersion(annotationDrafts),
		createdAt: new Date().toISOString(),
		categories: [...services.categories.store.getState()],
		documents: documentItems.map(({ record }) => record),
		signatures: signatureItems.map(({ record }) => record),
		annotationDrafts,
	};
	return {
		fileName: `Trang-${format(manifest.createdAt, "yyyy-MM-dd-HHmmss")}.zip`,
		manifest,
		items,
		unreadableCount: unreadableIds.length + documents.length + signatures.length - items.length,
	};
}

/** Returns the size of the verified file. */
async function writeArchive(
	platform: DevicePlatform,
	plan: BackupPlan,
	file: ExternalFileWriter,
	context: JobContext,
): Promise<number> {
	const progress = new ByteProgress(sumSizes(plan.items), context);
	const output = new VerifyingWriter(platform, file);
	const writer = new ZipFileWriter({ appendBytes: (_path, bytes) => output.appendBytes(bytes) }, plan.fileName);
	await writer.addBytes(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(plan.manifest)));
	for (const { path, sizeBytes } of plan.items.flatMap(({ files }) => files)) {
		await writer.addEntry(path, async (offset, byteCount) => {
			const chunk = await platform.files.readRange(path, offset, Math.min(byteCount, sizeBytes - offset));
			await progress.addBytes(chunk.length);
			return chunk;
		});
	}
	await writer.finishArchive();
	return output.closeAndVerify(progress);
}

/** Streams the library and signatures to a new zip file in directoryUri and reads it back. A failure deletes the file. */
export function createBackup(services: AppServices, directoryUri: string, context: JobContext): Promise<BackupResult> {
	// Storing an import's text in the background would otherwise replace files between planning and writing.
	return services.documents.runExclusively(async () => {
		const plan = await planBackup(services, context.signal);
		const { fileName, manifest, unreadableCount } = plan;
		let file: ExternalFileWriter | undefined;
		try {
			file = await services.platform.externalStorage.createFile(directoryUri, fileName, "application/zip");
			return {
				fileName,
				sizeBytes: await writeArchive(services.platform, plan, file, context),
				documentCount: manifest.documents.length,
				categoryCount: manifest.categories.length,
				signatureCount: manifest.signatures.length,
				unreadableCount,
			};
		} catch (cause) {
			await Promise.allSettled([file?.deleteFile()]);
			throwIfCancelled(context.signal);
			throw new AppError("backupFailed", `Cannot write and verify fileName ${fileName}`, { cause });
		}
	});
}
