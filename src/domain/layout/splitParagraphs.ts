import { getMedian } from "@/lib/math";
import { mapAdjacent, splitBetween } from "@/lib/sequences";
import { getCenterX, getHeight, getPitch, getWidth, mergeBounds } from "./bounds";
import type { HorizontalRange } from "./LayoutElement";
import type { Line } from "./Line";
import { isAllCapitals, isListMarker, startsWithLowercase } from "./textPatterns";

const MAX_LINE_PITCH_LINES = 2.3;
const MIN_LINE_PITCH_LINES = 0.7;
/** Applies when no line starts in lowercase, so that nothing shows the pitch of wrapped lines. */
const DEFAULT_LINE_PITCH_LINES = 1.5;
const MIN_PARAGRAPH_PITCH_RATIO = 1.22;
const MIN_FONT_CHANGE_RATIO = 1.15;
const MIN_TAB_GAP_EM = 2.5;
const MIN_INDENT_EM = 0.7;
const MIN_WRAPPED_LINE_WIDTH_EM = 10;
/** A line ends its paragraph when the next word would have fitted with this much to spare. */
const SENTENCE_END_TOLERANCE_EM = 0.6;
const MID_SENTENCE_TOLERANCE_EM = 2;
const SENTENCE_END = /[.!?:;。！？][”"’)]?$/;
const FIELD_LABEL = /^\p{Lu}[^:.,]{0,40}:/u;

/** Returns the pitch of wrapped lines as a multiple of their height. */
function measureLineSpacing(lines: readonly Line[]): number {
	const spacings = mapAdjacent(lines, (previous, next) =>
		startsWithLowercase(next.text) ? getPitch(previous, next) / getHeight(previous) : 0,
	);
	return (
		getMedian(spacings.filter((spacing) => spacing >= MIN_LINE_PITCH_LINES && spacing <= MAX_LINE_PITCH_LINES)) ||
		DEFAULT_LINE_PITCH_LINES
	);
}

/** Both estimates of the font size must agree, since either one is noisy on a short line. */
function hasFontChange(previous: Line, next: Line): boolean {
	const [smaller, larger] = getHeight(previous) < getHeight(next) ? [previous, next] : [next, previous];
	return (
		getHeight(larger) > MIN_FONT_CHANGE_RATIO * getHeight(smaller) &&
		larger.emWidth > MIN_FONT_CHANGE_RATIO * smaller.emWidth
	);
}

function hasTabGap({ segments, emWidth }: Line): boolean {
	return mapAdjacent(segments, (previous, next) => next.left - previous.right).some(
		(gap) => gap > MIN_TAB_GAP_EM * emWidth,
	);
}

/** Returns the unused width of previous. A line that is centred or right-aligned with next has room on both sides. */
function measureUnusedWidth(previous: Line, next: Line, range: HorizontalRange): number {
	const tolerance = MIN_INDENT_EM * previous.emWidth;
	const isCentered = Math.abs(getCenterX(previous) - getCenterX(next)) < tolerance;
	const isRightAligned =
		range.right - previous.right < tolerance &&
		range.right - next.right < tolerance &&
		previous.left > getCenterX(range);
	return isCentered || isRightAligned ? getWidth(range) - getWidth(previous) : range.right - previous.right;
}

/** range is the width that the lines could fill. */
function startsParagraph(previous: Line, next: Line, range: HorizontalRange): boolean {
	if (hasTabGap(previous) || hasTabGap(next)) return true;
	const endsSentence = SENTENCE_END.test(previous.text.slice(-2));
	const isListItem = isListMarker(previous.words[0].text);
	const indentEm = (next.left - previous.left) / next.emWidth;
	if (isListMarker(next.words[0].text) && (endsSentence || isListItem || indentEm < -MIN_INDENT_EM)) return true;
	if (
		measureUnusedWidth(previous, next, range) >
		getWidth(next.words[0]) + (endsSentence ? SENTENCE_END_TOLERANCE_EM : MID_SENTENCE_TOLERANCE_EM) * previous.emWidth
	)
		return true;
	if (startsWithLowercase(next.text)) return false;
	if (isAllCapitals(previous.text) && !isAllCapitals(next.text)) return true;
	if (FIELD_LABEL.test(next.text) && FIELD_LABEL.test(previous.text)) return true;
	if (endsSentence && !isListItem && indentEm > MIN_INDENT_EM) return true;
	return getWidth(previous) < MIN_WRAPPED_LINE_WIDTH_EM * previous.emWidth;
}

/** Groups consecutive lines of one text column into paragraphs. */
export function splitParagraphs(lines: readonly Line[], column: HorizontalRange): Line[][] {
	const maxSpacing = MIN_PARAGRAPH_PITCH_RATIO * measureLineSpacing(lines);
	const blocks = splitBetween(
		lines,
		(previous, next) =>
			getPitch(previous, next) > maxSpacing * Math.max(getHeight(previous), getHeight(next)) ||
			hasFontChange(previous, next),
	);
	return blocks.flatMap((blockLines) => {
		// Wrapped text may be narrower than its column, as in a quotation or beside a picture.
		const isWrapped = blockLines.slice(1).some((line) => startsWithLowercase(line.text));
		const range = isWrapped ? mergeBounds(blockLines) : column;
		return splitBetween(blockLines, (previous, next) => startsParagraph(previous, next, range));
	});
}
