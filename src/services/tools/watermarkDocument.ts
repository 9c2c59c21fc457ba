import type { PDFDocument } from "@cantoo/pdf-lib";
import { hasErrorCode } from "@/domain/AppError";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import type { WatermarkOptions } from "@/domain/stamps/layOutWatermark";
import { createPrintedLine, LINE_PAGE_SIZE } from "@/domain/stamps/printedLine";
import { loadPdf } from "@/pdf/loadPdf";
import { addPrintedWatermark, addWatermark, type PrintedText } from "@/pdf/stampPages";
import type { AppServices } from "@/services/AppServices";
import { printHtml } from "@/services/pdf/printHtml";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { createEditedCopy } from "./documentEdits";
import type { ToolInput } from "./ToolInput";

async function printText(services: AppServices, { text, color }: WatermarkOptions): Promise<PrintedText> {
	const { html, fontSize } = createPrintedLine(text, color);
	const pdf = await loadPdf(await printHtml(services.platform, html, LINE_PAGE_SIZE), {
		crypto: services.platform.crypto,
	});
	return { page: pdf.getPage(0), fontSize };
}

/** Text that Inter lacks is typeset in the system's fonts, or refused if the system cannot print it. */
export async function watermarkDocument(
	services: AppServices,
	{ options, ...input }: ToolInput & { options: WatermarkOptions },
	context: JobContext,
): Promise<DocumentRecord> {
	const createCopy = (editPdf: (pdf: PDFDocument) => Promise<void>): Promise<DocumentRecord> =>
		createEditedCopy(services, { ...input, editPdf }, context);
	const fontBytes = await services.platform.assets.readPdfFont();
	try {
		return await createCopy((pdf) => addWatermark(pdf, options, fontBytes, context));
	} catch (error) {
		if (!hasErrorCode(error, "pdfCharactersUnsupported")) throw error;
		const printedText = await printText(services, options).catch(async () => {
			await assertFreeSpace(services.platform.files);
			throw error;
		});
		return createCopy((pdf) => addPrintedWatermark(pdf, options, printedText, context));
	}
}
