import { strFromU8, strToU8 } from "fflate";
import { detectFileType, SIGNATURE_SEARCH_BYTES } from "@/domain/import/detectFileType";
import type { Base64Codec } from "@/domain/sandbox/ChunkedChannel";
import { concatBytes } from "@/lib/concatBytes";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import type { DirectoryEntry, FileStorage } from "@/platform/FileStorage";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import type { FileCipher, PlaintextSource } from "./FileCipher";
import { getStoredPath } from "./vaultPaths";

/** FileStorage whose content is encrypted inside deviceFiles. Paths are not encrypted, so they must hold no user text. */
export class EncryptedFileStorage implements FileStorage {
	/** By path: appended bytes that are not on disk yet. */
	private readonly pendingAppends = new Map<string, Uint8Array[]>();
	private readonly enqueueTask: SerialQueue = createSerialQueue();

	constructor(
		private readonly deviceFiles: FileStorage,
		private readonly cipher: FileCipher,
		private readonly base64: Base64Codec,
	) {}

	readBytes(path: string): Promise<Uint8Array> {
		return this.readRange(path, 0, Number.POSITIVE_INFINITY);
	}

	async readText(path: string): Promise<string> {
		return strFromU8(await this.readBytes(path));
	}

	async readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
		return (await this.openFile(path)).readRange(offset, byteCount);
	}

	writeBytes(path: string, bytes: Uint8Array): Promise<void> {
		this.pendingAppends.delete(path);
		return this.cipher.writeFile(path, {
			sizeBytes: bytes.length,
			readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
		});
	}

	writeText(path: string, text: string): Promise<void> {
		return this.writeBytes(path, strToU8(text));
	}

	/**
	 * Appending rewrites the whole file, because its last chunk is authenticated as final. To do that once and not for
	 * each call, bytes stay in memory until the file is next read, measured, copied or moved.
	 */
	appendBytes(path: string, bytes: Uint8Array): Promise<void> {
		return this.enqueueTask(async () => {
			const appendedParts = this.pendingAppends.get(path);
			if (appendedParts) appendedParts.push(new Uint8Array(bytes));
			else if (await this.hasFile(path)) this.pendingAppends.set(path, [new Uint8Array(bytes)]);
			else await this.writeBytes(path, bytes);
		});
	}

	/** Encrypts again, because ciphertext is bound to its path. The target appears atomically. */
	async copyFile(sourcePath: string, targetPath: string): Promise<void> {
		const source = await this.openFile(sourcePath);
		await runWithTemporaryFile(this, "copy", async (stagingPath) => {
			await this.cipher.writeFile(targetPath, source, getStoredPath(stagingPath));
			await this.deviceFiles.moveFile(getStoredPath(stagingPath), getStoredPath(targetPath));
		});
	}

	async moveFile(sourcePath: string, targetPath: string): Promise<void> {
		await this.copyFile(sourcePath, targetPath);
		// Callers take a rejection to mean that targetPath was not committed, so a leftover source is not an error.
		await Promise.allSettled([this.deletePath(sourcePath)]);
	}

	deletePath(path: string): Promise<void> {
		for (const pendingPath of this.pendingAppends.keys()) {
			if (`${pendingPath}/`.startsWith(`${path}/`)) this.pendingAppends.delete(pendingPath);
		}
		return this.deviceFiles.deletePath(getStoredPath(path));
	}

	listDirectory(path: string): Promise<DirectoryEntry[]> {
		return this.deviceFiles.listDirectory(getStoredPath(path));
	}

	async getFileSize(path: string): Promise<number | null> {
		return (await this.hasFile(path)) ? (await this.openFile(path)).sizeBytes : null;
	}

	getFreeBytes(): Promise<number | null> {
		return this.deviceFiles.getFreeBytes();
	}

	/** Returns a data URI, and only for an image: the native PDF view would write a data URI to its cache. */
	async getUri(path: string): Promise<string> {
		const bytes = await this.readBytes(path);
		if (detectFileType(bytes.subarray(0, SIGNATURE_SEARCH_BYTES)) !== "photo") {
			throw new Error(`path ${path} is encrypted and not an image, so it has no URI`);
		}
		return `data:image/${path.endsWith(".png") ? "png" : "jpeg"};base64,${this.base64.encodeBytes(bytes)}`;
	}

	private async openFile(path: string): Promise<PlaintextSource> {
		await this.enqueueTask(() => this.flushAppends(path));
		return this.cipher.openFile(path);
	}

	private async flushAppends(path: string): Promise<void> {
		const appendedParts = this.pendingAppends.get(path);
		if (!appendedParts) return;
		const { sizeBytes, readRange } = await this.cipher.openFile(path);
		await this.writeBytes(path, concatBytes([await readRange(0, sizeBytes), ...appendedParts]));
	}

	private async hasFile(path: string): Promise<boolean> {
		return (await this.deviceFiles.getFileSize(getStoredPath(path))) !== null;
	}
}
