import { FlatFileStorage } from "@test/fakes/FlatFileStorage";
import { clear, createStore, del, get, keys, promisifyRequest, set } from "idb-keyval";
import { deviceControls, waitForControls } from "../deviceControls";

const SIMULATED_FREE_BYTES = 32_000_000_000;

const fileStore = createStore("trang", "files");

export function eraseBrowserFiles(): Promise<void> {
	return clear(fileStore);
}

/** Stores files in IndexedDB, so they survive a reload. */
export class BrowserFileStorage extends FlatFileStorage {
	private readonly objectUrls = new Map<string, string>();

	async getFreeBytes(): Promise<number> {
		return deviceControls.getState().isDiskFull ? 0 : SIMULATED_FREE_BYTES;
	}

	async getUri(path: string): Promise<string> {
		const objectUrl =
			this.objectUrls.get(path) ?? URL.createObjectURL(new Blob([(await this.readBytes(path)) as BlobPart]));
		this.objectUrls.set(path, objectUrl);
		return objectUrl;
	}

	listPaths(): Promise<string[]> {
		return keys<string>(fileStore);
	}

	async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
		await waitForControls((controls) => !controls.isStoragePaused);
		if (deviceControls.getState().isDiskFull) throw new Error(`No space left on device for path ${path}`);
		await set(path, new Uint8Array(bytes), fileStore);
		this.revokeObjectUrl(path);
	}

	protected findBytes(path: string): Promise<Uint8Array | undefined> {
		return get<Uint8Array>(path, fileStore);
	}

	protected async renameFile(sourcePath: string, targetPath: string): Promise<void> {
		const bytes = await this.findBytes(sourcePath);
		await fileStore("readwrite", (objectStore) => {
			objectStore.put(bytes, targetPath);
			objectStore.delete(sourcePath);
			return promisifyRequest(objectStore.transaction);
		});
		this.revokeObjectUrl(sourcePath);
	}

	protected async deleteFile(path: string): Promise<void> {
		await del(path, fileStore);
		this.revokeObjectUrl(path);
	}

	private revokeObjectUrl(path: string): void {
		const objectUrl = this.objectUrls.get(path);
		if (objectUrl) URL.revokeObjectURL(objectUrl);
		this.objectUrls.delete(path);
	}
}
