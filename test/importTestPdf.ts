import type { JobContext } from "@/domain/job";
import { loadPdf } from "@/pdf/loadPdf";
import { savePdfToBytes } from "@/pdf/savePdf";
import { importPdf } from "@/services/import/importPdf";
import type { TestServices } from "./createTestServices";
import { drawTestPdf } from "./drawTestPdf";
import { nodeCrypto } from "./fakes/nodeCrypto";

export const JOB_CONTEXT: JobContext = { signal: new AbortController().signal, reportProgress: () => {} };

/** Returns ["Trang 1", "Trang 2", ...]. */
export function createNumberedTexts(pageCount: number): string[] {
	return Array.from({ length: pageCount }, (_, pageIndex) => `Trang ${pageIndex + 1}`);
}

export type TestPdfOptions = { pageTexts?: string[]; password?: string };

/** Returns a PDF with one page per entry of pageTexts. */
export async function createTextPdf({ pageTexts = ["Điều 1"], password }: TestPdfOptions = {}): Promise<Uint8Array> {
	const bytes = await drawTestPdf((firstPage) => {
		const [font] = firstPage.getFont();
		for (const [pageIndex, text] of pageTexts.entries()) {
			const page = pageIndex === 0 ? firstPage : firstPage.doc.addPage([400, 200]);
			page.drawText(text, { font, size: 12, x: 20, y: 160 });
		}
	});
	return savePdfToBytes(await loadPdf(bytes, { crypto: nodeCrypto }), { crypto: nodeCrypto, password });
}

/** Imports a PDF from createTextPdf. A protected one is unlocked afterwards. */
export async function importTestPdf(services: TestServices, options: TestPdfOptions = {}) {
	const file = services.platform.fileTransfer.addExternalFile("Hợp đồng.pdf", await createTextPdf(options));
	return importPdf(services, { file, password: options.password }, JOB_CONTEXT);
}
