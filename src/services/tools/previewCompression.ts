import type { RenderedPage } from "@/domain/sandbox/pdfMethods";
import { assemblePages } from "@/pdf/assemblePages";
import type { CompressionLevel } from "@/pdf/compression/compressImages";
import { compressPdf } from "@/pdf/compressPdf";
import { savePdfToBytes } from "@/pdf/savePdf";
import type { AppServices } from "@/services/AppServices";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import type { OpenPdf } from "@/services/sandbox/PdfReader";
import { getCompressionOptions } from "./compressDocument";

/** The width of the magnified area, as a share of the page's shorter side. The area is twice as high. */
const DETAIL_WIDTH_SHARE = 0.25;
const DETAIL_HEIGHT_PIXELS = 1040;
/** Text is most likely in the upper part of a page. */
const DETAIL_TOP_SHARE = 0.25;

/** Returns an unprotected PDF of the document's first page, in memory. */
export async function createSamplePdf(
	services: AppServices,
	documentId: string,
	signal: AbortSignal,
): Promise<Uint8Array> {
	const pdf = await loadDocumentPdf(services, documentId, signal);
	return savePdfToBytes(await assemblePages([pdf.getPage(0)], signal), { crypto: services.platform.crypto }, signal);
}

/** Returns a data URI of a magnified part of samplePdf after compression at level, or as it is if level is null. */
export async function previewCompression(
	services: AppServices,
	samplePdf: Uint8Array,
	level: CompressionLevel | null,
	signal: AbortSignal,
): Promise<string> {
	const context = { signal, reportProgress: () => {} };
	const bytes = level ? await compressPdf(samplePdf, getCompressionOptions(services, level), context) : samplePdf;
	async function renderDetail(pdf: OpenPdf): Promise<RenderedPage> {
		const [{ width, height }] = await pdf.readPageSizes(signal);
		const w = DETAIL_WIDTH_SHARE * Math.min(width, height);
		const h = 2 * w;
		const cropRect = { x: width / 2 - w, y: DETAIL_TOP_SHARE * (height - h), w, h };
		return pdf.renderPage(0, { format: "png", maxSidePixels: DETAIL_HEIGHT_PIXELS, cropRect }, signal);
	}
	const image = await services.pdfReader.readPdf({ bytes }, renderDetail, signal);
	return `data:image/png;base64,${services.platform.sandboxHost.base64.encodeBytes(image.bytes)}`;
}
