import type { FileStorage } from "@/platform/FileStorage";
import type { OutgoingFile, ShareService } from "@/platform/ShareService";

export function createDownloadShareService(files: FileStorage): ShareService {
	async function downloadFile({ path }: OutgoingFile): Promise<void> {
		const link = document.createElement("a");
		link.href = await files.getUri(path);
		link.download = path.slice(path.lastIndexOf("/") + 1);
		link.click();
	}
	return { shareFile: downloadFile };
}
