import type { KeyValueStores } from "@/platform/KeyValueStore";

export const localStorageStores: KeyValueStores = {
	openStore: (storeId) => ({
		getString: (key) => localStorage.getItem(`${storeId}/${key}`) ?? undefined,
		setString: (key, value) => localStorage.setItem(`${storeId}/${key}`, value),
		removeKey: (key) => localStorage.removeItem(`${storeId}/${key}`),
	}),
	deleteStore: (storeId) => {
		for (const key of Object.keys(localStorage)) {
			if (key.startsWith(`${storeId}/`)) localStorage.removeItem(key);
		}
	},
};
