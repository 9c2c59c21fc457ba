import { FlatFileStorage } from "@test/fakes/FlatFileStorage";
import { clear, createStore, keys, promisifyRequest } from "idb-keyval";
import { deviceControls, waitForControls } from "../deviceControls";

const SIMULATED_FREE_BYTES = 32_000_000_000;

/** Holds one Blob per write or append, under the key [path, chunkIndex]. */
const chunkStore = createStore("trang-files", "chunks");

export function eraseBrowserFiles(): Promise<void> {
	return clear(chunkStore);
}

function getChunkRange(path: string): IDBKeyRange {
	return IDBKeyRange.bound([path, 0], [path, Number.POSITIVE_INFINITY]);
}

/** Returns handles; no content is read. */
function getChunks(path: string): Promise<Blob[]> {
	return chunkStore("readonly", (store) => promisifyRequest(store.getAll(getChunkRange(path))));
}

async function getBlob(path: string): Promise<Blob> {
	const chunks = await getChunks(path);
	if (chunks.length === 0) throw new Error(`path ${path} does not exist`);
	return new Blob(chunks);
}

function runTransaction(changeStore: (store: IDBObjectStore) => void): Promise<void> {
	return chunkStore("readwrite", (store) => {
		changeStore(store);
		return promisifyRequest(store.transaction);
	});
}

async function assertWritable(path: string): Promise<void> {
	await waitForControls((controls) => !controls.isStoragePaused);
	if (deviceControls.getState().isDiskFull) throw new Error(`No space left on device for path ${path}`);
}

/** Stores files in IndexedDB, so they survive a reload. As on a phone, appending or reading a range never copies the whole file. */
export class BrowserFileStorage extends FlatFileStorage {
	private readonly objectUrls = new Map<string, string>();

	async getFreeBytes(): Promise<number> {
		return deviceControls.getState().isDiskFull ? 0 : SIMULATED_FREE_BYTES;
	}

	async getUri(path: string): Promise<string> {
		const objectUrl = this.objectUrls.get(path) ?? URL.createObjectURL(await getBlob(path));
		this.objectUrls.set(path, objectUrl);
		return objectUrl;
	}

	async getFileSize(path: string): Promise<number | null> {
		const chunks = await getChunks(path);
		return chunks.length === 0 ? null : new Blob(chunks).size;
	}

	async listPaths(): Promise<string[]> {
		const chunkKeys = await keys<[string, number]>(chunkStore);
		return [...new Set(chunkKeys.map(([path]) => path))];
	}

	async readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
		const blob = await getBlob(path);
		return new Uint8Array(await blob.slice(offset, Math.min(offset + byteCount, blob.size)).arrayBuffer());
	}

	async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
		await assertWritable(path);
		await runTransaction((store) => {
			store.delete(getChunkRange(path));
			store.put(new Blob([bytes as BlobPart]), [path, 0]);
		});
		this.revokeObjectUrl(path);
	}

	async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
		await assertWritable(path);
		await runTransaction((store) => {
			const countRequest = store.count(getChunkRange(path));
			countRequest.onsuccess = () => store.put(new Blob([bytes as BlobPart]), [path, countRequest.result]);
		});
		this.revokeObjectUrl(path);
	}

	protected async renameFile(sourcePath: string, targetPath: string): Promise<void> {
		const blob = await getBlob(sourcePath);
		await runTransaction((store) => {
			store.put(blob, [targetPath, 0]);
			store.delete(getChunkRange(sourcePath));
		});
		this.revokeObjectUrl(sourcePath);
	}

	protected async deleteFile(path: string): Promise<void> {
		await runTransaction((store) => store.delete(getChunkRange(path)));
		this.revokeObjectUrl(path);
	}

	private revokeObjectUrl(path: string): void {
		const objectUrl = this.objectUrls.get(path);
		if (objectUrl) URL.revokeObjectURL(objectUrl);
		this.objectUrls.delete(path);
	}
}
