import { AppError } from "@/domain/AppError";
import { MIN_FREE_BYTES } from "@/domain/limits";
import type { FileStorage } from "@/platform/FileStorage";

export async function assertFreeSpace(files: FileStorage): Promise<void> {
	const freeBytes = await files.getFreeBytes();
	if (freeBytes !== null && freeBytes < MIN_FREE_BYTES) {
		throw new AppError("lowStorage", `freeBytes ${freeBytes} is less than MIN_FREE_BYTES ${MIN_FREE_BYTES}`);
	}
}
