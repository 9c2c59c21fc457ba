import fontkit from "@cantoo/fontkit";
import { PDFDocument } from "@cantoo/pdf-lib";
import type { AppServices } from "@/services/AppServices";
import type { ContentWriter } from "@/services/documents/documentContent";
import { createDocumentFilePath } from "@/services/documents/documentFiles";
import { createOcrBlocks } from "./createOcrBlocks";

const PAGE_SIZE = { width: 595, height: 842 };
const FONT_SIZE = 9;

/** Returns a writer of a vector PDF with one page per entry of pageTexts. */
export function createTextWriter({ platform }: AppServices, pageTexts: string[]): ContentWriter {
	return async (documentId) => {
		const pages = pageTexts.map((ocrText) => ({
			size: PAGE_SIZE,
			imagePath: null,
			thumbnailPath: null,
			captures: [],
			ocrText,
			ocrBlocks: createOcrBlocks(ocrText),
		}));
		const pdf = await PDFDocument.create();
		pdf.registerFontkit(fontkit);
		const font = await pdf.embedFont(await platform.assets.readPdfFont(), { subset: true });
		for (const page of pages) {
			const pdfPage = pdf.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);
			for (const { text, box } of page.ocrBlocks.flatMap((block) => block.lines[0].words)) {
				pdfPage.drawText(text, { font, size: FONT_SIZE, x: box.x, y: PAGE_SIZE.height - box.y - FONT_SIZE });
			}
		}
		const pdfPath = createDocumentFilePath(documentId, "pdf");
		await platform.files.writeBytes(pdfPath, await pdf.save());
		return { pdfPath, pages, searchable: true, passwordProtected: false };
	};
}

export function addTestDocument(services: AppServices, { title = "Hợp đồng", pageTexts = ["Điều 1"] } = {}) {
	return services.documents.createDocument({ title, scanMode: "import" }, createTextWriter(services, pageTexts));
}
