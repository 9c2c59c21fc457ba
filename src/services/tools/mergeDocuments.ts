import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import type { AppServices } from "@/services/AppServices";
import { assembleDocument, loadSourcePages, type SourcePage } from "./assembleDocument";
import { assertSourceLimits } from "./assertSourceLimits";

export async function mergeDocuments(
	services: AppServices,
	{ documentIds, title }: { documentIds: readonly string[]; title: string },
	context: JobContext,
): Promise<DocumentRecord> {
	assertSourceLimits(services, documentIds);
	const pages: SourcePage[] = [];
	for (const [index, documentId] of documentIds.entries()) {
		pages.push(...(await loadSourcePages(services, documentId, context.signal)));
		// Writing the result is the last step.
		context.reportProgress(index + 1, documentIds.length + 1);
	}
	return assembleDocument(services, { title, sourceDocumentIds: documentIds, pages }, context);
}
