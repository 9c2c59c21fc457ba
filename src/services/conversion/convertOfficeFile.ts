import type { PDFPage } from "@cantoo/pdf-lib";
import { strFromU8 } from "fflate";
import type { JobContext } from "@/domain/job";
import type { Omission } from "@/domain/sandbox/officeMethods";
import { throwIfCancelled } from "@/lib/cancellation";
import { assemblePages } from "@/pdf/assemblePages";
import { loadPdf } from "@/pdf/loadPdf";
import { savePdf } from "@/pdf/savePdf";
import type { AppServices } from "@/services/AppServices";
import { printHtml } from "@/services/pdf/printHtml";

/** Writes a Word, Excel or PowerPoint file to outputPath as a PDF. Returns what the PDF lacks. */
export async function convertOfficeFile(
	{ platform, sandbox }: AppServices,
	{ inputPath, outputPath }: { inputPath: string; outputPath: string },
	{ signal, reportProgress }: JobContext,
): Promise<Omission[]> {
	const { crypto, files } = platform;
	const { batches, omissions } = await sandbox.runSession("office", signal, async (callMethod) =>
		callMethod("layOutFile", { bytes: await files.readBytes(inputPath) }),
	);
	// The layout and the assembly are one step each.
	const stepCount = batches.length + 2;
	const pages: PDFPage[] = [];
	for (const [index, batch] of batches.entries()) {
		throwIfCancelled(signal);
		reportProgress(index + 1, stepCount);
		const pdfBytes = await printHtml(platform, strFromU8(batch.html), batch.pageSize);
		pages.push(...(await loadPdf(pdfBytes, { crypto }, signal)).getPages());
	}
	reportProgress(stepCount - 1, stepCount);
	const pdf = await assemblePages(pages, signal);
	await savePdf(pdf, { crypto, writeChunk: (chunk) => files.appendBytes(outputPath, chunk) }, signal);
	return omissions;
}
