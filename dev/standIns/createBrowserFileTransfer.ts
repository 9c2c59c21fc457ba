import type { FileStorage } from "@/platform/FileStorage";
import type { FileTransfer } from "@/platform/FileTransfer";
import { deviceControls } from "../deviceControls";
import { encodeJpeg } from "./encodeJpeg";

export function createBrowserFileTransfer(files: FileStorage): FileTransfer {
	return {
		importFile: async (sourceUri, targetPath) => {
			await files.writeBytes(targetPath, await (await fetch(sourceUri)).bytes());
		},
		importPhoto: async (sourceUri, targetPath, maxSidePixels) => {
			const { bytes, size } = await encodeJpeg(sourceUri, maxSidePixels);
			await files.writeBytes(targetPath, bytes);
			return size;
		},
		downloadFile: async (url, targetPath, { signal, onProgress }) => {
			const response = await fetch(url, { signal });
			if (!response.ok) throw new Error(`url ${url} returned status ${response.status}`);
			let receivedBytes = 0;
			const progressStream = new TransformStream<Uint8Array, Uint8Array>({
				transform: (chunk, controller) => {
					if (deviceControls.getState().isOffline) throw new Error(`Connection to url ${url} was lost`);
					receivedBytes += chunk.length;
					onProgress(receivedBytes);
					controller.enqueue(chunk);
				},
			});
			await files.writeBytes(targetPath, await new Response(response.body?.pipeThrough(progressStream)).bytes());
		},
		isOnline: async () => !deviceControls.getState().isOffline,
		// The browser's pickers make no cached copies.
		clearSystemCache: async () => {},
	};
}
