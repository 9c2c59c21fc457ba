import type { Size } from "@/domain/geometry";
import type { TextStamp } from "./TextStamp";

export type PageNumberOptions = {
	edge: "top" | "bottom";
	alignment: TextStamp["textAnchor"];
	/** "{page}" becomes the page's number and "{total}" the last page's number. */
	template: string;
	/** Earlier pages, such as a cover, get no number. */
	firstPageIndex: number;
	/** The number of the page at firstPageIndex. */
	firstNumber: number;
};

// Shares of the page's shorter side. On A4 they give 11-point text and a 10 mm margin.
const FONT_SIZE_SHARE = 0.0185;
const MARGIN_SHARE = 0.048;
const MIN_FONT_SIZE_POINTS = 6;

/** Returns one stamp, or none for a page before options.firstPageIndex. */
export function layOutPageNumber(
	{ edge, alignment, template, firstPageIndex, firstNumber }: PageNumberOptions,
	{ width, height }: Size,
	pageIndex: number,
	pageCount: number,
): TextStamp[] {
	if (pageIndex < firstPageIndex) return [];
	const numberOffset = firstNumber - firstPageIndex;
	const text = template
		.replaceAll("{page}", String(pageIndex + numberOffset))
		.replaceAll("{total}", String(pageCount - 1 + numberOffset));
	const fontSize = Math.max(FONT_SIZE_SHARE * Math.min(width, height), MIN_FONT_SIZE_POINTS);
	const margin = MARGIN_SHARE * Math.min(width, height);
	const x = { start: margin, middle: width / 2, end: width - margin }[alignment];
	const y = edge === "top" ? margin + fontSize : height - margin;
	return [{ text, x, y, textAnchor: alignment, fontSize, angleDegrees: 0, color: "#000000", opacity: 1 }];
}
