import type { DevicePlatform } from "@/platform/DevicePlatform";
import { computeDigest } from "@/services/storage/computeDigest";
import type { ByteProgress } from "./ByteProgress";
import type { BackupFile } from "./backupItems";
import type { ZipFileReader } from "./ZipFileReader";

/** A write that a power cut interrupts leaves a file truncated or partly zero-filled. */
function isPartialCopy(bytes: Uint8Array, originalBytes: Uint8Array): boolean {
	return bytes.every((byte, index) => byte === 0 || byte === originalBytes[index]);
}

/** Copies the entries of a verified archive to the same paths in the app's storage. */
export class BackupExtractor {
	constructor(
		private readonly platform: Pick<DevicePlatform, "crypto" | "files">,
		readonly archive: ZipFileReader,
		private readonly progress: ByteProgress,
	) {}

	async extractFiles(backupFiles: readonly Pick<BackupFile, "path">[]): Promise<void> {
		const { files } = this.platform;
		for (const { path } of backupFiles) {
			let isFirstChunk = true;
			await this.archive.readChunks(path, async (chunk) => {
				await (isFirstChunk ? files.writeBytes(path, chunk) : files.appendBytes(path, chunk));
				isFirstChunk = false;
				await this.progress.addBytes(chunk.length);
			});
		}
	}

	/** Extracts the files whose stored copy is missing or incomplete, and returns true if there was one. */
	async repairFiles(backupFiles: readonly BackupFile[]): Promise<boolean> {
		const damagedFiles: BackupFile[] = [];
		for (const file of backupFiles) {
			if (await this.isStoredCopyIncomplete(file)) damagedFiles.push(file);
		}
		await this.extractFiles(damagedFiles);
		return damagedFiles.length > 0;
	}

	/**
	 * Content that changes gets a new path, so a difference is damage, but either copy can be the damaged one.
	 * Returns true only if replacing the stored copy adds bytes and loses none.
	 */
	private async isStoredCopyIncomplete({ path, sizeBytes }: BackupFile): Promise<boolean> {
		const { crypto, files } = this.platform;
		const storedSizeBytes = await files.getFileSize(path);
		if (storedSizeBytes === null) return true;
		if (storedSizeBytes > sizeBytes) return false;
		let offset = 0;
		let hasDifference = false;
		let hasConflict = false;
		await this.archive.readChunks(path, async (chunk) => {
			const storedChunk =
				offset < storedSizeBytes ? await files.readRange(path, offset, chunk.length) : new Uint8Array();
			if (computeDigest(crypto, storedChunk) !== computeDigest(crypto, chunk)) {
				hasDifference = true;
				hasConflict ||= !isPartialCopy(storedChunk, chunk);
			}
			offset += chunk.length;
			await this.progress.addBytes(chunk.length);
		});
		return hasDifference && !hasConflict;
	}
}
