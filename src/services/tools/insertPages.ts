import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { assertPageCount } from "@/domain/limits";
import { countPages } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { loadPdf } from "@/pdf/loadPdf";
import { type ScanPdfPage, writeScanPdf } from "@/pdf/scan/writeScanPdf";
import type { AppServices } from "@/services/AppServices";
import { prepareDraftPages } from "@/services/scan/prepareDraftPages";
import { assembleDocument, loadSourcePages, type SourcePage } from "./assembleDocument";
import { assertSourceLimits } from "./assertSourceLimits";
import type { ToolInput } from "./ToolInput";

type InsertionSource = { documentId: string } | { draftId: string };

/** pageIndex is the index of the first inserted page in the result. */
type InsertionInput = ToolInput & { source: InsertionSource; pageIndex: number };

async function scanDraftPages(services: AppServices, draft: ScanDraft, context: JobContext): Promise<SourcePage[]> {
	const { assets, crypto, files } = services.platform;
	const scannedPages = await prepareDraftPages(services, draft, context);
	const images: ScanPdfPage[] = [];
	for (const page of scannedPages) images.push({ ...page, imageBytes: await files.readBytes(page.imagePath) });
	const bytes = await writeScanPdf(images, await assets.readPdfFont(), context.signal);
	const pdf = await loadPdf(bytes, { crypto }, context.signal);
	return pdf.getPages().map((pdfPage, index) => ({ pdfPage, text: scannedPages[index] }));
}

/** Creates a copy of the document with the pages of another document or of a draft. It then deletes the draft. */
export async function insertPages(
	services: AppServices,
	{ documentId, title, source, pageIndex }: InsertionInput,
	context: JobContext,
): Promise<DocumentRecord> {
	async function createCopy(newPages: readonly SourcePage[], sourceDocumentIds: string[]): Promise<DocumentRecord> {
		const pages = await loadSourcePages(services, documentId, context.signal);
		pages.splice(pageIndex, 0, ...newPages);
		return assembleDocument(services, { title, sourceDocumentIds, pages }, context);
	}

	if ("documentId" in source) {
		const documentIds = [documentId, source.documentId];
		assertSourceLimits(services, documentIds);
		return createCopy(await loadSourcePages(services, source.documentId, context.signal), documentIds);
	}
	const draft = services.drafts.getDraft(source.draftId);
	assertPageCount(services.documents.getDocument(documentId).pageCount + countPages(draft.captures, draft.mode));
	const document = await createCopy(await scanDraftPages(services, draft, context), [documentId]);
	// The document is committed, so a failed deletion only leaves an unfinished scan that the user can discard.
	await Promise.allSettled([services.drafts.deleteDraft(draft.id)]);
	return document;
}
