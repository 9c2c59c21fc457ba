import { createHtmlDocument, escapeHtml } from "@/lib/html";

/** A4 landscape, in points. */
export const LINE_PAGE_SIZE = { width: 842, height: 595 };
/** The middle of the baseline, from the top left of the page. */
export const LINE_ANCHOR = { x: LINE_PAGE_SIZE.width / 2, y: 200 };

const DRAWING_HEIGHT = 2 * LINE_ANCHOR.y;
const MAX_FONT_SIZE = 100;
/** An emoji is the widest character, as a fraction of the font size. */
const MAX_CHARACTER_WIDTH = 1.3;

/** A page for HtmlPrinter that has one line of text at LINE_ANCHOR. */
type PrintedLine = { html: string; fontSize: number };

export function createPrintedLine(text: string, color: string): PrintedLine {
	const fontSize = Math.min(MAX_FONT_SIZE, LINE_PAGE_SIZE.width / (MAX_CHARACTER_WIDTH * [...text].length));
	// Android and iOS print a CSS pixel at different sizes, so the drawing is scaled to the page's width.
	const bodyHtml = [
		`<svg width="100%" viewBox="0 0 ${LINE_PAGE_SIZE.width} ${DRAWING_HEIGHT}">`,
		`<text x="${LINE_ANCHOR.x}" y="${LINE_ANCHOR.y}" text-anchor="middle" font-size="${fontSize}"`,
		` fill="${escapeHtml(color)}">${escapeHtml(text)}</text></svg>`,
	].join("");
	return { html: createHtmlDocument(bodyHtml, "svg { display: block; font-family: sans-serif }"), fontSize };
}
