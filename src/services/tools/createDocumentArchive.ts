import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { createFileName } from "@/domain/text/createFileName";
import type { OutgoingFile } from "@/platform/ShareService";
import type { AppServices } from "@/services/AppServices";
import { createTemporaryPath } from "@/services/storage/temporaryFiles";
import { writeZipFile } from "@/services/storage/writeZipFile";

/** Writes a temporary ZIP file of the PDFs of documents, numbered in order. */
export async function createDocumentArchive(
	services: AppServices,
	documents: readonly DocumentRecord[],
	context: JobContext,
): Promise<OutgoingFile> {
	const { files } = services.platform;
	const source = services.documents.findDocument(documents[0].sourceDocumentIds[0]) ?? documents[0];
	const path = createTemporaryPath(createFileName(source.title, "zip"), source.id);
	const entries = documents.map(({ title, pdfPath }, index) => ({
		name: createFileName(`${index + 1} - ${title}`, "pdf"),
		readBytes: () => files.readBytes(pdfPath),
	}));
	await writeZipFile(files, path, entries, context);
	return { path, mimeType: "application/zip" };
}
