import { hasErrorCode } from "@/domain/AppError";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { throwIfCancelled } from "@/lib/cancellation";
import { sumNumbers } from "@/lib/math";
import type { AppServices } from "@/services/AppServices";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { recognizeDocumentText } from "@/services/tools/recognizeDocumentText";

/**
 * Recognizes and stores the text of each of documents in turn, so a cancellation keeps the finished ones.
 * Returns the number of documents in which text was found. The first failure is thrown after the last document.
 */
export async function recognizeDocuments(
	services: AppServices,
	documents: readonly DocumentRecord[],
	{ signal, reportProgress }: JobContext,
): Promise<number> {
	const totalPageCount = sumNumbers(documents.map((document) => document.pageCount));
	let completedPageCount = 0;
	let recognizedCount = 0;
	const errors: unknown[] = [];
	const context: JobContext = {
		signal,
		reportProgress: (pageCount) => reportProgress(completedPageCount + pageCount, totalPageCount),
	};
	for (const document of documents) {
		try {
			await recognizeDocumentText(services, { documentId: document.id }, context);
			recognizedCount++;
		} catch (error) {
			throwIfCancelled(signal);
			await assertFreeSpace(services.platform.files);
			if (!hasErrorCode(error, "noTextRecognized")) errors.push(error);
		}
		completedPageCount += document.pageCount;
	}
	if (errors.length > 0) throw errors[0];
	return recognizedCount;
}
