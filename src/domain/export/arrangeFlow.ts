import { getBoundingRect, type Rect } from "@/domain/geometry";
import type { LayoutElement, LayoutParagraph } from "@/domain/layout/LayoutElement";
import { mapAdjacent, splitBetween } from "@/lib/sequences";

/** Taller columns are running text, which a flowing document sets in one column. */
const MAX_SIDE_BY_SIDE_HEIGHT_POINTS = 170;
/** The boxes of consecutive lines can overlap by this much. */
const OVERLAP_TOLERANCE_EM = 0.5;

/** Short blocks that stay beside each other, such as a letterhead or a row of signatures. */
type SideBySideBlocks = {
	kind: "sideBySide";
	box: Rect;
	blocks: { box: Rect; paragraphs: LayoutParagraph[] }[];
};

/** isInTextColumn is true if the element's position on the page is that of a text column, and so no indent. */
export type FlowElement = (LayoutElement & { isInTextColumn: boolean }) | SideBySideBlocks;

export function getBoundingBox(elements: readonly { box: Rect }[]): Rect {
	return getBoundingRect(elements.map((element) => element.box));
}

function startsAboveBottom(element: LayoutElement, { y, h }: Rect): boolean {
	return element.box.y + OVERLAP_TOLERANCE_EM * element.fontSize < y + h;
}

/** Splits elements into consecutive groups, each entirely below the previous one. */
function groupIntoBands(elements: readonly LayoutElement[]): LayoutElement[][] {
	const bands: LayoutElement[][] = [];
	for (const element of elements) {
		const bandIndex = bands.findIndex((band) => startsAboveBottom(element, getBoundingBox(band)));
		const overlappedBands = bandIndex < 0 ? [] : bands.splice(bandIndex);
		bands.push([...overlappedBands.flat(), element]);
	}
	return bands;
}

function convertToSideBySide(band: readonly LayoutElement[]): SideBySideBlocks | undefined {
	const box = getBoundingBox(band);
	if (box.h > MAX_SIDE_BY_SIDE_HEIGHT_POINTS || !band.every((element) => element.kind === "paragraph"))
		return undefined;
	const blocks = splitBetween(band, (previous, next) => startsAboveBottom(next, previous.box)).map((paragraphs) => ({
		box: getBoundingBox(paragraphs),
		paragraphs,
	}));
	const gaps = mapAdjacent(blocks, (left, right) => right.box.x - left.box.x - left.box.w);
	return gaps.length > 0 && gaps.every((gap) => gap > 0) ? { kind: "sideBySide", box, blocks } : undefined;
}

/** Arranges a page's elements, given in reading order and in points, for a document with one text column. */
export function arrangeFlow(elements: readonly LayoutElement[]): FlowElement[] {
	return groupIntoBands(elements).flatMap<FlowElement>(
		(band) => convertToSideBySide(band) ?? band.map((element) => ({ ...element, isInTextColumn: band.length > 1 })),
	);
}
