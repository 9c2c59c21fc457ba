import { Directory } from "expo-file-system";
import { createMMKV, type MMKV } from "react-native-mmkv";
import { createId } from "@/lib/createId";
import type { KeyValueStores } from "@/platform/KeyValueStore";
import { ensureDirectory, getAbsolutePath, getDataDirectory } from "./storageLocations";

function getStoreDirectory(storeId: string): Directory {
	return new Directory(getDataDirectory(), "stores", storeId);
}

/** MMKV caches instances by path, so a store that is created after a deletion gets a new random subdirectory. */
function openInstance(storeId: string): MMKV {
	const storeDirectory = ensureDirectory(getStoreDirectory(storeId));
	const generationName = storeDirectory.list().at(0)?.name ?? createId();
	const generationDirectory = ensureDirectory(new Directory(storeDirectory, generationName));
	return createMMKV({ id: storeId, path: getAbsolutePath(generationDirectory) });
}

export function createMmkvStores(): KeyValueStores {
	const instances = new Map<string, MMKV>();
	return {
		openStore: (storeId) => {
			const instance = instances.get(storeId) ?? openInstance(storeId);
			instances.set(storeId, instance);
			return {
				getString: (key) => instance.getString(key),
				setString: (key, value) => instance.set(key, value),
				removeKey: (key) => instance.remove(key),
			};
		},
		// deleteMMKV frees an instance that the library's AppState listener still uses, which crashes the app on its next
		// return to the foreground: https://github.com/margelo/react-native-mmkv/issues/1082
		deleteStore: (storeId) => {
			instances.get(storeId)?.clearAll();
			instances.delete(storeId);
			const directory = getStoreDirectory(storeId);
			if (directory.exists) directory.delete();
		},
	};
}
