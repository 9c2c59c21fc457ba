import type { OcrBlock } from "@/domain/ocr";
import { analyzeLayout } from "./analyzeLayout";
import type { LayoutElement, LayoutOptions } from "./LayoutElement";

function getElementLines(element: LayoutElement): string[] {
	return element.kind === "table"
		? element.rows.map((cells) => cells.join("\t"))
		: element.lines.map((line) => line.text);
}

/** Returns a page's text with its line breaks, a blank line between elements and tabs between table cells. */
export function getReadingOrderText(blocks: readonly OcrBlock[], options: LayoutOptions = {}): string {
	return analyzeLayout(blocks, options)
		.map((element) => getElementLines(element).join("\n"))
		.join("\n\n");
}
