import { PDFArray, type PDFDict, type PDFStream } from "@cantoo/pdf-lib";
import type { PdfBox } from "@/domain/pageCoordinates";
import { createIndexes } from "@/lib/math";
import { formatOperands } from "@/pdf/content/drawOnPage";
import { getDictionary, getElements, getName, getNumber, getNumbers, resolveNumbers } from "@/pdf/objects/entries";

/** points has alternating x and y coordinates. */
type Stroke = { points: number[]; width: number };

const QUAD_VALUE_COUNT = 8;
/** The centre and the width of the stroke, as shares of the text height from its top. */
const TEXT_MARKUP_STROKES: Record<string, { center: number; width: number } | undefined> = {
	Highlight: { center: 0.5, width: 1 },
	StrikeOut: { center: 0.55, width: 0.07 },
	Underline: { center: 0.93, width: 0.07 },
};
const COLOR_OPERATORS_BY_COMPONENT_COUNT: Record<number, string | undefined> = { 1: "G", 3: "RG", 4: "K" };

function getStrokes(annotation: PDFDict): Stroke[] {
	const { context } = annotation;
	const style = TEXT_MARKUP_STROKES[getName(annotation, "Subtype") ?? ""];
	if (!style) {
		const width = getNumber(getDictionary(annotation, "BS"), "W") ?? getNumbers(annotation, "Border")[2] ?? 1;
		return getElements(annotation, "InkList")
			.map((path) => context.lookup(path))
			.filter((path) => path instanceof PDFArray)
			.map((path) => ({ points: resolveNumbers(context, path.asArray()), width }));
	}
	const quadPoints = getNumbers(annotation, "QuadPoints");
	return createIndexes(Math.floor(quadPoints.length / QUAD_VALUE_COUNT)).map((quadIndex) => {
		const offset = quadIndex * QUAD_VALUE_COUNT;
		const topEdge = quadPoints.slice(offset, offset + 4);
		const bottomEdge = quadPoints.slice(offset + 4, offset + QUAD_VALUE_COUNT);
		return {
			points: topEdge.map((value, index) => value + (bottomEdge[index] - value) * style.center),
			width: Math.hypot(topEdge[0] - bottomEdge[0], topEdge[1] - bottomEdge[1]) * style.width,
		};
	});
}

function createStrokeOperators({ points, width }: Stroke): string {
	const segments = createIndexes(Math.floor(points.length / 2)).map(
		(index) => `${formatOperands(points.slice(2 * index, 2 * index + 2))} ${index === 0 ? "m" : "l"}`,
	);
	return `${formatOperands([width])} w ${segments.join(" ")} S`;
}

/** Draws a highlight, underline, strike-out or ink annotation that has no appearance. Returns undefined for any other. */
export function createMarkupAppearance(annotation: PDFDict, box: PdfBox): PDFStream | undefined {
	const strokes = getStrokes(annotation);
	const color = getNumbers(annotation, "C");
	const colorOperator = COLOR_OPERATORS_BY_COMPONENT_COUNT[color.length];
	if (strokes.length === 0 || !colorOperator) return undefined;
	const blendMode = getName(annotation, "Subtype") === "Highlight" ? "Multiply" : "Normal";
	const content = [`/State gs ${formatOperands(color)} ${colorOperator} 1 j`, ...strokes.map(createStrokeOperators)];
	return annotation.context.flateStream(content.join("\n"), {
		BBox: box,
		Resources: { ExtGState: { State: { CA: getNumber(annotation, "CA") ?? 1, BM: blendMode } } },
	});
}
