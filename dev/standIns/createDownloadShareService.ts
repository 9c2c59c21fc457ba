import { getBaseName } from "@/lib/getBaseName";
import type { FileStorage } from "@/platform/FileStorage";
import type { ShareService } from "@/platform/ShareService";
import { deviceControls } from "../deviceControls";
import { downloadBlob } from "./downloadBlob";

/** Downloads the file that the share sheet, mail composer, printer or picked directory would receive. */
export function createDownloadShareService(files: FileStorage): ShareService {
	async function downloadFile(path: string): Promise<string> {
		// The URL holds its own copy, because a saved file outlives the file at path.
		return downloadBlob(new Blob([(await files.readBytes(path)).slice()]), getBaseName(path));
	}

	return {
		shareFile: async ({ path }) => void (await downloadFile(path)),
		canComposeMail: async () => !deviceControls.getState().isMailAccountMissing,
		composeMail: async ({ path }) => void (await downloadFile(path)),
		printPdf: async (path) => void (await downloadFile(path)),
		saveFile: ({ path }) => downloadFile(path),
	};
}
