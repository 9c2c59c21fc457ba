import { PDFDict } from "@cantoo/pdf-lib";
import { getFlattenableAnnotations } from "@/pdf/flattenPdf";
import { isWidget } from "@/pdf/forms/fieldTree";
import { getText } from "@/pdf/objects/entries";
import type { AppServices } from "@/services/AppServices";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";

const INFORMATION_KEYS = ["Title", "Author", "Subject", "Keywords", "Creator", "Producer"] as const;

export type PdfProperties = {
	/** The entries of the document information that are not blank. */
	information: { key: (typeof INFORMATION_KEYS)[number]; value: string }[];
	fieldCount: number;
	/** Highlights, drawings, stamps and text boxes. */
	markupCount: number;
};

/** Returns what Remove metadata and Flatten would change. */
export async function readPdfProperties(
	services: AppServices,
	documentId: string,
	signal?: AbortSignal,
): Promise<PdfProperties> {
	const pdf = await loadDocumentPdf(services, documentId, signal);
	const dictionary = pdf.context.lookup(pdf.context.trailerInfo.Info);
	const information = INFORMATION_KEYS.flatMap((key) => {
		const value = dictionary instanceof PDFDict && getText(dictionary, key)?.trim();
		return value ? [{ key, value }] : [];
	});
	const annotations = getFlattenableAnnotations(pdf);
	const fieldCount = annotations.filter(isWidget).length;
	return { information, fieldCount, markupCount: annotations.length - fieldCount };
}
