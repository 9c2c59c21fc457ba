import { strFromU8, strToU8 } from "fflate";
import { detectFileType, SIGNATURE_SEARCH_BYTES } from "@/domain/import/detectFileType";
import type { Base64Codec } from "@/domain/sandbox/ChunkedChannel";
import { concatBytes } from "@/lib/concatBytes";
import type { DirectoryEntry, FileStorage } from "@/platform/FileStorage";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import type { FileCipher } from "./FileCipher";
import { getStoredPath } from "./vaultPaths";

/** FileStorage whose content is encrypted inside deviceFiles. Paths are not encrypted, so they must hold no user text. */
export class EncryptedFileStorage implements FileStorage {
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
		return (await this.cipher.openFile(path)).readRange(offset, byteCount);
	}

	writeBytes(path: string, bytes: Uint8Array): Promise<void> {
		return this.cipher.writeFile(path, {
			sizeBytes: bytes.length,
			readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
		});
	}

	writeText(path: string, text: string): Promise<void> {
		return this.writeBytes(path, strToU8(text));
	}

	/** Rewrites the whole file, because its last chunk is authenticated as final. */
	async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
		const currentBytes = (await this.hasFile(path)) ? await this.readBytes(path) : new Uint8Array();
		await this.writeBytes(path, concatBytes([currentBytes, bytes]));
	}

	/** Encrypts again, because ciphertext is bound to its path. The target appears atomically. */
	async copyFile(sourcePath: string, targetPath: string): Promise<void> {
		const source = await this.cipher.openFile(sourcePath);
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
		return this.deviceFiles.deletePath(getStoredPath(path));
	}

	listDirectory(path: string): Promise<DirectoryEntry[]> {
		return this.deviceFiles.listDirectory(getStoredPath(path));
	}

	async getFileSize(path: string): Promise<number | null> {
		return (await this.hasFile(path)) ? (await this.cipher.openFile(path)).sizeBytes : null;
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

	private async hasFile(path: string): Promise<boolean> {
		return (await this.deviceFiles.getFileSize(getStoredPath(path))) !== null;
	}
}
