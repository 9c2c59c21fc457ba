import { PDFDocument, type PDFRef } from "@cantoo/pdf-lib";
import type { Page } from "@/domain/document";
import { parseBilevelPng } from "@/domain/scan/bilevelPng";
import { yieldToEventLoop } from "@/lib/cancellation";
import { addTextLayer } from "@/pdf/text/addTextLayer";
import { embedInterFont } from "@/pdf/text/embedInterFont";

/** imageBytes is a JPEG without metadata, or a PNG from encodeBilevelPng. It covers the whole page. */
export type ScanPdfPage = Pick<Page, "size" | "ocrBlocks"> & { imageBytes: Uint8Array };

const PRODUCER = "Trang";
/** Tells FlateDecode that each row starts with a PNG filter byte. */
const PNG_PREDICTOR = 15;

async function embedPageImage(pdf: PDFDocument, imageBytes: Uint8Array): Promise<PDFRef> {
	const bilevelImage = parseBilevelPng(imageBytes);
	if (!bilevelImage) return (await pdf.embedJpg(imageBytes)).ref;
	const stream = pdf.context.stream(bilevelImage.compressedRows, {
		Type: "XObject",
		Subtype: "Image",
		Width: bilevelImage.width,
		Height: bilevelImage.height,
		ColorSpace: "DeviceGray",
		BitsPerComponent: 1,
		Filter: "FlateDecode",
		DecodeParms: { Predictor: PNG_PREDICTOR, BitsPerComponent: 1, Columns: bilevelImage.width },
	});
	return pdf.context.register(stream);
}

/** Returns a searchable PDF. Images are embedded without re-encoding. fontBytes come from BundledAssets.readPdfFont. */
export async function writeScanPdf(
	pages: readonly ScanPdfPage[],
	fontBytes: Uint8Array,
	signal?: AbortSignal,
): Promise<Uint8Array> {
	const pdf = await PDFDocument.create({ updateMetadata: false });
	pdf.setProducer(PRODUCER);
	const font = await embedInterFont(pdf, fontBytes);
	for (const { size, imageBytes, ocrBlocks } of pages) {
		await yieldToEventLoop(signal);
		const page = pdf.addPage([size.width, size.height]);
		const imageKey = page.node.newXObject("Scan", await embedPageImage(pdf, imageBytes));
		const content = pdf.context.stream(`q ${size.width} 0 0 ${size.height} 0 0 cm ${imageKey} Do Q`);
		page.node.addContentStream(pdf.context.register(content));
		addTextLayer(page, font, ocrBlocks, [1, 0, 0, -1, 0, size.height]);
	}
	return pdf.save();
}
