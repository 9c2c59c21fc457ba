import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, getLinkingURL } from "expo-linking";
import { getScheme, getShareExtensionKey, parseShareIntent, ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { createId } from "@/lib/createId";
import type { ExternalFile } from "@/platform/FilePicker";
import type { IncomingShare } from "@/platform/IncomingShare";
import { ensureDirectory } from "./storageLocations";
import { SHARE_CACHE_DIRECTORY_NAME } from "./systemCache";

/** Android reports this when it cannot copy a file, and then delivers the file's content URI. */
const COPY_FAILURE_PREFIX = "cannot retreive absoluteFilePath";

/** iOS sends JSON text. Android sends an object, whose contentUri parseShareIntent would discard. */
type SharePayload = Parameters<typeof parseShareIntent>[0];
type AndroidFile = NonNullable<Exclude<SharePayload, string>["files"]>[number];

/** filePath is an unescaped cache path, null, or for a provider such as Google Drive only the path of contentUri. */
function convertAndroidFile({ contentUri, filePath, fileName, fileSize, mimeType }: AndroidFile): ExternalFile {
	const isCopied = filePath?.includes(`/${SHARE_CACHE_DIRECTORY_NAME}/`);
	const uri = isCopied ? `file://${filePath.split("/").map(encodeURIComponent).join("/")}` : contentUri;
	return { uri, name: fileName, mimeType, sizeBytes: fileSize ? Number(fileSize) : null };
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

async function takeIosFiles(json: string): Promise<ExternalFile[]> {
	const files: ExternalFile[] = [];
	for (const { path, fileName, mimeType, size } of parseShareIntent(json, {}).files ?? []) {
		files.push({ uri: await moveToCache(path), name: fileName, mimeType, sizeBytes: size });
	}
	deleteAppGroupCopies();
	return files;
}

async function receiveFiles(payload: SharePayload): Promise<ExternalFile[]> {
	ShareIntentModule?.clearShareIntent(getShareExtensionKey());
	const files = typeof payload === "string" ? await takeIosFiles(payload) : payload.files?.map(convertAndroidFile);
	if (!files?.length) throw new Error("The share payload has no files");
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
			ShareIntentModule?.addListener("onError", ({ value }) => {
				if (!value.startsWith(COPY_FAILURE_PREFIX)) onError(new Error(value));
			}),
			addEventListener("url", ({ url }) => requestShare(url).catch(onError)),
		];
		requestShare(getLinkingURL()).catch(onError);
		return () => {
			for (const subscription of subscriptions) subscription?.remove();
		};
	},
};
