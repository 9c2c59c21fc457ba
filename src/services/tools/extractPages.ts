import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import type { AppServices } from "@/services/AppServices";
import { assembleDocument, loadSourcePages } from "./assembleDocument";
import type { ToolInput } from "./ToolInput";

/** Creates a document from the pages at pageIndexes, in that order. Deleting and reordering pages are special cases. */
export async function extractPages(
	services: AppServices,
	{ documentId, title, pageIndexes }: ToolInput & { pageIndexes: readonly number[] },
	context: JobContext,
): Promise<DocumentRecord> {
	const sourcePages = await loadSourcePages(services, documentId, context.signal);
	const pages = pageIndexes.map((pageIndex) => sourcePages[pageIndex]);
	return assembleDocument(services, { title, sourceDocumentIds: [documentId], pages }, context);
}
