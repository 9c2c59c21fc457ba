import { type PDFDocument, PDFStream } from "@cantoo/pdf-lib";
import type { JobContext } from "@/domain/job";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { type CompressionOptions, compressImages } from "./compression/compressImages";
import { loadPdf } from "./loadPdf";
import { deleteEntries, getElements, getName } from "./objects/entries";
import { setStreamContents } from "./objects/streams";
import { savePdfToBytes } from "./savePdf";
import type { PdfSecurityOptions } from "./security/PdfSecurityOptions";

/** Below this size, the filter's name and header outweigh the gain. */
const MIN_DEFLATED_BYTES = 128;

async function deflateUnfilteredStreams(pdf: PDFDocument, signal: AbortSignal | undefined): Promise<void> {
	const yieldIfDue = createTimeSlicer(signal);
	for (const [, object] of pdf.context.enumerateIndirectObjects()) {
		if (!(object instanceof PDFStream) || object.getContentsSize() < MIN_DEFLATED_BYTES) continue;
		// PDF/A requires unfiltered XMP.
		if (getElements(object.dict, "Filter").length > 0 || getName(object.dict, "Type") === "Metadata") continue;
		setStreamContents(object, object.getContents());
		await yieldIfDue();
	}
}

/** Returns a smaller PDF with the same text and password, or bytes itself if it cannot be made smaller. */
export async function compressPdf(
	bytes: Uint8Array,
	options: CompressionOptions & PdfSecurityOptions,
	context?: JobContext,
): Promise<Uint8Array> {
	const pdf = await loadPdf(bytes, options, context?.signal);
	for (const page of pdf.getPages()) deleteEntries(page.node, ["Thumb", "PieceInfo"]);
	await compressImages(pdf, options, context);
	await deflateUnfilteredStreams(pdf, context?.signal);
	const compressedBytes = await savePdfToBytes(pdf, options, context?.signal);
	return compressedBytes.length < bytes.length ? compressedBytes : bytes;
}
