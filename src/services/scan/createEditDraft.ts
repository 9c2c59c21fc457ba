import { AppError } from "@/domain/AppError";
import { listCaptures } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import type { AppServices } from "@/services/AppServices";

/** Returns the unfinished edit of a scanned document, or starts one. Its captures refer to the document's own photos. */
export async function createEditDraft({ documents, drafts }: AppServices, documentId: string): Promise<ScanDraft> {
	const { title, scanMode, updatedAt } = documents.getDocument(documentId);
	const pages = await documents.readPages(documentId);
	if (scanMode === "import" || pages.some((page) => page.captures.length === 0)) {
		throw new AppError("scanNotEditable", `documentId ${documentId} has a page without captures`);
	}
	const draft = drafts.findEditDraft(documentId);
	if (!draft) {
		return drafts.createDraft({ mode: scanMode, title, captures: listCaptures(pages), editedDocumentId: documentId });
	}
	const wasRenamedSince = updatedAt > draft.createdAt;
	return wasRenamedSince ? drafts.updateDraft(draft.id, () => ({ title })) : draft;
}
