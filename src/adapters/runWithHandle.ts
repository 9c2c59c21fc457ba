import type { File, FileHandle, FileMode } from "expo-file-system";

export async function runWithHandle<Result>(
	file: File,
	mode: FileMode,
	operation: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
	const handle = file.open(mode);
	try {
		return await operation(handle);
	} finally {
		handle.close();
	}
}
