import type { DocumentRecord, Page } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { findMaximum, splitBetween } from "@/lib/sequences";
import { assemblePages } from "@/pdf/assemblePages";
import type { AppServices } from "@/services/AppServices";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { scannedPageSchema } from "@/services/scan/checkpointFiles";
import { createScanWriter } from "@/services/scan/createScanWriter";
import { storeInvoiceExtraction } from "./automaticExtraction";
import { NO_EDITS, readUserEdits } from "./userEdits";

type PartWriter = (pages: Page[], title: string) => Promise<DocumentRecord>;

const scannedPagesSchema = scannedPageSchema.array();

/** True for a document whose PDF was built from its own photos, and so can be rebuilt with other pages. */
function isOriginalScan({ scanMode, sourceDocumentIds }: DocumentRecord): boolean {
	return scanMode !== "import" && sourceDocumentIds.length === 0;
}

/** Returns the invoice that was scanned just before document, if both are invoice scans. */
export function findPreviousInvoiceScan(
	documents: readonly DocumentRecord[],
	document: DocumentRecord,
): DocumentRecord | undefined {
	const isInvoiceScan = (other: DocumentRecord): boolean => isOriginalScan(other) && other.scanMode === "invoice";
	const earlierScans = documents.filter((other) => isInvoiceScan(other) && other.createdAt < document.createdAt);
	if (!isInvoiceScan(document) || earlierScans.length === 0) return undefined;
	return findMaximum(earlierScans, (other) => Date.parse(other.createdAt));
}

async function replaceScanPages(
	services: AppServices,
	documentId: string,
	pages: Page[],
	signal: AbortSignal,
): Promise<void> {
	const { documents, drafts, platform } = services;
	await documents.replaceContent(documentId, createScanWriter(platform, scannedPagesSchema.parse(pages), signal));
	// An unfinished edit would restore the previous pages.
	const editDraft = drafts.findEditDraft(documentId);
	if (editDraft) await drafts.deleteDraft(editDraft.id);
}

/** Appends the pages of one scanned invoice to another, deletes the first and reads the fields again. */
export async function joinInvoices(
	services: AppServices,
	{ documentId, targetDocumentId }: { documentId: string; targetDocumentId: string },
	{ signal }: JobContext,
): Promise<void> {
	const edits = await readUserEdits(services, targetDocumentId);
	const targetPages = await services.documents.readPages(targetDocumentId);
	// After a failure, the target may already have the pages.
	const addedPages = (await services.documents.readPages(documentId)).filter((page) =>
		targetPages.every((targetPage) => targetPage.captures[0].id !== page.captures[0].id),
	);
	await replaceScanPages(services, targetDocumentId, [...targetPages, ...addedPages], signal);
	await storeInvoiceExtraction(services, targetDocumentId, edits);
	await deleteDocument(services, documentId);
}

async function createPartWriter(
	services: AppServices,
	source: DocumentRecord,
	context: JobContext,
): Promise<PartWriter> {
	const { documents, platform } = services;
	if (isOriginalScan(source)) {
		return (pages, title) =>
			documents.createDocument(
				{ title, scanMode: "invoice" },
				createScanWriter(platform, scannedPagesSchema.parse(pages), context.signal),
			);
	}
	const sourcePdf = await loadDocumentPdf(services, source.id, context.signal);
	return async (pages, title) => {
		const pdf = await assemblePages(
			pages.map((page) => sourcePdf.getPage(page.index)),
			context.signal,
		);
		return createDerivedDocument(
			services,
			{ title, pdf, pageTexts: pages, scanMode: "invoice", sourceDocumentIds: [source.id] },
			context,
		);
	};
}

/**
 * Starts a new invoice at each of startPageIndexes and returns the IDs of all parts in page order. A scan keeps its
 * first part. Any other PDF stays whole, because it may be signed, but loses its fields to its parts.
 */
export async function splitInvoices(
	services: AppServices,
	{ documentId, startPageIndexes }: { documentId: string; startPageIndexes: readonly number[] },
	context: JobContext,
): Promise<string[]> {
	const { documents } = services;
	const pages = await readDocumentPages(services, documentId, context);
	const source = documents.getDocument(documentId);
	const edits = await readUserEdits(services, documentId);
	const parts = splitBetween(pages, (_, page) => startPageIndexes.includes(page.index));
	const keptIds = isOriginalScan(source) ? [documentId] : [];
	const writePart = await createPartWriter(services, source, context);
	const createdIds: string[] = [];
	try {
		for (let index = keptIds.length; index < parts.length; index++) {
			context.reportProgress(index, parts.length);
			const { id, passwordProtected } = await writePart(parts[index], `${source.title} (${index + 1})`);
			createdIds.push(id);
			if (!passwordProtected)
				await storeInvoiceExtraction(services, id, index === 0 ? { ...edits, title: null } : NO_EDITS);
		}
		if (isOriginalScan(source)) await replaceScanPages(services, documentId, parts[0], context.signal);
		else await documents.replaceExtraction(documentId, null);
	} catch (error) {
		// While the source has all its pages, the parts are only copies.
		if (documents.findDocument(documentId)?.pageCount === pages.length) {
			for (const id of createdIds) await documents.removeDocument(id);
		}
		throw error;
	}
	for (const id of keptIds) await storeInvoiceExtraction(services, id, edits);
	return [...keptIds, ...createdIds];
}
