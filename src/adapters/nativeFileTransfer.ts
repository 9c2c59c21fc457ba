import { File } from "expo-file-system";
import { getNetworkStateAsync } from "expo-network";
import type { FileTransfer } from "@/platform/FileTransfer";
import { convertToJpeg } from "./convertToJpeg";
import { prepareStorageFile } from "./storageLocations";
import { clearSystemCache, isCachedCopy } from "./systemCache";

export const nativeFileTransfer: FileTransfer = {
	importFile: async (sourceUri, targetPath) => {
		const source = new File(sourceUri);
		const target = prepareStorageFile(targetPath);
		if (isCachedCopy(sourceUri)) await source.move(target, { overwrite: true });
		else await source.copy(target, { overwrite: true });
	},
	importPhoto: async (sourceUri, targetPath, maxSidePixels) => {
		const { uri, width, height } = await convertToJpeg(sourceUri, maxSidePixels);
		await new File(uri).move(prepareStorageFile(targetPath), { overwrite: true });
		if (isCachedCopy(sourceUri)) new File(sourceUri).delete();
		return { width, height };
	},
	downloadFile: async (url, targetPath, { signal, onProgress }) => {
		await File.downloadFileAsync(url, prepareStorageFile(targetPath), {
			idempotent: true,
			signal,
			onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
		});
	},
	isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
	clearSystemCache,
};
