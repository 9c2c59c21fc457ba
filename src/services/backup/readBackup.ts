import { AppError } from "@/domain/AppError";
import type { Signature } from "@/domain/annotation/Signature";
import { type ArchiveManifest, MANIFEST_ENTRY_NAME, parseArchiveManifest } from "@/domain/backup/ArchiveManifest";
import { addReadAhead } from "@/domain/backup/addReadAhead";
import { assertInsideRoot } from "@/domain/backup/backupPaths";
import type { ZipSource } from "@/domain/backup/zipDirectory";
import type { DocumentCategory } from "@/domain/DocumentCategory";
import type { DocumentRecord } from "@/domain/document";
import { CancellationError } from "@/lib/cancellation";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import type { ExternalStorage } from "@/platform/ExternalStorage";
import type { ByteProgress } from "./ByteProgress";
import { type BackupItem, readDocumentItem, readSignatureItem } from "./backupItems";
import { ZipFileReader } from "./ZipFileReader";

export type Backup = {
	archive: ZipFileReader;
	annotationDrafts: ArchiveManifest["annotationDrafts"];
	categories: DocumentCategory[];
	documents: BackupItem<DocumentRecord>[];
	signatures: BackupItem<Signature>[];
};

function throwUnreadableError(cause: unknown): never {
	throw new AppError("fileUnreadable", "Cannot read the backup file", { cause });
}

function throwDamagedError(cause: unknown): never {
	if (cause instanceof AppError || cause instanceof CancellationError) throw cause;
	throw new AppError("backupDamaged", "The backup file is malformed", { cause });
}

async function readContents(source: ZipSource, signal: AbortSignal): Promise<Backup> {
	const archive = await ZipFileReader.openArchive(source);
	for (const entryName of archive.entriesByName.keys()) assertInsideRoot(entryName);
	if (!archive.entriesByName.has(MANIFEST_ENTRY_NAME)) {
		throw new AppError("fileNotBackup", `The archive has no entry ${MANIFEST_ENTRY_NAME}`);
	}
	const manifest = parseArchiveManifest(await archive.readText(MANIFEST_ENTRY_NAME));
	const { annotationDrafts, categories } = manifest;
	const backup: Backup = { archive, annotationDrafts, categories, documents: [], signatures: [] };
	const yieldIfDue = createTimeSlicer(signal);
	for (const document of manifest.documents) {
		await yieldIfDue();
		backup.documents.push(await readDocumentItem(archive, document));
	}
	for (const signature of manifest.signatures) backup.signatures.push(await readSignatureItem(archive, signature));
	return backup;
}

/** Validates the metadata and every path of the backup at uri, and keeps the file open while operation runs. */
export async function runWithBackup<Result>(
	externalStorage: ExternalStorage,
	{ uri, signal }: { uri: string; signal: AbortSignal },
	operation: (backup: Backup) => Promise<Result>,
): Promise<Result> {
	const file = await externalStorage.openFile(uri).catch(throwUnreadableError);
	const source = addReadAhead({
		sizeBytes: file.sizeBytes,
		readRange: (offset, byteCount) => file.readRange(offset, byteCount).catch(throwUnreadableError),
	});
	try {
		return await operation(await readContents(source, signal).catch(throwDamagedError));
	} finally {
		file.closeFile();
	}
}

export async function verifyChecksums({ archive }: Backup, progress: ByteProgress): Promise<void> {
	for (const entryName of archive.entriesByName.keys()) {
		await archive.readVerifiedChunks(entryName, (chunk) => progress.addBytes(chunk.length)).catch(throwDamagedError);
	}
}
