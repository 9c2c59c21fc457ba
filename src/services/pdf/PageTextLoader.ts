import type { DocumentRecord, Page } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { throwIfCancelled } from "@/lib/cancellation";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import type { DocumentRepository } from "@/services/documents/DocumentRepository";
import type { StoredPageText } from "@/services/scan/recognizePageText";
import type { OpenPdfCache } from "./OpenPdfCache";
import type { PasswordStore } from "./PasswordStore";
import { readPdfPageText } from "./readPdfPageText";

/**
 * Reads the text of pages that have isTextPending from their PDF. A long import's text is then stored;
 * a protected document's stays in memory for as long as its password does.
 */
export class PageTextLoader {
	/** By pdfPath, then by page index. Concurrent readers share these, so each page is read once. */
	private readonly textsByPdfPath = new Map<string, Map<number, StoredPageText>>();
	private readonly enqueueTask: SerialQueue = createSerialQueue();

	constructor(
		private readonly documents: DocumentRepository,
		private readonly openPdfs: OpenPdfCache,
		passwords: PasswordStore,
	) {
		passwords.addAccessListener((readablePdfPaths) => {
			for (const pdfPath of this.textsByPdfPath.keys()) {
				if (!readablePdfPaths.has(pdfPath)) this.textsByPdfPath.delete(pdfPath);
			}
		});
	}

	async loadPages(documentId: string, context: Partial<JobContext> = {}): Promise<Page[]> {
		const document = this.documents.getDocument(documentId);
		if (!document.isTextPending) return this.documents.readPages(documentId);
		const texts = this.textsByPdfPath.get(document.pdfPath) ?? new Map<number, StoredPageText>();
		this.textsByPdfPath.set(document.pdfPath, texts);
		const pages: Page[] = [];
		for (const { isTextPending, ...page } of await this.readStoredPages(documentId)) {
			throwIfCancelled(context.signal);
			context.reportProgress?.(page.index, document.pageCount);
			pages.push(isTextPending ? { ...page, ...(await this.readPageText(document, page.index, texts)) } : page);
		}
		if (!document.passwordProtected) await this.storePages(documentId, pages);
		return pages;
	}

	/** Returns the pages without reading pending text. The queue keeps storePages from replacing the file during the read. */
	readStoredPages(documentId: string): Promise<Page[]> {
		return this.enqueueTask(() => this.documents.readPages(documentId));
	}

	/** Reads and stores the pending text of every unprotected document. Never rejects, so callers need not await it. */
	async storePendingTexts(): Promise<void> {
		for (const { id, isTextPending, passwordProtected } of this.documents.store.getState().documents) {
			// After a failure the text stays pending, and the next screen or job that needs it retries and reports the error.
			if (isTextPending && !passwordProtected) await this.loadPages(id).catch(() => undefined);
		}
	}

	private readPageText(
		document: DocumentRecord,
		pageIndex: number,
		texts: Map<number, StoredPageText>,
	): Promise<StoredPageText> {
		return this.enqueueTask(async () => {
			const text =
				texts.get(pageIndex) ?? (await this.openPdfs.readPdf(document, (pdf) => readPdfPageText(pdf, pageIndex)));
			texts.set(pageIndex, text);
			return text;
		});
	}

	private storePages(documentId: string, pages: Page[]): Promise<void> {
		return this.enqueueTask(async () => {
			const { pdfPath, isTextPending } = this.documents.getDocument(documentId);
			if (!isTextPending) return;
			const searchable = pages.some((page) => page.ocrText !== "");
			await this.documents.replaceContent(documentId, async () => ({
				pdfPath,
				pages,
				searchable,
				passwordProtected: false,
			}));
			this.textsByPdfPath.delete(pdfPath);
		});
	}
}
