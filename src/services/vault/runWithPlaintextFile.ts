import { createId } from "@/lib/createId";
import type { FileStorage } from "@/platform/FileStorage";
import { PLAINTEXT_DIRECTORY } from "./vaultPaths";

/** Deletes the file after operation. Locking and the next launch delete it too, in case operation never settles. */
export async function runWithPlaintextFile<Result>(
	deviceFiles: FileStorage,
	operation: (plaintextPath: string) => Promise<Result>,
): Promise<Result> {
	const plaintextPath = `${PLAINTEXT_DIRECTORY}/${createId()}`;
	try {
		return await operation(plaintextPath);
	} finally {
		await deviceFiles.deletePath(plaintextPath);
	}
}
