import { findSpans, getFoldedText, getPrefix, type Row, type Span } from "@/domain/extraction/Row";
import { parseNumber } from "@/domain/text/parseNumber";
import { sumNumbers } from "@/lib/math";
import { type FigureRole, findRole } from "./figureRoles";

/** A number that could be an amount of money. */
export type Figure = {
	magnitude: number;
	isNegative: boolean;
	role: FigureRole;
	isLastInRow: boolean;
	rowIndex: number;
	span: Span;
};

const GROUPED_NUMBER = String.raw`[1-9]\d{0,2}(?:(?: ?[.,] ?\d{3})+|(?: \d{3})+)`;
const NUMBER = String.raw`(?:${GROUPED_NUMBER}|[1-9]\d{0,8}|0)(?:[.,]\d{1,2})?`;
/** Excludes parts of dates, times, codes, percentages and measurements. */
const FIGURE = new RegExp(
	String.raw`\(${GROUPED_NUMBER}\)|(?:(?<![a-z\d/]|\d[.,:-])|(?<=\b[uv]nd))-?${NUMBER}(?![.,:/-]?\d| ?%|(?!d\b|dong|vnd|usd)[a-z])`,
	"g",
);

/** OCR confuses "." with ",", so a number that is invalid as printed is read by the length of its groups. */
function parseFigure(text: string): number {
	const compactText = text.replaceAll(" ", "");
	return parseNumber(compactText) ?? parseNumber(compactText.replace(/[.,](?=\d{3})/g, "")) ?? 0;
}

/** Up to three digits before more text are a count, or letters that OCR misread. */
function isPartOfLabel({ row, start, end }: Span): boolean {
	return end - start <= 3 && /^[^\t]*(?!vnd|usd|dong)\b[a-z]{2}/.test(row.foldedText.slice(end));
}

/** Returns the texts that could label spansByRow[rowIndex][index], the most likely first. */
function listLabels(rows: readonly Row[], spansByRow: readonly Span[][], rowIndex: number, index: number): string[] {
	const spans = spansByRow[rowIndex];
	const prefix = getPrefix(spans[index]);
	if (/[a-z]{4}|[a-z].*:|\b(?!vnd|usd)[a-z]{3}/.test(prefix)) return [prefix];
	const [textAbove, textBelow] = [rowIndex - 1, rowIndex + 1].map((otherIndex) =>
		spansByRow[otherIndex]?.length === 0 ? rows[otherIndex].foldedText : "",
	);
	// A figure alone on its row belongs to a label that wraps or sits slightly higher or lower.
	if (spans.length === 1) return [textAbove, textBelow].filter((text) => !/bang chu|don gia|invoice|\d{4}/.test(text));
	const headings = textAbove.split("\t");
	return headings.length === spans.length && /tong|total/.test(textAbove) ? [headings[index]] : [];
}

/** Returns every figure with the role that its label gives it, from top to bottom. */
export function listFigures(rows: readonly Row[]): Figure[] {
	const spansByRow = rows.map((row) => findSpans([row], FIGURE).filter((span) => !isPartOfLabel(span)));
	return spansByRow.flatMap((spans, rowIndex) =>
		spans.map((span, index) => {
			const value = parseFigure(getFoldedText(span));
			const roles = listLabels(rows, spansByRow, rowIndex, index).map(findRole);
			return {
				magnitude: Math.abs(value),
				isNegative: value < 0,
				role: roles.find((role) => role !== "none") ?? "none",
				isLastInRow: index === spans.length - 1,
				rowIndex,
				span,
			};
		}),
	);
}

export function filterByRole(figures: readonly Figure[], ...roles: FigureRole[]): Figure[] {
	return figures.filter((figure) => roles.includes(figure.role));
}

/** Unlike a quantity or a code, a price in đồng has a thousands separator. */
export function isPrice({ span }: Figure): boolean {
	return /\d[., ]\d{3}/.test(getFoldedText(span));
}

export function sumMagnitudes(figures: readonly Figure[]): number {
	return sumNumbers(figures.map((figure) => figure.magnitude));
}
