import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { createFileName } from "@/domain/text/createFileName";
import type { OutgoingFile } from "@/platform/ShareService";
import type { AppServices } from "@/services/AppServices";
import { createCombinedTemporaryPath, deleteOnFailure } from "@/services/storage/temporaryFiles";
import { ZipFileWriter } from "@/services/storage/ZipFileWriter";

/** Writes a temporary ZIP file of the PDFs of documents, numbered in order. archiveTitle defaults to their source's. */
export async function createDocumentArchive(
	services: AppServices,
	{ documents, archiveTitle }: { documents: readonly DocumentRecord[]; archiveTitle?: string },
	context: JobContext,
): Promise<OutgoingFile> {
	const { files } = services.platform;
	const source = services.documents.findDocument(documents[0].sourceDocumentIds[0]) ?? documents[0];
	const path = createCombinedTemporaryPath(createFileName(archiveTitle ?? source.title, "zip"));
	await deleteOnFailure(files, path, async () => {
		const archive = new ZipFileWriter(files, path, context.signal);
		for (const [index, { title, pdfPath }] of documents.entries()) {
			context.reportProgress(index, documents.length);
			const name = createFileName(`${index + 1} - ${title}`, "pdf");
			await archive.addEntry(name, (offset, byteCount) => files.readRange(pdfPath, offset, byteCount));
		}
		await archive.finishArchive();
	});
	return { path, mimeType: "application/zip" };
}
