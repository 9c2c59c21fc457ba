import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

export const SHARE_CACHE_DIRECTORY_NAME = "expo-share-intent";
/** The directories in which Expo modules write the user's content. The cache also holds fonts, which must stay. */
const CACHE_DIRECTORY_NAMES = [
	"Camera",
	"ImageManipulator",
	"ImagePicker",
	"Print",
	"expo-sharing-tmp",
	SHARE_CACHE_DIRECTORY_NAME,
];
/** The iOS document picker copies each picked file to tmp/BUNDLE_IDENTIFIER-Inbox in the app's container. */
const PICKER_INBOX_URI = /^file:.*\/tmp\/[^/]+-Inbox(\/|$)/;

function listPickerInboxes(): Directory[] {
	if (Platform.OS !== "ios") return [];
	return new Directory(Paths.document.parentDirectory, "tmp")
		.list()
		.filter((entry) => entry instanceof Directory)
		.filter((directory) => PICKER_INBOX_URI.test(directory.uri));
}

/** Returns whether uri is the app's own copy of a file, as opposed to the user's original. */
export function isCachedCopy(uri: string): boolean {
	return uri.startsWith(Paths.cache.uri) || PICKER_INBOX_URI.test(uri);
}

export async function clearSystemCache(): Promise<void> {
	const cacheDirectories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
	for (const directory of [...cacheDirectories, ...listPickerInboxes()]) {
		if (directory.exists) directory.delete();
	}
}
