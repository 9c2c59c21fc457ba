import type { KeyValueStore, KeyValueStores } from "@/platform/KeyValueStore";

/** Like MMKV, each store is an append-only log, so replaced values stay readable until the store is deleted. */
export class MemoryKeyValueStores implements KeyValueStores {
	readonly logsByStoreId = new Map<string, { key: string; value: string | undefined }[]>();

	openStore(storeId: string): KeyValueStore {
		const log = this.logsByStoreId.get(storeId) ?? [];
		this.logsByStoreId.set(storeId, log);
		return {
			getString: (key) => log.findLast((entry) => entry.key === key)?.value,
			setString: (key, value) => log.push({ key, value }),
			removeKey: (key) => log.push({ key, value: undefined }),
		};
	}

	deleteStore(storeId: string): void {
		this.logsByStoreId.delete(storeId);
	}
}
