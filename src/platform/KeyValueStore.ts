export interface KeyValueStore {
	getString(key: string): string | undefined;
	setString(key: string, value: string): void;
	/** The removed value stays readable on disk until deleteStore is called. So does an overwritten value. */
	removeKey(key: string): void;
}

export interface KeyValueStores {
	openStore(storeId: string): KeyValueStore;
	/** Erases the store's file. Instances opened before the call must not be used again. */
	deleteStore(storeId: string): void;
}
