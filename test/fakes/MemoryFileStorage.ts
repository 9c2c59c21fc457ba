import { concatBytes } from "@/lib/concatBytes";
import { FlatFileStorage } from "./FlatFileStorage";

/** After a crash every change rejects. On a full disk, deleting and renaming still work. */
export type StorageFault = "crash" | "fullDisk";

export class MemoryFileStorage extends FlatFileStorage {
	readonly bytesByPath = new Map<string, Uint8Array>();
	freeBytes = 10_000_000_000;
	/** The number of writes, renames and deletions so far. */
	changeCount = 0;
	private fault: { kind: StorageFault; changeIndex: number } | null = null;

	/** Lets successfulChangeCount further changes succeed, then starts failing. The interrupted write leaves half a file. */
	injectFault(kind: StorageFault, successfulChangeCount: number): void {
		this.fault = { kind, changeIndex: this.changeCount + successfulChangeCount };
	}

	/** Returns whether the injected fault occurred. */
	clearFault(): boolean {
		const hasOccurred = this.getActiveFault() !== null;
		this.fault = null;
		return hasOccurred;
	}

	async getFreeBytes(): Promise<number> {
		return this.getActiveFault() === "fullDisk" ? 0 : this.freeBytes;
	}

	async getUri(path: string): Promise<string> {
		return `file:///storage/${encodeURI(path)}`;
	}

	async listPaths(): Promise<string[]> {
		return [...this.bytesByPath.keys()];
	}

	async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
		const hasCrashed = this.getActiveFault() === "crash";
		const fault = await this.beginChange();
		if (!hasCrashed) this.bytesByPath.set(path, new Uint8Array(fault ? bytes.subarray(0, bytes.length / 2) : bytes));
		if (fault) throw new Error(`Injected ${fault} while writing path ${path}`);
	}

	async readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
		const bytes = this.bytesByPath.get(path);
		if (!bytes) throw new Error(`path ${path} does not exist`);
		return bytes.slice(offset, offset + byteCount);
	}

	async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
		const currentBytes = this.bytesByPath.get(path) ?? new Uint8Array();
		await this.writeBytes(path, concatBytes([currentBytes, bytes]));
	}

	async getFileSize(path: string): Promise<number | null> {
		return this.bytesByPath.get(path)?.length ?? null;
	}

	protected async renameFile(sourcePath: string, targetPath: string): Promise<void> {
		if ((await this.beginChange()) === "crash") throw new Error(`Injected crash while moving path ${sourcePath}`);
		this.bytesByPath.set(targetPath, await this.readBytes(sourcePath));
		this.bytesByPath.delete(sourcePath);
	}

	protected async deleteFile(path: string): Promise<void> {
		if ((await this.beginChange()) === "crash") throw new Error(`Injected crash while deleting path ${path}`);
		this.bytesByPath.delete(path);
	}

	/** Asynchronous like the phone's file system, so a missing await fails a test. */
	async beginChange(): Promise<StorageFault | null> {
		await new Promise(process.nextTick);
		this.changeCount += 1;
		return this.getActiveFault();
	}

	private getActiveFault(): StorageFault | null {
		return this.fault && this.changeCount > this.fault.changeIndex ? this.fault.kind : null;
	}
}
