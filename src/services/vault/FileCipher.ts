import { AppError } from "@/domain/AppError";
import {
	type ChunkPosition,
	encodeAdditionalData,
	encodeHeader,
	FILE_ID_BYTES,
	type FileLayout,
	HEADER_BYTES,
	NONCE_BYTES,
	parseLayout,
} from "@/domain/vault/encryptedFileFormat";
import { CancellationError } from "@/lib/cancellation";
import { concatBytes } from "@/lib/concatBytes";
import type { GcmParameters } from "@/platform/CryptoProvider";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { getStoredPath } from "./vaultPaths";

/** Larger chunks need fewer file calls, but raise the peak memory that bench:vault measures. */
export const CHUNK_BYTES = 32 * 1024;

export type PlaintextSource = {
	sizeBytes: number;
	/** Returns fewer than byteCount bytes at the end. */
	readRange: (offset: number, byteCount: number) => Promise<Uint8Array>;
};

type OpenFile = FileLayout & { header: Uint8Array; path: string };

/** Reads and writes encrypted files one chunk at a time. It is the only holder of the master key while unlocked. */
export class FileCipher {
	constructor(
		private readonly platform: Pick<DevicePlatform, "crypto" | "files">,
		private masterKey: Uint8Array | null,
		private readonly chunkBytes: number = CHUNK_BYTES,
	) {}

	/** Overwrites the key. Running and later operations reject with CancellationError. */
	destroyKey(): void {
		this.masterKey?.fill(0);
		this.masterKey = null;
	}

	/** Writes ciphertext that is valid only for path. It goes to storedPath, from where the caller can move it. */
	async writeFile(path: string, source: PlaintextSource, storedPath: string = getStoredPath(path)): Promise<void> {
		const { crypto, files } = this.platform;
		const header = encodeHeader(this.chunkBytes, crypto.getRandomBytes(FILE_ID_BYTES));
		const chunkCount = Math.max(1, Math.ceil(source.sizeBytes / this.chunkBytes));
		for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
			const offset = chunkIndex * this.chunkBytes;
			const plaintext = await source.readRange(offset, this.chunkBytes);
			if (plaintext.length !== Math.min(this.chunkBytes, source.sizeBytes - offset)) {
				throw new Error(`The source of path ${path} no longer has sizeBytes ${source.sizeBytes}`);
			}
			const nonce = crypto.getRandomBytes(NONCE_BYTES);
			const position = { header, path, chunkIndex, isFinal: chunkIndex === chunkCount - 1 };
			const ciphertext = await crypto.encryptAesGcm(this.getParameters(nonce, position), plaintext);
			if (chunkIndex === 0) await files.writeBytes(storedPath, concatBytes([header, nonce, ciphertext]));
			else await files.appendBytes(storedPath, concatBytes([nonce, ciphertext]));
		}
	}

	/** The source returns only authenticated bytes, and otherwise rejects with the code "vaultFileDamaged". */
	async openFile(path: string): Promise<PlaintextSource> {
		const { files } = this.platform;
		const header = await files.readRange(getStoredPath(path), 0, HEADER_BYTES);
		const layout = parseLayout(header, (await files.getFileSize(getStoredPath(path))) ?? 0);
		if (!layout) throw new AppError("vaultFileDamaged", `path ${path} has an invalid header or length`);
		const file = { ...layout, header, path };
		return {
			sizeBytes: layout.plaintextBytes,
			readRange: (offset, byteCount) => this.decryptRange(file, offset, byteCount),
		};
	}

	/** A range that reaches the end always includes the last chunk, whose final flag exposes a truncated file. */
	private async decryptRange(file: OpenFile, offset: number, byteCount: number): Promise<Uint8Array> {
		const getChunkIndex = (byteOffset: number): number =>
			Math.min(Math.floor(byteOffset / file.chunkBytes), file.chunkCount - 1);
		const endOffset = offset + byteCount;
		const parts: Uint8Array[] = [];
		for (let chunkIndex = getChunkIndex(offset); chunkIndex <= getChunkIndex(endOffset - 1); chunkIndex++) {
			const chunkOffset = chunkIndex * file.chunkBytes;
			const plaintext = await this.decryptChunk(file, chunkIndex);
			parts.push(plaintext.subarray(Math.max(0, offset - chunkOffset), endOffset - chunkOffset));
		}
		return concatBytes(parts);
	}

	private async decryptChunk(file: OpenFile, chunkIndex: number): Promise<Uint8Array> {
		const { crypto, files } = this.platform;
		const { header, path, storedChunkBytes, chunkCount } = file;
		const storedOffset = HEADER_BYTES + chunkIndex * storedChunkBytes;
		const chunk = await files.readRange(getStoredPath(path), storedOffset, storedChunkBytes);
		const position = { header, path, chunkIndex, isFinal: chunkIndex === chunkCount - 1 };
		const parameters = this.getParameters(chunk.slice(0, NONCE_BYTES), position);
		const plaintext = await crypto.decryptAesGcm(parameters, chunk.subarray(NONCE_BYTES));
		if (!plaintext) throw new AppError("vaultFileDamaged", `chunkIndex ${chunkIndex} of path ${path} is not authentic`);
		return plaintext;
	}

	private getParameters(nonce: Uint8Array, position: ChunkPosition): GcmParameters {
		if (!this.masterKey) throw new CancellationError();
		return { key: this.masterKey, nonce, additionalData: encodeAdditionalData(position) };
	}
}
