import { PDFDict, PDFDocument, PDFHeader, PDFName, PDFRef } from "@cantoo/pdf-lib";
import { AppError } from "@/domain/AppError";
import { CancellationError } from "@/lib/cancellation";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { normalizePageTree } from "./load/normalizePageTree";
import { ObjectReader } from "./load/ObjectReader";
import { readCrossReference } from "./load/readCrossReference";
import { readObjects } from "./load/readObjects";
import { rebuildCrossReference } from "./load/rebuildCrossReference";
import { getDictionary, getElements } from "./objects/entries";
import { decodeLatin1 } from "./objects/streams";
import type { PdfSecurityOptions } from "./security/PdfSecurityOptions";

/** Viewers accept up to 1024 bytes before the 8 bytes of the header. */
const HEADER_SEARCH_BYTES = 1032;

async function readDocument(
	bytes: Uint8Array,
	findObjects: typeof readCrossReference,
	options: PdfSecurityOptions,
	signal: AbortSignal | undefined,
): Promise<PDFDocument> {
	const header = /%PDF-(\d)\.(\d)/.exec(decodeLatin1(bytes.subarray(0, HEADER_SEARCH_BYTES)));
	if (!header) throw new Error(`The first ${HEADER_SEARCH_BYTES} bytes have no PDF header`);
	const pdf = await PDFDocument.create({ updateMetadata: false });
	const { context, catalog } = pdf;
	for (const [ref] of context.enumerateIndirectObjects()) context.delete(ref);
	context.header = PDFHeader.forVersion(Number(header[1]), Number(header[2]));

	const yieldIfDue = createTimeSlicer(signal);
	const reader = new ObjectReader(bytes.subarray(header.index), context);
	const crossReference = await findObjects(reader, yieldIfDue);
	await readObjects(reader, crossReference, options, yieldIfDue);

	const catalogRef = crossReference.trailer.get(PDFName.of("Root"));
	if (!(catalogRef instanceof PDFRef)) throw new Error("The trailer has no /Root reference");
	for (const [key, value] of context.lookup(catalogRef, PDFDict).entries()) catalog.set(key, value);
	context.assign(catalogRef, catalog);
	context.trailerInfo = { Root: catalogRef, Info: crossReference.trailer.get(PDFName.of("Info")) };
	normalizePageTree(pdf);
	return pdf;
}

/** A repair that lost a page's content or images would produce blank pages. */
function assertPagesComplete(pdf: PDFDocument): void {
	for (const [pageIndex, { node }] of pdf.getPages().entries()) {
		const externalObjects = getDictionary(getDictionary(node, "Resources"), "XObject")?.values() ?? [];
		const missingRef = [...getElements(node, "Contents"), ...externalObjects].find((ref) => !pdf.context.lookup(ref));
		if (missingRef) throw new Error(`Object ${missingRef} of pageIndex ${pageIndex} is missing`);
	}
}

function isSyntaxError(error: unknown): boolean {
	return error instanceof AppError ? error.code === "pdfDamaged" : !(error instanceof CancellationError);
}

/**
 * Returns the decrypted document, whose streams are views of bytes. Rejects with the code "pdfPasswordRequired",
 * "pdfPasswordIncorrect", "pdfEncryptionUnsupported" or "pdfDamaged".
 */
export async function loadPdf(
	bytes: Uint8Array,
	options: PdfSecurityOptions,
	signal?: AbortSignal,
): Promise<PDFDocument> {
	try {
		return await readDocument(bytes, readCrossReference, options, signal);
	} catch (error) {
		if (!isSyntaxError(error)) throw error;
	}
	try {
		const repairedPdf = await readDocument(bytes, rebuildCrossReference, options, signal);
		assertPagesComplete(repairedPdf);
		return repairedPdf;
	} catch (cause) {
		if (!isSyntaxError(cause)) throw cause;
		throw new AppError("pdfDamaged", `A PDF of ${bytes.length} bytes cannot be repaired: ${cause}`, { cause });
	}
}
