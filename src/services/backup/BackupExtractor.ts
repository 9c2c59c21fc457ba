import type { DevicePlatform } from "@/platform/DevicePlatform";
import { computeDigest } from "@/services/storage/computeDigest";
import type { ByteProgress } from "./ByteProgress";
import type { BackupFile } from "./backupItems";
import type { ZipFileReader } from "./ZipFileReader";

/** Copies the entries of a verified archive to the same paths in the app's storage. */
export class BackupExtractor {
	constructor(
		private readonly platform: Pick<DevicePlatform, "crypto" | "files">,
		readonly archive: ZipFileReader,
		private readonly progress: ByteProgress,
	) {}

	async extractFiles(backupFiles: readonly BackupFile[]): Promise<void> {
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

	/** Extracts the files whose stored copy is damaged, and returns true if there was one. */
	async repairFiles(backupFiles: readonly BackupFile[]): Promise<boolean> {
		const damagedFiles: BackupFile[] = [];
		for (const file of backupFiles) {
			if (await this.isStoredCopyDamaged(file)) damagedFiles.push(file);
		}
		await this.extractFiles(damagedFiles);
		return damagedFiles.length > 0;
	}

	/** Content that changes gets a new path, so a difference is damage. Of two sizes, the smaller is the truncated one. */
	private async isStoredCopyDamaged({ path, sizeBytes }: BackupFile): Promise<boolean> {
		const { crypto, files } = this.platform;
		const storedBytes = await files.getFileSize(path);
		if (storedBytes !== sizeBytes) return storedBytes === null || storedBytes < sizeBytes;
		let offset = 0;
		let isDamaged = false;
		await this.archive.readChunks(path, async (chunk) => {
			const storedChunk = await files.readRange(path, offset, chunk.length);
			isDamaged ||= computeDigest(crypto, storedChunk) !== computeDigest(crypto, chunk);
			offset += chunk.length;
			await this.progress.addBytes(chunk.length);
		});
		return isDamaged;
	}
}
