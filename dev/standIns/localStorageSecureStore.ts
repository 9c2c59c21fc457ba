import type { SecureStore } from "@/platform/security";
import { localStorageStores } from "./localStorageStores";

const store = localStorageStores.openStore("secure-store");

/** A browser has no keystore, so only the PIN protects the preview's wrapped key. */
export const localStorageSecureStore: SecureStore = {
	readItem: async (itemKey) => store.getString(itemKey) ?? null,
	writeItem: async (itemKey, value) => store.setString(itemKey, value),
	deleteItem: async (itemKey) => store.removeKey(itemKey),
};
