import type { DevicePlatform } from "@/platform/DevicePlatform";

/** A recipient may open the file after its dialog has closed. Once open, the file stays readable although deleted. */
const RECIPIENT_TIMEOUT_MS = 60_000;

/**
 * Deletes a file that was passed to ShareService, once RECIPIENT_TIMEOUT_MS has passed and the app is active.
 * Android's print dialog covers the app and reads the file again after each change of its options.
 */
export function scheduleFileDeletion({ files, lifecycle }: DevicePlatform, path: string): void {
	setTimeout(() => {
		function deleteIfActive(): void {
			if (lifecycle.getState() !== "active") return;
			removeListener();
			// The next launch deletes a file that cannot be deleted now.
			files.deletePath(path).catch(() => undefined);
		}
		const removeListener = lifecycle.addListener(deleteIfActive);
		deleteIfActive();
	}, RECIPIENT_TIMEOUT_MS);
}
