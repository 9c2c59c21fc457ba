import { Directory } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { ShareService } from "@/platform/ShareService";
import { copyToPickedDirectory } from "./copyToPickedDirectory";
import { ignoreDismissal } from "./ignoreDismissal";
import { nativeFileStorage } from "./nativeFileStorage";
import { getStorageUri } from "./storageLocations";

/** The iOS mail and print modules read the file into memory before they open their dialog. Android's read it later. */
async function deleteIfConsumed(path: string): Promise<void> {
	if (Platform.OS === "ios") await nativeFileStorage.deletePath(path);
}

export const nativeShareService: ShareService = {
	// iOS takes the type from the extension. Given image/jpeg, it would share a cached copy named "name.jpg.jpeg".
	shareFile: ({ path, mimeType }) => shareAsync(getStorageUri(path), Platform.OS === "android" ? { mimeType } : {}),
	canComposeMail: () => isAvailableAsync(),
	composeMail: async ({ path }, subject) => {
		await composeAsync({ subject, attachments: [getStorageUri(path)] });
		await deleteIfConsumed(path);
	},
	printPdf: async (path) => {
		await printAsync({ uri: getStorageUri(path) }).catch(ignoreDismissal);
		await deleteIfConsumed(path);
	},
	saveFile: async (file) => {
		const directory = await Directory.pickDirectoryAsync().catch(ignoreDismissal);
		return directory && copyToPickedDirectory(file, directory);
	},
};
