import type { DirectoryEntry, FileStorage } from "@/platform/FileStorage";

/** FileStorage on a flat map from path to bytes. The test fake and the preview's stand-in supply the map. */
export abstract class FlatFileStorage implements FileStorage {
	abstract getFreeBytes(): Promise<number | null>;
	abstract getUri(path: string): Promise<string>;
	abstract listPaths(): Promise<string[]>;
	abstract writeBytes(path: string, bytes: Uint8Array): Promise<void>;
	abstract appendBytes(path: string, bytes: Uint8Array): Promise<void>;
	abstract readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
	abstract getFileSize(path: string): Promise<number | null>;
	protected abstract renameFile(sourcePath: string, targetPath: string): Promise<void>;
	protected abstract deleteFile(path: string): Promise<void>;

	async readBytes(path: string): Promise<Uint8Array> {
		return this.readRange(path, 0, Number.POSITIVE_INFINITY);
	}

	async readText(path: string): Promise<string> {
		return new TextDecoder().decode(await this.readBytes(path));
	}

	async writeText(path: string, text: string): Promise<void> {
		await this.writeBytes(path, new TextEncoder().encode(text));
	}

	async copyFile(sourcePath: string, targetPath: string): Promise<void> {
		await this.assertTransferPaths(sourcePath, targetPath);
		await this.writeBytes(targetPath, await this.readBytes(sourcePath));
	}

	async moveFile(sourcePath: string, targetPath: string): Promise<void> {
		await this.assertTransferPaths(sourcePath, targetPath);
		await this.renameFile(sourcePath, targetPath);
	}

	async deletePath(path: string): Promise<void> {
		for (const filePath of await this.listPaths()) {
			if (filePath === path || filePath.startsWith(`${path}/`)) await this.deleteFile(filePath);
		}
	}

	async listDirectory(path: string): Promise<DirectoryEntry[]> {
		const entries = new Map<string, DirectoryEntry>();
		for (const filePath of await this.listPaths()) {
			if (!filePath.startsWith(`${path}/`)) continue;
			const [name, ...remainingSegments] = filePath.slice(path.length + 1).split("/");
			entries.set(name, { name, isDirectory: remainingSegments.length > 0 });
		}
		return [...entries.values()];
	}

	private async assertTransferPaths(sourcePath: string, targetPath: string): Promise<void> {
		if ((await this.getFileSize(sourcePath)) === null) throw new Error(`sourcePath ${sourcePath} does not exist`);
		if ((await this.getFileSize(targetPath)) !== null) throw new Error(`targetPath ${targetPath} already exists`);
	}
}
