import { AppError } from "@/domain/AppError";
import type { OutgoingFile } from "@/platform/ShareService";
import type { AppServices } from "@/services/AppServices";

/** Copies file to a directory that the user picks, then deletes it. Returns false if the user cancels. */
export async function saveExportedFile({ platform }: AppServices, file: OutgoingFile): Promise<boolean> {
	try {
		return (await platform.share.saveFile(file)) !== null;
	} catch (cause) {
		throw new AppError("exportSaveFailed", `saveFile failed for mimeType ${file.mimeType}`, { cause });
	} finally {
		await platform.files.deletePath(file.path);
	}
}
