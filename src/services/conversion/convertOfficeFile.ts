import type { PDFPage } from "@cantoo/pdf-lib";
import { strFromU8 } from "fflate";
import type { JobContext } from "@/domain/job";
import type { Omission, PrintBatch } from "@/domain/sandbox/officeMethods";
import { throwIfCancelled } from "@/lib/cancellation";
import { assemblePages } from "@/pdf/assemblePages";
import { loadPdf } from "@/pdf/loadPdf";
import { savePdf } from "@/pdf/savePdf";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { AppServices } from "@/services/AppServices";
import { runWithTimeout } from "@/services/jobs/runWithTimeout";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";

/** expo-print never settles if the system kills its WebView. */
const PRINT_TIMEOUT_MS = 180_000;

function printBatch(
	{ files, htmlPrinter, lifecycle }: DevicePlatform,
	{ html, pageSize }: PrintBatch,
): Promise<Uint8Array> {
	return runWithTemporaryFile(files, "batch.pdf", async (path) => {
		await runWithTimeout(lifecycle, PRINT_TIMEOUT_MS, () => htmlPrinter.printToPdf(strFromU8(html), pageSize, path));
		return files.readBytes(path);
	});
}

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
		pages.push(...(await loadPdf(await printBatch(platform, batch), { crypto }, signal)).getPages());
	}
	reportProgress(stepCount - 1, stepCount);
	const pdf = await assemblePages(pages, signal);
	await savePdf(pdf, { crypto, writeChunk: (chunk) => files.appendBytes(outputPath, chunk) }, signal);
	return omissions;
}
