import { getBoundingRect, type Rect, type Size } from "@/domain/geometry";
import type { OcrLine } from "@/domain/ocr";
import { getArea, getOverlapArea, inflateRect } from "@/domain/rects";

/** Text on or beside a smaller picture, such as a logo or a stamp, belongs to the document. */
const MIN_AREA_SQUARE_POINTS = 140 ** 2;
/** A picture up to this size may be a card, or a stamp with its signature. Unlike a chart, it has mostly long lines. */
const MAX_CARD_AREA_SQUARE_POINTS = 220 ** 2;
/** A larger picture is the page's background. */
const MAX_PAGE_SHARE = 0.6;
const MAX_AXIS_DISTANCE_POINTS = 10;
const MAX_AXIS_LABEL_LENGTH = 12;
const MAX_LABEL_LENGTH = 60;

/** Returns the lines that mean something only in their position on the picture in box, such as a chart's scale. */
export function findPictureLabels(box: Rect, lines: readonly OcrLine[], pageSize: Size): OcrLine[] {
	const area = getArea(box);
	if (area < MIN_AREA_SQUARE_POINTS || area > MAX_PAGE_SHARE * pageSize.width * pageSize.height) return [];
	const findLinesIn = (rect: Rect): OcrLine[] => lines.filter((line) => getOverlapArea(line.box, rect) > 0);
	const axisLabels = findLinesIn(inflateRect(box, MAX_AXIS_DISTANCE_POINTS)).filter(
		({ text }) => text.length <= MAX_AXIS_LABEL_LENGTH,
	);
	const labels = findLinesIn(getBoundingRect([box, ...axisLabels.map((line) => line.box)]));
	if (area <= MAX_CARD_AREA_SQUARE_POINTS && axisLabels.length <= labels.length / 2) return [];
	return labels.every(({ text }) => text.length <= MAX_LABEL_LENGTH) ? labels : [];
}
