import type { DocumentRecord } from "@/domain/document";
import type { FileStorage } from "@/platform/FileStorage";
import type { OpenPdf, PdfReader } from "@/services/sandbox/PdfReader";
import type { PasswordStore } from "./PasswordStore";

/** The sandbox holds every byte that it has read of an open file, up to 100 MB each. */
const MAX_IDLE_PDF_COUNT = 2;

type CacheEntry = { pdf: Promise<OpenPdf>; operationCount: number };

/** Keeps one open PDF per recently used document, so that its bytes cross to the sandbox once. */
export class OpenPdfCache {
	/** By pdfPath, least recently used first. */
	private readonly entries = new Map<string, CacheEntry>();

	constructor(
		private readonly files: FileStorage,
		private readonly pdfReader: PdfReader,
		private readonly passwords: PasswordStore,
	) {
		passwords.addAccessListener((readablePdfPaths) => {
			for (const [pdfPath, entry] of this.entries) {
				if (!readablePdfPaths.has(pdfPath)) this.evictEntry(pdfPath, entry);
			}
		});
	}

	/** Passes the document's PDF to operation, which must not close it. */
	async readPdf<Result>(document: DocumentRecord, operation: (pdf: OpenPdf) => Promise<Result>): Promise<Result> {
		const { pdfPath } = document;
		const source = { files: this.files, path: pdfPath, password: this.passwords.getPassword(document) };
		const entry = this.entries.get(pdfPath) ?? { pdf: this.pdfReader.openPdf(source), operationCount: 0 };
		this.entries.delete(pdfPath);
		this.entries.set(pdfPath, entry);
		entry.operationCount++;
		let pdf: OpenPdf | undefined;
		try {
			pdf = await entry.pdf;
			return await operation(pdf);
		} finally {
			entry.operationCount--;
			const isReusable = pdf !== undefined && this.entries.get(pdfPath) === entry;
			if (!isReusable) this.evictEntry(pdfPath, entry);
			this.evictIdleEntries();
		}
	}

	private evictIdleEntries(): void {
		const idleEntries = [...this.entries].filter(([, entry]) => entry.operationCount === 0);
		for (const [pdfPath, entry] of idleEntries.slice(0, -MAX_IDLE_PDF_COUNT)) this.evictEntry(pdfPath, entry);
	}

	/** An entry that is in use is closed by its last operation. */
	private evictEntry(pdfPath: string, entry: CacheEntry): void {
		if (this.entries.get(pdfPath) === entry) this.entries.delete(pdfPath);
		// readPdf has reported a failure to open.
		if (entry.operationCount === 0) entry.pdf.then((pdf) => pdf.close()).catch(() => undefined);
	}
}
