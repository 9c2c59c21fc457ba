import { FakeIncomingShare } from "@test/fakes/FakeIncomingShare";
import { browserFilePicker } from "./browserFilePicker";

export const previewIncomingShare = new FakeIncomingShare();

export async function shareFilesWithApp(): Promise<void> {
	const files = await browserFilePicker.pickFiles({ mimeTypes: [], allowsMultiple: true });
	if (files.length > 0) previewIncomingShare.sendFiles(files);
}
