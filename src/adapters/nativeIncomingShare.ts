import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, getLinkingURL } from "expo-linking";
import { getScheme, getShareExtensionKey, parseShareIntent, ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { createId } from "@/lib/createId";
import { getBaseName } from "@/lib/getBaseName";
import type { ExternalFile } from "@/platform/FilePicker";
import type { IncomingShare } from "@/platform/IncomingShare";
import { ensureDirectory } from "./storageLocations";
import { SHARE_CACHE_DIRECTORY_NAME } from "./systemCache";

const FILE_SCHEME = "file://";

type SharePayload = Parameters<typeof parseShareIntent>[0];

/** On Android, path is "file://" plus an unescaped cache path, or the sender's content URI if copying failed. */
function encodeAndroidPath(path: string): string {
	if (!path.startsWith(FILE_SCHEME)) return path;
	return FILE_SCHEME + path.slice(FILE_SCHEME.length).split("/").map(encodeURIComponent).join("/");
}

/** The iOS share extension copies files to the app group's container, which iCloud backs up and nothing cleans. */
async function moveToCache(uri: string): Promise<string> {
	const source = new File(uri);
	const directory = ensureDirectory(new Directory(Paths.cache, SHARE_CACHE_DIRECTORY_NAME));
	const target = new File(directory, `${createId()}${source.extension}`);
	await source.move(target);
	return target.uri;
}

function deleteAppGroupCopies(): void {
	for (const entry of Object.values(Paths.appleSharedContainers).flatMap((container) => container.list())) {
		if (entry instanceof File && !entry.name.startsWith(".")) entry.delete();
	}
}

async function receiveFiles(payload: SharePayload): Promise<ExternalFile[]> {
	ShareIntentModule?.clearShareIntent(getShareExtensionKey());
	const files: ExternalFile[] = [];
	for (const { path, fileName, mimeType, size } of parseShareIntent(payload, {}).files ?? []) {
		const uri = Platform.OS === "ios" ? await moveToCache(path) : encodeAndroidPath(path);
		files.push({ uri, name: fileName ?? getBaseName(path), mimeType, sizeBytes: size });
	}
	deleteAppGroupCopies();
	if (files.length === 0) throw new Error("The share payload has no files");
	return files;
}

/** Makes the native module emit onChange for a pending share. A running Android app receives it without a request. */
async function requestShare(url: string | null): Promise<void> {
	if (Platform.OS === "android") await ShareIntentModule?.getShareIntent("");
	else if (url?.startsWith(`${getScheme()}://dataUrl=`)) await ShareIntentModule?.getShareIntent(url);
	else deleteAppGroupCopies();
}

export const nativeIncomingShare: IncomingShare = {
	addListener: ({ onFiles, onError }) => {
		const subscriptions = [
			ShareIntentModule?.addListener("onChange", ({ value }) => receiveFiles(value).then(onFiles, onError)),
			ShareIntentModule?.addListener("onError", ({ value }) => onError(new Error(value))),
			addEventListener("url", ({ url }) => requestShare(url).catch(onError)),
		];
		requestShare(getLinkingURL()).catch(onError);
		return () => {
			for (const subscription of subscriptions) subscription?.remove();
		};
	},
};
