import { PDFDocument, type PDFRef } from "@cantoo/pdf-lib";
import type { Page } from "@/domain/document";
import { type BilevelImage, decompressRows, parseBilevelPng } from "@/domain/scan/bilevelPng";
import { createTimeSlicer, type YieldIfDue } from "@/lib/createTimeSlicer";
import { addTextLayer } from "@/pdf/text/addTextLayer";
import { embedInterFont } from "@/pdf/text/embedInterFont";
import { encodeGroup4 } from "./encodeGroup4";

/** imageBytes is a JPEG without metadata, or a PNG from encodeBilevelPng. It covers the whole page. */
export type ScanPdfPage = Pick<Page, "size" | "ocrBlocks"> & { imageBytes: Uint8Array };

const PRODUCER = "Trang";
/** Tells FlateDecode that each row starts with a PNG filter byte. */
const PNG_PREDICTOR = 15;
const GROUP_4_SCHEME = -1;

/** Group 4 is about 40% smaller than Flate on text and larger on halftones. Both are lossless; the smaller is used. */
async function embedBilevelImage(
	{ context }: PDFDocument,
	image: BilevelImage,
	yieldIfDue: YieldIfDue,
): Promise<PDFRef> {
	const { width, height, compressedRows } = image;
	const faxBytes = await encodeGroup4(decompressRows(image), width, yieldIfDue);
	const isFaxSmaller = faxBytes.length < compressedRows.length;
	const encoding = isFaxSmaller
		? { Filter: "CCITTFaxDecode", DecodeParms: { K: GROUP_4_SCHEME, Columns: width, Rows: height } }
		: { Filter: "FlateDecode", DecodeParms: { Predictor: PNG_PREDICTOR, BitsPerComponent: 1, Columns: width } };
	const stream = context.stream(isFaxSmaller ? faxBytes : compressedRows, {
		Type: "XObject",
		Subtype: "Image",
		Width: width,
		Height: height,
		ColorSpace: "DeviceGray",
		BitsPerComponent: 1,
		...encoding,
	});
	return context.register(stream);
}

async function embedPageImage(pdf: PDFDocument, imageBytes: Uint8Array, yieldIfDue: YieldIfDue): Promise<PDFRef> {
	const bilevelImage = parseBilevelPng(imageBytes);
	return bilevelImage ? embedBilevelImage(pdf, bilevelImage, yieldIfDue) : (await pdf.embedJpg(imageBytes)).ref;
}

/** Returns a searchable PDF. Images are embedded without loss. fontBytes come from BundledAssets.readPdfFont. */
export async function writeScanPdf(
	pages: readonly ScanPdfPage[],
	fontBytes: Uint8Array,
	signal?: AbortSignal,
): Promise<Uint8Array> {
	const yieldIfDue = createTimeSlicer(signal);
	const pdf = await PDFDocument.create({ updateMetadata: false });
	pdf.setProducer(PRODUCER);
	const font = await embedInterFont(pdf, fontBytes);
	for (const { size, imageBytes, ocrBlocks } of pages) {
		await yieldIfDue();
		const page = pdf.addPage([size.width, size.height]);
		const imageKey = page.node.newXObject("Scan", await embedPageImage(pdf, imageBytes, yieldIfDue));
		const content = pdf.context.stream(`q ${size.width} 0 0 ${size.height} 0 0 cm ${imageKey} Do Q`);
		page.node.addContentStream(pdf.context.register(content));
		addTextLayer(page, font, ocrBlocks, [1, 0, 0, -1, 0, size.height]);
	}
	return pdf.save();
}
