import { colorString, colorToComponents, type PDFDocument, type PDFPage } from "@cantoo/pdf-lib";
import type { Size } from "@/domain/geometry";
import type { JobContext } from "@/domain/job";
import { createRotationMatrix } from "@/domain/matrices";
import { getDisplaySize } from "@/domain/pageCoordinates";
import { layOutPageNumber, type PageNumberOptions } from "@/domain/stamps/layOutPageNumber";
import { layOutWatermark, type WatermarkOptions } from "@/domain/stamps/layOutWatermark";
import type { TextStamp } from "@/domain/stamps/TextStamp";
import { drawInDisplaySpace, formatOperands } from "./content/drawOnPage";
import { encodeVisibleText } from "./content/encodeVisibleText";
import { createTimeSlicer } from "./createTimeSlicer";
import { getPageGeometry } from "./pages/getPageGeometry";
import { embedInterFont, type InterFont } from "./text/embedInterFont";

const ANCHOR_WIDTH_SHARES = { start: 0, middle: 0.5, end: 1 };

function createStampOperators(page: PDFPage, font: InterFont, stamps: readonly TextStamp[]): string[] {
	const fontKey = page.node.newFontDictionary("Inter", font.pdfFont.ref);
	return stamps.map(({ text, x, y, textAnchor, fontSize, angleDegrees, color, opacity }) => {
		const { operand, width } = encodeVisibleText(font, text);
		const stateKey = page.doc.context.obj(`StampOpacity${formatOperands([opacity])}`);
		page.node.setExtGState(stateKey, page.doc.context.obj({ ca: opacity }));
		const [cosine, sine] = createRotationMatrix(angleDegrees);
		return [
			`${stateKey} gs ${formatOperands(colorToComponents(colorString(color).rgb))} rg`,
			`BT ${fontKey} ${formatOperands([fontSize])} Tf ${formatOperands([cosine, sine, sine, -cosine, x, y])} Tm`,
			`${formatOperands([-ANCHOR_WIDTH_SHARES[textAnchor] * width * fontSize, 0])} Td ${operand} Tj ET`,
		].join("\n");
	});
}

async function stampPages(
	pdf: PDFDocument,
	layOutPage: (pageSize: Size, pageIndex: number) => TextStamp[],
	fontBytes: Uint8Array,
	context: JobContext | undefined,
): Promise<void> {
	const yieldIfDue = createTimeSlicer(context?.signal);
	const font = await embedInterFont(pdf, fontBytes);
	for (const [pageIndex, page] of pdf.getPages().entries()) {
		await yieldIfDue();
		const stamps = layOutPage(getDisplaySize(getPageGeometry(page)), pageIndex);
		// An artifact is not part of the document's structure, so screen readers skip it.
		if (stamps.length > 0)
			drawInDisplaySpace(page, ["/Artifact BMC", ...createStampOperators(page, font, stamps), "EMC"].join("\n"));
		context?.reportProgress(pageIndex + 1, pdf.getPageCount());
	}
}

/** fontBytes come from BundledAssets.readPdfFont. Rejects with "pdfCharactersUnsupported" if they lack a character. */
export function addWatermark(
	pdf: PDFDocument,
	options: WatermarkOptions,
	fontBytes: Uint8Array,
	context?: JobContext,
): Promise<void> {
	return stampPages(pdf, (pageSize) => layOutWatermark(options, pageSize), fontBytes, context);
}

export function addPageNumbers(
	pdf: PDFDocument,
	options: PageNumberOptions,
	fontBytes: Uint8Array,
	context?: JobContext,
): Promise<void> {
	const pageCount = pdf.getPageCount();
	return stampPages(
		pdf,
		(size, pageIndex) => layOutPageNumber(options, size, pageIndex, pageCount),
		fontBytes,
		context,
	);
}
