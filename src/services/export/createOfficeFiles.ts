import type { JobContext } from "@/domain/job";
import type { AppServices } from "@/services/AppServices";
import type { TextSource } from "./ExportInput";
import { mapPages } from "./mapPages";
import { readIllustratedPage } from "./readIllustratedPage";
import { renderCompletePage } from "./renderCompletePage";

/** About 150 dpi for A4. The writers hold every page's image in memory. */
const IMAGE_OPTIONS = { format: "jpeg", quality: 0.72, maxSidePixels: 1750 } as const;

export async function createDocxFile(
	services: AppServices,
	{ name, pages, layoutOptions }: TextSource,
	context: JobContext,
): Promise<Uint8Array> {
	const { DocxWriter } = await import("@/office/docx/DocxWriter");
	const writer = new DocxWriter(pages);
	const options = { ...IMAGE_OPTIONS, signal: context.signal };
	await mapPages(pages, context, async (page) => {
		if (page.ocrText === "") {
			const { bytes } = await renderCompletePage(services, page.documentId, page.index, options);
			return writer.addImagePage(page.size, bytes);
		}
		const document = services.documents.getDocument(page.documentId);
		const content = await services.openPdfs.readPdf(document, (pdf) => readIllustratedPage(pdf, page, context.signal));
		writer.addTextPage(content, layoutOptions);
	});
	return writer.writeFile(name);
}

export async function createPptxFile(
	services: AppServices,
	{ name, pages }: TextSource,
	context: JobContext,
): Promise<Uint8Array> {
	const { PptxWriter } = await import("@/office/pptx/PptxWriter");
	const writer = new PptxWriter(pages);
	const { base64 } = services.platform.sandboxHost;
	await mapPages(pages, context, async (page) => {
		const textBoxes = writer.layOutText(page.ocrBlocks);
		const options = { ...IMAGE_OPTIONS, erasedTextRects: textBoxes.map(({ box }) => box), signal: context.signal };
		const { bytes, textColors = [] } = await renderCompletePage(services, page.documentId, page.index, options);
		writer.addSlide({ pageSize: page.size, imageBase64: base64.encodeBytes(bytes), textBoxes, textColors });
	});
	return writer.writeFile(name);
}
