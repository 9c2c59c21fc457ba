import { AppError } from "@/domain/AppError";
import { omitsImagePages, type TextFormat } from "@/domain/export/ExportFormat";
import type { JobContext } from "@/domain/job";
import { getReadingOrderText } from "@/domain/layout/getReadingOrderText";
import type { AppServices } from "@/services/AppServices";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { recognizeDocumentText } from "@/services/tools/recognizeDocumentText";
import { createCsvFile, createXlsxFile } from "./createSpreadsheetFiles";
import type { ExportInput, TextSource } from "./ExportInput";
import { mapPages } from "./mapPages";
import { writeDocxFile, writePptxFile } from "./writeOfficeFiles";

/** Without it, some viewers read UTF-8 in a legacy code page. */
const BYTE_ORDER_MARK = "\ufeff";

async function createTxtFile({ pages, layoutOptions }: TextSource, context: JobContext): Promise<Uint8Array> {
	const texts = await mapPages(pages, context, (page) => getReadingOrderText(page.ocrBlocks, layoutOptions));
	return new TextEncoder().encode(`${BYTE_ORDER_MARK}${texts.filter(Boolean).join("\n\n\n")}\n`);
}

/** Writes a file that is built from the text of the selected pages to path. */
export async function writeTextExport(
	services: AppServices,
	input: ExportInput & { format: TextFormat; path: string },
	context: JobContext,
): Promise<void> {
	const { documentId, format, pageIndexes, name, sheetNames } = input;
	const allPages = input.recognizesText
		? await recognizeDocumentText(services, { documentId, pageIndexes }, context)
		: await readDocumentPages(services, documentId, context);
	const pages = pageIndexes.map((pageIndex) => allPages[pageIndex]);
	if (omitsImagePages(format) && pages.every((page) => page.ocrText === "")) {
		throw new AppError("noTextRecognized", `format ${format} needs text, and none of ${pages.length} pages has any`);
	}
	const layoutOptions = { isTable: services.documents.getDocument(documentId).scanMode === "table" };
	const source = { name, sheetNames, pages, layoutOptions };
	if (format === "docx") return writeDocxFile(services, source, input.path, context);
	if (format === "pptx") return writePptxFile(services, source, input.path, context);
	const fileFactories = {
		csv: () => createCsvFile(services, source, context),
		txt: () => createTxtFile(source, context),
		xlsx: () => createXlsxFile(services, source, context),
	};
	await services.platform.files.writeBytes(input.path, await fileFactories[format]());
}
