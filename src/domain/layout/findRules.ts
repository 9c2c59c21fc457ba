import type { Rect } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { inflateRect } from "@/domain/rects";
import { clampNumber } from "@/lib/math";

/** A difference of the green channel, from 0 to 255. */
const MIN_EDGE_CONTRAST = 32;
/** An edge is measured across this distance, because anti-aliasing and a camera blur it. */
const EDGE_WIDTH_PIXELS = 2;
const MIN_RUN_PIXELS = 10;
/** A crossing rule interrupts an edge, and a skewed edge steps from one scan line to the next. */
const MAX_GAP_PIXELS = 5;
const MAX_STEP_PIXELS = 2;
const MIN_RULE_PIXELS = 14;
const MAX_THICKNESS_PIXELS = 16;
/** A map or photo has thousands of short edges, and connecting them takes quadratic time. */
const MAX_EDGE_COUNT = 300;

/** Scan lines are the image's rows or its columns. The strides are in pixels. */
type ScanDirection = { lineCount: number; lineStride: number; pixelCount: number; pixelStride: number };

/** textMask is 1 for each pixel in the box of a word. */
type MaskedImage = { pixels: Uint8Array; textMask: Uint8Array };

/** start and end are along the scan lines. */
type Edge = { start: number; end: number; firstLine: number; lastLine: number };

function createTextMask({ width, height }: RgbaImage, wordRects: readonly Rect[]): Uint8Array {
	const textMask = new Uint8Array(width * height);
	for (const { x, y, w, h } of wordRects.map((rect) => inflateRect(rect, 1))) {
		const [left, right] = [x, x + w + 1].map((edge) => clampNumber(Math.floor(edge), 0, width));
		for (let row = Math.max(Math.floor(y), 0); row < Math.min(y + h, height); row++) {
			textMask.fill(1, row * width + left, row * width + right);
		}
	}
	return textMask;
}

/** Returns the unbroken edges on one scan line, except those of letters. */
function findRuns(
	{ pixels, textMask }: MaskedImage,
	line: number,
	{ lineStride, pixelCount, pixelStride }: ScanDirection,
): Edge[] {
	const runs: Edge[] = [];
	const isInText = (position: number): boolean => textMask[(line + 1) * lineStride + position * pixelStride] === 1;
	let start = 0;
	let runSign = 0;
	for (let position = 0; position <= pixelCount; position++) {
		const offset = 4 * (line * lineStride + position * pixelStride) + 1;
		const contrast = position < pixelCount ? pixels[offset + 4 * EDGE_WIDTH_PIXELS * lineStride] - pixels[offset] : 0;
		const sign = Math.abs(contrast) >= MIN_EDGE_CONTRAST ? Math.sign(contrast) : 0;
		if (sign === runSign) continue;
		const isLongRun = runSign !== 0 && position - start >= MIN_RUN_PIXELS;
		if (isLongRun && !(isInText(start) && isInText(position - 1)))
			runs.push({ start, end: position, firstLine: line, lastLine: line });
		start = position;
		runSign = sign;
	}
	return runs;
}

function findEdges(image: MaskedImage, direction: ScanDirection): Edge[] {
	const closedEdges: Edge[] = [];
	const openEdges = new Set<Edge>();
	for (let line = 0; line < direction.lineCount - EDGE_WIDTH_PIXELS; line++) {
		for (const run of findRuns(image, line, direction)) {
			for (const edge of openEdges) {
				if (line - edge.lastLine > MAX_STEP_PIXELS) {
					openEdges.delete(edge);
					closedEdges.push(edge);
				} else if (run.start <= edge.end + MAX_GAP_PIXELS && edge.start <= run.end + MAX_GAP_PIXELS) {
					openEdges.delete(edge);
					run.start = Math.min(run.start, edge.start);
					run.end = Math.max(run.end, edge.end);
					run.firstLine = Math.min(run.firstLine, edge.firstLine);
				}
			}
			openEdges.add(run);
		}
	}
	const edges = [...closedEdges, ...openEdges].filter(
		({ start, end, firstLine, lastLine }) =>
			end - start >= MIN_RULE_PIXELS && lastLine - firstLine <= MAX_THICKNESS_PIXELS,
	);
	return edges.sort((first, second) => second.end - second.start - (first.end - first.start)).slice(0, MAX_EDGE_COUNT);
}

/** Returns the bounds, in pixels, of the horizontal and vertical rules and edges of shading in a page of about 120 dpi. */
export function findRules(image: RgbaImage, wordRects: readonly Rect[]): Rect[] {
	const { width, height, pixels } = image;
	const maskedImage = { pixels, textMask: createTextMask(image, wordRects) };
	const convertToRect = ({ start, end, firstLine, lastLine }: Edge): Rect => ({
		x: start,
		y: firstLine + 1,
		w: end - start,
		h: lastLine - firstLine + 1,
	});
	const rowEdges = findEdges(maskedImage, { lineCount: height, lineStride: width, pixelCount: width, pixelStride: 1 });
	const columnEdges = findEdges(maskedImage, {
		lineCount: width,
		lineStride: 1,
		pixelCount: height,
		pixelStride: width,
	});
	return [
		...rowEdges.map(convertToRect),
		...columnEdges.map(convertToRect).map(({ x, y, w, h }) => ({ x: y, y: x, w: h, h: w })),
	];
}
