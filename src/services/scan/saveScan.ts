import { AppError } from "@/domain/AppError";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { assertPageCount } from "@/domain/limits";
import { countPages, listCaptures } from "@/domain/scan/captures";
import { splitIntoDocuments } from "@/domain/scan/splitIntoDocuments";
import { suggestTitle } from "@/domain/scan/suggestTitle";
import type { AppServices } from "@/services/AppServices";
import type { DocumentRepository } from "@/services/documents/DocumentRepository";
import type { ContentWriter } from "@/services/documents/documentContent";
import { storeScanExtraction } from "@/services/extraction/automaticExtraction";
import type { ScannedPage } from "./checkpointFiles";
import { createScanWriter } from "./createScanWriter";
import { prepareDraftPages } from "./prepareDraftPages";

/** A new document takes the ID of its first capture, so a repeated save finds it instead of creating a duplicate. */
function getDocumentId(documents: DocumentRepository, pages: readonly ScannedPage[]): string {
	const captureIds = listCaptures(pages).map((capture) => capture.id);
	return captureIds.find((captureId) => documents.findDocument(captureId)) ?? captureIds[0];
}

async function upsertDocument(
	documents: DocumentRepository,
	fields: Pick<DocumentRecord, "id" | "title" | "scanMode">,
	writeContent: ContentWriter,
): Promise<DocumentRecord> {
	if (!documents.findDocument(fields.id)) return documents.createDocument(fields, writeContent);
	const record = await documents.replaceContent(fields.id, writeContent);
	return record.title === fields.title ? record : documents.updateDocument(fields.id, { title: fields.title });
}

/**
 * Turns the draft into one document, or one per card or invoice, and then deletes it. After a failure or cancellation
 * the draft is intact, and another call continues at the page that this one reached.
 */
export async function saveScan(services: AppServices, draftId: string, context: JobContext): Promise<DocumentRecord[]> {
	const { documents, drafts, platform } = services;
	const draft = drafts.getDraft(draftId);
	if (draft.captures.length === 0) throw new AppError("draftEmpty", `draftId ${draftId} has no captures`);
	assertPageCount(countPages(draft.captures, draft.mode));

	const allPages = await prepareDraftPages(services, draft, context);
	const pagesByDocument = draft.editedDocumentId ? [allPages] : splitIntoDocuments(allPages, draft.mode);
	const keepsTitle = draft.editedDocumentId !== null || (draft.isTitleCustom === true && pagesByDocument.length === 1);
	// Invoices share one heading, so storeScanExtraction names them after their seller and number instead.
	const suggestsTitles = !draft.editedDocumentId && !draft.isTitleCustom && draft.mode !== "invoice";
	const records: DocumentRecord[] = [];
	for (const [index, pages] of pagesByDocument.entries()) {
		const id = draft.editedDocumentId ?? getDocumentId(documents, pages);
		const draftTitle = pagesByDocument.length > 1 ? `${draft.title} (${index + 1})` : draft.title;
		const title = (suggestsTitles ? suggestTitle(pages[0]) : null) ?? draftTitle;
		const writeContent = createScanWriter(platform, pages, context.signal);
		const record = await upsertDocument(documents, { id, title, scanMode: draft.mode }, writeContent);
		records.push(await storeScanExtraction(services, record, { keepsTitle }));
	}
	// A photo that was still being imported when saving began must not be deleted with the draft.
	if (drafts.getDraft(draftId).revision > draft.revision) return saveScan(services, draftId, context);
	await drafts.deleteDraft(draftId);
	return records;
}
