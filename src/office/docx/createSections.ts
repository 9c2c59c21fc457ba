import { type ISectionOptions, type ISectionPropertiesOptions, PageOrientation, Paragraph, type Table } from "docx";
import { arrangeFlow, type FlowElement, getBoundingBox } from "@/domain/export/arrangeFlow";
import { arrangePictures, type InlinePicture } from "@/domain/export/arrangePictures";
import { type IllustratedPage, rotatePageUpright } from "@/domain/export/rotatePageUpright";
import { type Rect, type Size, scaleRect } from "@/domain/geometry";
import { analyzeLayout } from "@/domain/layout/analyzeLayout";
import type { HorizontalRange, LayoutOptions, LayoutParagraph } from "@/domain/layout/LayoutElement";
import { createWord } from "@/domain/layout/Word";
import { mapOcrBoxes } from "@/domain/ocr";
import { clampNumber } from "@/lib/math";
import { type Font, matchFonts, type TextSample } from "@/office/fonts/matchFonts";
import type { FontFamily } from "@/office/fonts/measureText";
import { createParagraph } from "./createParagraph";
import { createAnchorParagraph, createImageRun, createInlinePicture } from "./createPictures";
import { createLayoutTable, createTextTable } from "./createTables";
import { convertToTwips } from "./units";

/** Word's limit of 22 inches. */
const MAX_PAGE_SIDE_POINTS = 1584;
const MIN_MARGIN_POINTS = 14;
const MAX_MARGIN_SHARE = 0.2;
/** Keeps a full line from wrapping when its font is slightly wider than the printed one. */
const LINE_TOLERANCE_POINTS = 6;
const MAX_GAP_POINTS = 60;

type PageStyle = { family: FontFamily; textArea: HorizontalRange; getFont: (paragraph: LayoutParagraph) => Font };

function getPageScale({ width, height }: Size): number {
	return Math.min(MAX_PAGE_SIDE_POINTS / Math.max(width, height), 1);
}

function scalePage({ size, ocrBlocks, pictures, rules }: IllustratedPage): IllustratedPage {
	const scale = getPageScale(size);
	return {
		size: { width: scale * size.width, height: scale * size.height },
		ocrBlocks: mapOcrBoxes(ocrBlocks, (box) => scaleRect(box, scale)),
		pictures: pictures.map((picture) => ({ ...picture, box: scaleRect(picture.box, scale) })),
		rules: rules.map((rule) => scaleRect(rule, scale)),
	};
}

/** docx takes the portrait size, and swaps it for a landscape page. */
function createPageSize({ width, height }: Size): NonNullable<ISectionPropertiesOptions["page"]>["size"] {
	return {
		width: convertToTwips(Math.min(width, height)),
		height: convertToTwips(Math.max(width, height)),
		orientation: width > height ? PageOrientation.LANDSCAPE : PageOrientation.PORTRAIT,
	};
}

function createTextSample({ lines, fontSize }: LayoutParagraph): TextSample {
	const words = lines.flatMap(({ box, words }) => words.map((word) => createWord(word, box.h > box.w ? 90 : 0)));
	return { words, fontSize };
}

function measureGapAbove(elements: readonly { box: Rect }[], index: number): number {
	if (index === 0) return 0;
	const previousBox = elements[index - 1].box;
	return clampNumber(elements[index].box.y - previousBox.y - previousBox.h, 0, MAX_GAP_POINTS);
}

function convertElement(
	element: FlowElement | InlinePicture,
	gapAbove: number,
	style: PageStyle,
): (Paragraph | Table)[] {
	const { family, textArea, getFont } = style;
	if (element.kind === "picture") return [createInlinePicture(element, gapAbove, textArea)];
	if (element.kind === "paragraph") {
		const leftOffset = element.isInTextColumn ? 0 : element.box.x - textArea.left;
		return [createParagraph(element, getFont(element), { gapAbove, leftOffset })];
	}
	// A table has no spacing of its own, and Word merges two tables that no paragraph separates.
	const spacer = new Paragraph({ spacing: { line: convertToTwips(Math.max(gapAbove, 1)), lineRule: "exact" } });
	if (element.kind === "table") return [spacer, createTextTable(element, family, textArea)];
	const blocks = element.blocks.map(({ box, paragraphs }) => ({
		left: box.x,
		right: box.x + box.w,
		paragraphs: paragraphs.map((paragraph, index) =>
			createParagraph({ ...paragraph, alignment: "center" }, getFont(paragraph), {
				gapAbove: measureGapAbove(paragraphs, index),
				leftOffset: 0,
			}),
		),
	}));
	return [spacer, createLayoutTable(blocks, textArea)];
}

/** Returns a section that starts a new page and has the content of page, which must not be empty. */
export function createTextSection(page: IllustratedPage, family: FontFamily, options: LayoutOptions): ISectionOptions {
	const { size, ocrBlocks, pictures, rules } = scalePage(rotatePageUpright(page));
	const elements = analyzeLayout(ocrBlocks, { ...options, rules });
	const { flow, floatingPictures } = arrangePictures(arrangeFlow(elements), pictures);
	const textBox = getBoundingBox(flow);
	const clampMargin = (points: number): number => clampNumber(points, MIN_MARGIN_POINTS, MAX_MARGIN_SHARE * size.width);
	const leftMargin = clampMargin(textBox.x);
	const rightMargin = clampMargin(size.width - textBox.x - textBox.w - LINE_TOLERANCE_POINTS);

	const paragraphs = elements.filter((element) => element.kind === "paragraph");
	const fonts = matchFonts(paragraphs.map(createTextSample), family);
	const style: PageStyle = {
		family,
		textArea: { left: leftMargin, right: size.width - rightMargin },
		getFont: ({ box }) => fonts[paragraphs.findIndex((paragraph) => paragraph.box === box)],
	};
	const margin = {
		left: convertToTwips(leftMargin),
		right: convertToTwips(rightMargin),
		top: convertToTwips(clampMargin(textBox.y)),
		// A small bottom margin leaves room for text that is longer after reflowing.
		bottom: convertToTwips(MIN_MARGIN_POINTS),
		header: 0,
		footer: 0,
	};
	return {
		properties: { page: { size: createPageSize(size), margin } },
		children: flow.flatMap((element, index) => {
			const gapAbove = measureGapAbove(flow, index);
			const content = convertElement(element, gapAbove, style);
			const anchoredPictures = floatingPictures.filter(({ anchor }) => anchor === element);
			return anchoredPictures.length > 0 ? [createAnchorParagraph(anchoredPictures, gapAbove), ...content] : content;
		}),
	};
}

/** Returns a section whose one page is filled by jpegBytes. */
export function createImageSection(pageSize: Size, jpegBytes: Uint8Array): ISectionOptions {
	const { size } = scalePage({ size: pageSize, ocrBlocks: [], pictures: [], rules: [] });
	const picture = { box: { x: 0, y: 0, w: size.width, h: size.height }, jpegBytes };
	// An inline image of this size would push the section break onto a blank page.
	const image = createImageRun(picture, { horizontalPosition: { offset: 0 }, verticalPosition: { offset: 0 } });
	const margin = { left: 0, right: 0, top: 0, bottom: 0, header: 0, footer: 0 };
	return {
		properties: { page: { size: createPageSize(size), margin } },
		children: [new Paragraph({ children: [image] })],
	};
}
