import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import type { PageRange } from "@/domain/pageRanges";
import { assemblePart } from "@/pdf/assemblePages";
import { SourceIndex } from "@/pdf/assembly/SourceIndex";
import type { AppServices } from "@/services/AppServices";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import { readKnownTexts } from "./readKnownTexts";

type SplitInput = { documentId: string; parts: readonly (PageRange & { title: string })[] };

/** Creates one document per part. After a failure or cancellation, it deletes those that it has created. */
export async function splitDocument(
	services: AppServices,
	{ documentId, parts }: SplitInput,
	{ signal, reportProgress }: JobContext,
): Promise<DocumentRecord[]> {
	const sourceIndex = new SourceIndex(await loadDocumentPdf(services, documentId, signal));
	const sourceTexts = await readKnownTexts(services, documentId);
	const documents: DocumentRecord[] = [];
	const partContext = { signal, reportProgress: () => {} };
	try {
		await services.documents.runBatch(async () => {
			for (const { title, ...range } of parts) {
				reportProgress(documents.length, parts.length);
				const pdf = await assemblePart(sourceIndex, range, signal);
				const pageTexts = sourceTexts.slice(range.firstIndex, range.lastIndex + 1);
				const input = { title, sourceDocumentIds: [documentId], pdf, pageTexts };
				documents.push(await createDerivedDocument(services, input, partContext));
			}
		});
		return documents;
	} catch (error) {
		await Promise.allSettled([services.documents.removeDocuments(documents.map(({ id }) => id))]);
		throw error;
	}
}
