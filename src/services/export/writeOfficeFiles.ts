import type { JobContext } from "@/domain/job";
import type { PackageParts } from "@/office/DeferredImages";
import type { AppServices } from "@/services/AppServices";
import { ZipFileWriter } from "@/services/storage/ZipFileWriter";
import type { TextSource } from "./ExportInput";
import { mapPages } from "./mapPages";
import { readIllustratedPage } from "./readIllustratedPage";
import { renderCompletePage } from "./renderCompletePage";

/** About 150 dpi for A4. The writers hold every page's image in memory. */
const IMAGE_OPTIONS = { format: "jpeg", quality: 0.72, maxSidePixels: 1750 } as const;

async function writePackage(archive: ZipFileWriter, parts: PackageParts): Promise<void> {
	for (const [name, bytes] of parts) {
		if (name.endsWith(".xml")) await archive.addCompressedBytes(name, bytes);
		else await archive.addBytes(name, bytes);
	}
	await archive.finishArchive();
}

export async function writeDocxFile(
	services: AppServices,
	{ name, pages, layoutOptions }: TextSource,
	path: string,
	context: JobContext,
): Promise<void> {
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
	await writePackage(new ZipFileWriter(services.platform.files, path, context.signal), await writer.createParts(name));
}

export async function writePptxFile(
	services: AppServices,
	{ name, pages }: TextSource,
	path: string,
	context: JobContext,
): Promise<void> {
	const { PptxWriter } = await import("@/office/pptx/PptxWriter");
	const writer = new PptxWriter(pages);
	await mapPages(pages, context, async (page) => {
		const textBoxes = writer.layOutText(page.ocrBlocks);
		const options = { ...IMAGE_OPTIONS, erasedTextRects: textBoxes.map(({ box }) => box), signal: context.signal };
		const { bytes, textColors = [] } = await renderCompletePage(services, page.documentId, page.index, options);
		writer.addSlide({ pageSize: page.size, jpegBytes: bytes, textBoxes, textColors });
	});
	await writePackage(new ZipFileWriter(services.platform.files, path, context.signal), await writer.createParts(name));
}
