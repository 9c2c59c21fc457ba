import { shareAsync } from "expo-sharing";
import type { ShareService } from "@/platform/ShareService";
import { getStorageUri } from "./storageLocations";

export const nativeShareService: ShareService = {
	shareFile: ({ path, mimeType }) => shareAsync(getStorageUri(path), { mimeType }),
};
