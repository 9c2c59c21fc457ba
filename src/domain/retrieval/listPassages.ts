import type { PageText } from "@/domain/search/pageText";
import type { TextRange } from "@/domain/search/textRanges";

/** start and end are offsets in the page's PageText. */
export type PagePassage = TextRange & { text: string };

/** Returns each paragraph, with the headings that precede it, and each table row. A heading alone answers nothing. */
export function listPassages({ text, elements }: PageText): PagePassage[] {
	const ranges: TextRange[] = [];
	let followsHeading = false;
	for (const { element, start, end } of elements) {
		if (element.kind === "table") {
			for (const row of text.slice(start, end).matchAll(/\S.*/g)) {
				ranges.push({ start: start + row.index, end: start + row.index + row[0].length });
			}
		} else if (followsHeading) ranges[ranges.length - 1].end = end;
		else ranges.push({ start, end });
		followsHeading = element.kind === "paragraph" && element.isHeading;
	}
	return ranges.map((range) => ({
		...range,
		text: text.slice(range.start, range.end).trim().replace(/\n+/g, "\n").replace(/\t+/g, " · "),
	}));
}
