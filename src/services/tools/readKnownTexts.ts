import type { AppServices } from "@/services/AppServices";
import type { StoredPageText } from "@/services/scan/recognizePageText";

/** Returns the stored text by page index, with null for a page whose text is only in the PDF. */
export async function readKnownTexts(
	{ pageTexts }: AppServices,
	documentId: string,
): Promise<(StoredPageText | null)[]> {
	return (await pageTexts.readStoredPages(documentId)).map((page) => (page.isTextPending ? null : page));
}
