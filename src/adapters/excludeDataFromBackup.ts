import { Platform } from "react-native";
import ReactNativeBlobUtil from "react-native-blob-util";
import { ensureDirectory, getAbsolutePath, getDataDirectory } from "./storageLocations";

/** Excludes the app's data from iCloud and computer backups on iOS. On Android the manifest does so. */
export async function excludeDataFromBackup(): Promise<void> {
	if (Platform.OS !== "ios") return;
	const path = getAbsolutePath(ensureDirectory(getDataDirectory()));
	// The library prepends "file://" without escaping, and resolves even if the result is not a valid URL.
	await ReactNativeBlobUtil.ios.excludeFromBackupKey(encodeURI(path));
}
