import { createFileName } from "@/domain/text/createFileName";
import type { AppServices } from "@/services/AppServices";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { createTemporaryPath } from "@/services/storage/temporaryFiles";

/** Opens the share sheet with a copy of the PDF that is named after the document's title. */
export async function shareDocument({ platform, documents }: AppServices, documentId: string): Promise<void> {
	const document = documents.getDocument(documentId);
	const path = createTemporaryPath(createFileName(document.title, "pdf"), documentId);
	await assertFreeSpace(platform.files);
	await platform.files.copyFile(document.pdfPath, path);
	await platform.share.shareFile({ path, mimeType: "application/pdf" });
}
