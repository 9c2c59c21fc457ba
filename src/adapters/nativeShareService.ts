import { Directory } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { ShareService } from "@/platform/ShareService";
import { copyToPickedDirectory } from "./copyToPickedDirectory";
import { getStorageUri } from "./storageLocations";

/** The directory picker on Android and on iOS, and the iOS print dialog, reject with these codes when dismissed. */
const DISMISSAL_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED", "ERR_PRINT_INCOMPLETE"];

function ignoreDismissal(error: { code?: string }): null {
	if (error.code && DISMISSAL_CODES.includes(error.code)) return null;
	throw error;
}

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
