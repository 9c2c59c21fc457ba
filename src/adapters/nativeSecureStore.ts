import { Paths } from "expo-file-system";
import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from "expo-secure-store";
import { AppError } from "@/domain/AppError";
import type { SecureStore } from "@/platform/security";

const ITEM_OPTIONS = { keychainService: "trang.vault", keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const MIN_WRITE_FREE_BYTES = 1_000_000;

export const nativeSecureStore: SecureStore = {
	readItem: (itemKey) => getItemAsync(itemKey, ITEM_OPTIONS),
	writeItem: async (itemKey, value) => {
		// On Android the library ignores a failed commit, and serves the unsaved value from memory until the app exits.
		const freeBytes = Paths.availableDiskSpace ?? Number.POSITIVE_INFINITY;
		if (freeBytes < MIN_WRITE_FREE_BYTES) {
			throw new AppError("lowStorage", `freeBytes ${freeBytes} is too low to store itemKey ${itemKey}`);
		}
		await setItemAsync(itemKey, value, ITEM_OPTIONS);
	},
	deleteItem: (itemKey) => deleteItemAsync(itemKey, ITEM_OPTIONS),
};
