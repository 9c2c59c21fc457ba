import {
	colorString,
	colorToComponents,
	type PDFDocument,
	type PDFName,
	type PDFPage,
	PDFStream,
} from "@cantoo/pdf-lib";
import type { Size } from "@/domain/geometry";
import type { JobContext } from "@/domain/job";
import { createRotationMatrix } from "@/domain/matrices";
import { getDisplaySize } from "@/domain/pageCoordinates";
import { layOutPageNumber, type PageNumberOptions } from "@/domain/stamps/layOutPageNumber";
import { layOutWatermark, type WatermarkOptions } from "@/domain/stamps/layOutWatermark";
import { LINE_ANCHOR, LINE_PAGE_SIZE } from "@/domain/stamps/printedLine";
import type { TextStamp } from "@/domain/stamps/TextStamp";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { drawInDisplaySpace, formatOperands } from "./content/drawOnPage";
import { encodeVisibleText } from "./content/encodeVisibleText";
import { setEntry } from "./objects/entries";
import { getPageGeometry } from "./pages/getPageGeometry";
import { embedInterFont } from "./text/embedInterFont";

const ANCHOR_WIDTH_SHARES = { start: 0, middle: 0.5, end: 1 };

/** A page printed from createPrintedLine. */
export type PrintedText = { page: PDFPage; fontSize: number };

/** Returns the operators that draw stamps on page, in display space. */
type StampEncoder = (page: PDFPage, stamps: readonly TextStamp[]) => string[];

function addGraphicsState(page: PDFPage, opacity: number, blendMode: "Normal" | "Multiply"): PDFName {
	const stateKey = page.doc.context.obj(`Stamp${blendMode}${formatOperands([opacity])}`);
	page.node.setExtGState(stateKey, page.doc.context.obj({ ca: opacity, BM: blendMode }));
	return stateKey;
}

/** The matrix has its origin at the stamp's anchor, with y upward. */
function formatStampMatrix({ x, y, angleDegrees }: TextStamp): string {
	const [cosine, sine] = createRotationMatrix(angleDegrees);
	return formatOperands([cosine, sine, sine, -cosine, x, y]);
}

async function createInterEncoder(pdf: PDFDocument, fontBytes: Uint8Array): Promise<StampEncoder> {
	const font = await embedInterFont(pdf, fontBytes);
	return (page, stamps) => {
		const fontKey = page.node.newFontDictionary("Inter", font.pdfFont.ref);
		return stamps.map((stamp) => {
			const { text, textAnchor, fontSize, color, opacity } = stamp;
			const { operand, width } = encodeVisibleText(font, text);
			return [
				`${addGraphicsState(page, opacity, "Normal")} gs`,
				`${formatOperands(colorToComponents(colorString(color).rgb))} rg`,
				`BT ${fontKey} ${formatOperands([fontSize])} Tf ${formatStampMatrix(stamp)} Tm`,
				`${formatOperands([-ANCHOR_WIDTH_SHARES[textAnchor] * width * fontSize, 0])} Td ${operand} Tj ET`,
			].join("\n");
		});
	};
}

/** A printer can paint the paper white. Multiplying the page as one group leaves only its text visible. */
async function createPrintedEncoder(pdf: PDFDocument, printedText: PrintedText): Promise<StampEncoder> {
	const form = await pdf.embedPage(printedText.page);
	await form.embed();
	setEntry(pdf.context.lookup(form.ref, PDFStream).dict, "Group", pdf.context.obj({ S: "Transparency", I: true }));
	const printScale = form.width / LINE_PAGE_SIZE.width;
	const anchorOffset = formatOperands([-LINE_ANCHOR.x * printScale, LINE_ANCHOR.y * printScale - form.height]);
	return (page, stamps) => {
		const formKey = page.node.newXObject("Watermark", form.ref);
		return stamps.map((stamp) => {
			const scale = formatOperands([stamp.fontSize / (printedText.fontSize * printScale)]);
			return [
				`q ${addGraphicsState(page, stamp.opacity, "Multiply")} gs ${formatStampMatrix(stamp)} cm`,
				`${scale} 0 0 ${scale} 0 0 cm 1 0 0 1 ${anchorOffset} cm ${formKey} Do Q`,
			].join("\n");
		});
	};
}

async function stampPages(
	pdf: PDFDocument,
	layOutPage: (pageSize: Size, pageIndex: number) => TextStamp[],
	encodeStamps: StampEncoder,
	context: JobContext | undefined,
): Promise<void> {
	const yieldIfDue = createTimeSlicer(context?.signal);
	for (const [pageIndex, page] of pdf.getPages().entries()) {
		await yieldIfDue();
		const stamps = layOutPage(getDisplaySize(getPageGeometry(page)), pageIndex);
		// An artifact is not part of the document's structure, so screen readers skip it.
		if (stamps.length > 0) drawInDisplaySpace(page, ["/Artifact BMC", ...encodeStamps(page, stamps), "EMC"].join("\n"));
		context?.reportProgress(pageIndex + 1, pdf.getPageCount());
	}
}

/** fontBytes come from BundledAssets.readPdfFont. Rejects with "pdfCharactersUnsupported" if they lack a character. */
export async function addWatermark(
	pdf: PDFDocument,
	options: WatermarkOptions,
	fontBytes: Uint8Array,
	context?: JobContext,
): Promise<void> {
	const encodeStamps = await createInterEncoder(pdf, fontBytes);
	await stampPages(pdf, (pageSize) => layOutWatermark(options, pageSize), encodeStamps, context);
}

/** Draws printedText, which has the text and colour of options, in place of each stamp. */
export async function addPrintedWatermark(
	pdf: PDFDocument,
	options: WatermarkOptions,
	printedText: PrintedText,
	context?: JobContext,
): Promise<void> {
	const encodeStamps = await createPrintedEncoder(pdf, printedText);
	await stampPages(pdf, (pageSize) => layOutWatermark(options, pageSize), encodeStamps, context);
}

export async function addPageNumbers(
	pdf: PDFDocument,
	options: PageNumberOptions,
	fontBytes: Uint8Array,
	context?: JobContext,
): Promise<void> {
	const pageCount = pdf.getPageCount();
	const encodeStamps = await createInterEncoder(pdf, fontBytes);
	await stampPages(pdf, (size, index) => layOutPageNumber(options, size, index, pageCount), encodeStamps, context);
}
