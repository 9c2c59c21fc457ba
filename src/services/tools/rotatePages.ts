import type { DocumentRecord } from "@/domain/document";
import type { Rotation } from "@/domain/geometry";
import type { JobContext } from "@/domain/job";
import { getReadingOrderText } from "@/domain/layout/getReadingOrderText";
import { transformRect } from "@/domain/matrices";
import { listOcrLines, mapOcrBoxes, type OcrBlock } from "@/domain/ocr";
import { getDisplayToPageMatrix, getPageToDisplayMatrix, type PageGeometry } from "@/domain/pageCoordinates";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { sumNumbers } from "@/lib/math";
import { getPageGeometry } from "@/pdf/pages/getPageGeometry";
import { rotatePage } from "@/pdf/rotatePage";
import type { AppServices } from "@/services/AppServices";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import type { StoredPageText } from "@/services/scan/recognizePageText";
import { readKnownTexts } from "./readKnownTexts";
import type { ToolInput } from "./ToolInput";

type RotationInput = ToolInput & { pageIndexes: readonly number[]; rotation: Rotation };

/** Returns true if, on balance, each word is to the right of the previous word in its line. */
function isUpright(blocks: readonly OcrBlock[]): boolean {
	const advances = listOcrLines(blocks).flatMap(({ words }) =>
		words.slice(1).map(({ box }, index) => box.x - words[index].box.x - Math.abs(box.y - words[index].box.y)),
	);
	return sumNumbers(advances) > 0;
}

function rotateText(text: StoredPageText, oldGeometry: PageGeometry, newGeometry: PageGeometry): StoredPageText {
	const oldDisplayToPage = getDisplayToPageMatrix(oldGeometry);
	const pageToNewDisplay = getPageToDisplayMatrix(newGeometry);
	const ocrBlocks = mapOcrBoxes(text.ocrBlocks, (box) =>
		transformRect(transformRect(box, oldDisplayToPage), pageToNewDisplay),
	);
	// Reading order is defined for upright text only.
	return { ocrBlocks, ocrText: isUpright(ocrBlocks) ? getReadingOrderText(ocrBlocks) : text.ocrText };
}

export async function rotatePages(
	services: AppServices,
	{ documentId, title, pageIndexes, rotation }: RotationInput,
	context: JobContext,
): Promise<DocumentRecord> {
	const pdf = await loadDocumentPdf(services, documentId, context.signal);
	const pageTexts = await readKnownTexts(services, documentId);
	const yieldIfDue = createTimeSlicer(context.signal);
	for (const pageIndex of pageIndexes) {
		await yieldIfDue();
		const page = pdf.getPage(pageIndex);
		const text = pageTexts[pageIndex];
		const oldGeometry = getPageGeometry(page);
		rotatePage(page, rotation);
		pageTexts[pageIndex] = text && rotateText(text, oldGeometry, getPageGeometry(page));
	}
	return createDerivedDocument(services, { title, sourceDocumentIds: [documentId], pdf, pageTexts }, context);
}
