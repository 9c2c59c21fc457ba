import type { Page } from "@/domain/document";
import type { AppServices } from "@/services/AppServices";

/** Returns the stored pages by index, with null for a page whose text is only in the PDF. */
export async function readKnownTexts({ documents }: AppServices, documentId: string): Promise<(Page | null)[]> {
	return (await documents.readPages(documentId)).map((page) => (page.isTextPending ? null : page));
}
