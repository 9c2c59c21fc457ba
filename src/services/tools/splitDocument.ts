import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import type { PageRange } from "@/domain/pageRanges";
import type { AppServices } from "@/services/AppServices";
import { assembleDocument, loadSourcePages } from "./assembleDocument";

type SplitInput = { documentId: string; parts: readonly (PageRange & { title: string })[] };

/** Creates one document per part. After a failure or cancellation, it deletes those that it has created. */
export async function splitDocument(
	services: AppServices,
	{ documentId, parts }: SplitInput,
	{ signal, reportProgress }: JobContext,
): Promise<DocumentRecord[]> {
	const sourcePages = await loadSourcePages(services, documentId, signal);
	const documents: DocumentRecord[] = [];
	const partContext = { signal, reportProgress: () => {} };
	try {
		await services.documents.runBatch(async () => {
			for (const { title, firstIndex, lastIndex } of parts) {
				reportProgress(documents.length, parts.length);
				const pages = sourcePages.slice(firstIndex, lastIndex + 1);
				documents.push(
					await assembleDocument(services, { title, sourceDocumentIds: [documentId], pages }, partContext),
				);
			}
		});
		return documents;
	} catch (error) {
		await Promise.allSettled([services.documents.removeDocuments(documents.map(({ id }) => id))]);
		throw error;
	}
}
