import { Directory } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { ShareService } from "@/platform/ShareService";
import { copyToPickedDirectory } from "./copyToPickedDirectory";
import { ignoreDismissal } from "./ignoreDismissal";
import { getStorageUri } from "./storageLocations";

export const nativeShareService: ShareService = {
	shareFile: ({ path, mimeType }) => shareAsync(getStorageUri(path), { mimeType }),
	canComposeMail: () => isAvailableAsync(),
	composeMail: async ({ path }, subject) => {
		await composeAsync({ subject, attachments: [getStorageUri(path)] });
	},
	printPdf: async (path) => {
		await printAsync({ uri: getStorageUri(path) }).catch(ignoreDismissal);
	},
	saveFile: async (file) => {
		const directory = await Directory.pickDirectoryAsync().catch(ignoreDismissal);
		return directory && copyToPickedDirectory(file, directory);
	},
};
