import { PDFDocument } from "@cantoo/pdf-lib";
import type { FileStorage } from "@/platform/FileStorage";
import type { HtmlPrinter, PageSetup } from "@/platform/HtmlPrinter";

/** Records each request and writes one blank page of the requested size. */
export class FakeHtmlPrinter implements HtmlPrinter {
	readonly requests: { html: string; pageSetup: PageSetup }[] = [];

	constructor(private readonly files: FileStorage) {}

	async printToPdf(html: string, pageSetup: PageSetup, targetPath: string): Promise<void> {
		this.requests.push({ html, pageSetup });
		const pdf = await PDFDocument.create();
		pdf.addPage([pageSetup.width, pageSetup.height]);
		await this.files.writeBytes(targetPath, await pdf.save());
	}
}
