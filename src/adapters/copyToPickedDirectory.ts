import { type Directory, File, FileMode } from "expo-file-system";
import { getBaseName } from "@/lib/getBaseName";
import type { OutgoingFile } from "@/platform/ShareService";
import { nativeFileStorage } from "./nativeFileStorage";
import { runWithHandle } from "./runWithHandle";
import { getStorageFile } from "./storageLocations";

const CHUNK_BYTES = 1024 * 1024;

export function findUnusedFile(directory: Directory, fileName: string): File {
	let file = new File(directory, fileName);
	for (let copyNumber = 1; file.exists; copyNumber++) {
		file = new File(directory, fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`));
	}
	return file;
}

function writeInChunks(path: string, target: File): Promise<void> {
	const { size } = getStorageFile(path);
	return runWithHandle(target, FileMode.WriteOnly, async (handle) => {
		for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
			await handle.writeBytes(await nativeFileStorage.readRange(path, offset, CHUNK_BYTES));
		}
	});
}

/** Returns the URI of the copy, whose name is numbered if directory has a file of the same name. */
export async function copyToPickedDirectory({ path, mimeType }: OutgoingFile, directory: Directory): Promise<string> {
	const fileName = getBaseName(path);
	// Android's document provider numbers the name itself. File.copy cannot write to its file: it deletes the target first.
	const isProviderDirectory = directory.uri.startsWith("content:");
	const target = isProviderDirectory ? directory.createFile(fileName, mimeType) : findUnusedFile(directory, fileName);
	try {
		await (isProviderDirectory ? writeInChunks(path, target) : getStorageFile(path).copy(target));
		return target.uri;
	} catch (error) {
		if (target.exists) target.delete();
		throw error;
	}
}
