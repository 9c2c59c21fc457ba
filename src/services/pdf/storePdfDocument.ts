import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { assertPageCount } from "@/domain/limits";
import { throwIfCancelled } from "@/lib/cancellation";
import type { AppServices } from "@/services/AppServices";
import type { NewDocument } from "@/services/documents/DocumentRepository";
import type { PageContent } from "@/services/documents/documentContent";
import { createDocumentFilePath } from "@/services/documents/documentFiles";
import type { OpenPdf } from "@/services/sandbox/PdfReader";
import { EMPTY_PAGE_TEXT, type StoredPageText } from "@/services/scan/recognizePageText";
import { PAGE_RENDER_OPTIONS } from "./pageResolutions";
import { readPdfPageText } from "./readPdfPageText";

export type PdfDocumentInput = NewDocument & {
	/** Moved into the document's directory once the PDF has been read. */
	temporaryPath: string;
	/** Present only if the PDF cannot be opened without it. */
	password?: string;
	/** Known text by page index; a Page is accepted. A page without an entry is read from the PDF. */
	pageTexts?: readonly (StoredPageText | null | undefined)[];
	/** Pages from this index on are stored with isTextPending. By default every page is read. */
	firstPendingPageIndex?: number;
};

async function readPages(pdf: OpenPdf, input: PdfDocumentInput, context: JobContext): Promise<PageContent[]> {
	const firstPendingPageIndex = input.password ? 0 : (input.firstPendingPageIndex ?? pdf.pageCount);
	const pages: PageContent[] = [];
	for (const [pageIndex, size] of (await pdf.readPageSizes(context.signal)).entries()) {
		const page = { size, imagePath: null, thumbnailPath: null, captures: [] };
		const knownText = input.pageTexts?.[pageIndex];
		if (pageIndex >= firstPendingPageIndex) {
			pages.push({ ...page, ...EMPTY_PAGE_TEXT, isTextPending: true });
		} else if (knownText) {
			pages.push({ ...page, ocrText: knownText.ocrText, ocrBlocks: knownText.ocrBlocks });
		} else {
			context.reportProgress(pageIndex, Math.min(pdf.pageCount, firstPendingPageIndex));
			pages.push({ ...page, ...(await readPdfPageText(pdf, pageIndex, context.signal)) });
		}
	}
	return pages;
}

/** Creates a document from a PDF file. Of a protected PDF, only the encrypted file and its page sizes are stored. */
export async function storePdfDocument(
	{ documents, pdfReader, platform: { files } }: AppServices,
	input: PdfDocumentInput,
	context: JobContext,
): Promise<DocumentRecord> {
	const { temporaryPath, password } = input;
	const passwordProtected = Boolean(password);
	const { pages, thumbnail } = await pdfReader.readPdf(
		{ files, path: temporaryPath, password },
		async (pdf) => {
			assertPageCount(pdf.pageCount);
			return {
				pages: await readPages(pdf, input, context),
				thumbnail: passwordProtected ? null : await pdf.renderPage(0, PAGE_RENDER_OPTIONS.thumbnail, context.signal),
			};
		},
		context.signal,
	);
	return documents.createDocument(input, async (documentId) => {
		if (thumbnail) {
			pages[0].thumbnailPath = createDocumentFilePath(documentId, "jpg");
			await files.writeBytes(pages[0].thumbnailPath, thumbnail.bytes);
		}
		throwIfCancelled(context.signal);
		const pdfPath = createDocumentFilePath(documentId, "pdf");
		await files.moveFile(temporaryPath, pdfPath);
		return { pdfPath, pages, passwordProtected, searchable: pages.some((page) => page.ocrText !== "") };
	});
}
