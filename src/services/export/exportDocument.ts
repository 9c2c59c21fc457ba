import { getExportExtension, isImageFormat } from "@/domain/export/ExportFormat";
import type { JobContext } from "@/domain/job";
import { createFileName } from "@/domain/text/createFileName";
import { yieldToEventLoop } from "@/lib/cancellation";
import { CSV_MIME_TYPE } from "@/office/spreadsheet/writeCsv";
import { XLSX_MIME_TYPE } from "@/office/spreadsheet/writeXlsx";
import type { OutgoingFile } from "@/platform/ShareService";
import type { AppServices } from "@/services/AppServices";
import { createTemporaryPath, deleteOnFailure } from "@/services/storage/temporaryFiles";
import type { ExportInput } from "./ExportInput";
import { writeImageExport } from "./writeImageExport";
import { writePdfExport } from "./writePdfExport";
import { writeTextExport } from "./writeTextExport";

const MIME_TYPES = {
	csv: CSV_MIME_TYPE,
	docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
	jpg: "image/jpeg",
	pdf: "application/pdf",
	png: "image/png",
	pptx: "application/vnd.openxmlformats-officedocument.presentationml.presentation",
	txt: "text/plain",
	xlsx: XLSX_MIME_TYPE,
	zip: "application/zip",
};

/** isUnprotectedCopy is true if the document has a password and the file has none. */
export type ExportedFile = OutgoingFile & { isUnprotectedCopy: boolean };

/** Writes the export to a temporary file, which is deleted with the document or at the next launch. */
export async function exportDocument(
	services: AppServices,
	input: ExportInput,
	context: JobContext,
): Promise<ExportedFile> {
	const { files } = services.platform;
	const { documentId, format, pageIndexes } = input;
	const extension = getExportExtension(format, pageIndexes.length);
	const typedName = input.name.trim().replace(new RegExp(`\\.${extension}$`, "i"), "");
	const { title, passwordProtected } = services.documents.getDocument(documentId);
	const name = typedName || title;
	const keepsPassword = format === "pdf" && !input.removesPassword;
	const path = createTemporaryPath(createFileName(name, extension), documentId);
	await deleteOnFailure(files, path, async () => {
		if (format === "pdf") await writePdfExport(services, { ...input, path }, context);
		else if (isImageFormat(format)) await writeImageExport(services, { ...input, format, name, path }, context);
		else await writeTextExport(services, { ...input, format, name, path }, context);
		// A tap on Cancel during a writer's last, synchronous step is handled only now.
		await yieldToEventLoop(context.signal);
	});
	return { path, mimeType: MIME_TYPES[extension], isUnprotectedCopy: passwordProtected && !keepsPassword };
}
