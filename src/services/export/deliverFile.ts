import { AppError } from "@/domain/AppError";
import { getFileTitle } from "@/domain/import/getFileTitle";
import { getBaseName } from "@/lib/getBaseName";
import type { OutgoingFile } from "@/platform/ShareService";
import type { AppServices } from "@/services/AppServices";
import type { ExportedFile } from "./exportDocument";
import { scheduleFileDeletion } from "./scheduleFileDeletion";

export type Destination = "share" | "mail" | "print" | "save";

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

/** Opens the system dialog of destination. An ordinary file stays for a recipient that queues it, such as Bluetooth. */
export async function sendExportedFile(
	{ platform }: AppServices,
	{ isUnprotectedCopy, ...file }: ExportedFile,
	destination: Exclude<Destination, "save">,
): Promise<void> {
	const { share } = platform;
	try {
		if (destination === "mail") await share.composeMail(file, getFileTitle(getBaseName(file.path)));
		else if (destination === "print") await share.printPdf(file.path);
		else await share.shareFile(file);
	} finally {
		if (isUnprotectedCopy) scheduleFileDeletion(platform, file.path);
	}
}
