import { getBaseName } from "@/lib/getBaseName";
import type { FileStorage } from "@/platform/FileStorage";
import type { ShareService } from "@/platform/ShareService";
import { deviceControls } from "../deviceControls";

/** Downloads the file that the share sheet, mail composer, printer or picked directory would receive. */
export function createDownloadShareService(files: FileStorage): ShareService {
	async function downloadFile(path: string): Promise<string> {
		const link = document.createElement("a");
		// The URL holds its own copy, because a saved file outlives the file at path.
		link.href = URL.createObjectURL(new Blob([(await files.readBytes(path)).slice()]));
		link.download = getBaseName(path);
		link.click();
		return link.href;
	}

	return {
		shareFile: async ({ path }) => void (await downloadFile(path)),
		canComposeMail: async () => !deviceControls.getState().isMailAccountMissing,
		composeMail: async ({ path }) => void (await downloadFile(path)),
		printPdf: async (path) => void (await downloadFile(path)),
		saveFile: ({ path }) => downloadFile(path),
	};
}
