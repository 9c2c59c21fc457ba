import { AppError } from "@/domain/AppError";
import { concatBytes } from "@/lib/concatBytes";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ExternalFileWriter } from "@/platform/ExternalStorage";
import { computeDigest } from "@/services/storage/computeDigest";
import type { ByteProgress } from "./ByteProgress";

/** Each write is a native call, so the entries of small files share one. */
const MIN_BLOCK_BYTES = 512 * 1024;

type WrittenBlock = { offset: number; byteCount: number; digest: string };

/** Writes an external file in blocks and keeps their digests, to compare them with what the destination stored. */
export class VerifyingWriter {
	private readonly blocks: WrittenBlock[] = [];
	private readonly pendingChunks: Uint8Array[] = [];
	private pendingBytes = 0;
	private writtenBytes = 0;

	constructor(
		private readonly platform: Pick<DevicePlatform, "crypto" | "externalStorage">,
		private readonly output: ExternalFileWriter,
	) {}

	async appendBytes(bytes: Uint8Array): Promise<void> {
		this.pendingChunks.push(bytes);
		this.pendingBytes += bytes.length;
		if (this.pendingBytes >= MIN_BLOCK_BYTES) await this.writeBlock();
	}

	/** Closes the file, reads it back and returns its size. Rejects with the code "backupDamaged" if it differs. */
	async closeAndVerify(progress: ByteProgress): Promise<number> {
		if (this.pendingBytes > 0) await this.writeBlock();
		const file = await this.platform.externalStorage.openFile(await this.output.closeFile());
		try {
			for (const { offset, byteCount, digest } of this.blocks) {
				if (computeDigest(this.platform.crypto, await file.readRange(offset, byteCount)) !== digest) {
					throw new AppError("backupDamaged", `The block at offset ${offset} differs from what was written`);
				}
				await progress.addBytes(byteCount);
			}
			return file.sizeBytes;
		} finally {
			file.closeFile();
		}
	}

	private async writeBlock(): Promise<void> {
		const bytes = concatBytes(this.pendingChunks.splice(0));
		const digest = computeDigest(this.platform.crypto, bytes);
		this.blocks.push({ offset: this.writtenBytes, byteCount: bytes.length, digest });
		this.pendingBytes = 0;
		this.writtenBytes += bytes.length;
		await this.output.appendBytes(bytes);
	}
}
