import { CONFIDENCE, type Field, MISSING_FIELD } from "@/domain/extraction/Extraction";
import { createField, findSpans, getText, listRowsAfter, type Row, type Span } from "@/domain/extraction/Row";
import { isVietnameseSpelling } from "@/domain/extraction/vietnameseSpelling";
import { isAllCapitals } from "@/domain/layout/textPatterns";
import { findProvince } from "./provinces";

/** The issuer's title on the back of older cards has "cư trú và". */
const ADDRESS_LABEL =
	/(?:(?:(?:thuong|cu) ?tru(?! va\b)|noi (?:dkhk|thuong)(?= ?[^:]{0,26}:))(?:[^:]{0,26}:|.{0,16}resid[a-z]*)?|resid[a-z]*:|of resid[a-z]*)[\s:;.]*/g;
const EXPIRY_NOTE = /^.*(gia tri den|date ?of ?[a-z]*|expiry|thoi han|\d{2}\/\d{2}\/\d{4})\W*/;
const NEXT_SECTION =
	/khai sinh|of birth|(que|nguyen) quan|dac diem|dan toc|ton giao|ngay,? thang|of issue|^bo cong an|cong hoa xa/;
/** A further line belongs to the address only if it has a comma or follows one. */
const USUAL_ADDRESS_LINE_COUNT = 2;
const MAX_WRAPPED_ROW_COUNT = 3;
/** A complete address names at least a street or hamlet, a ward and a province. */
const MIN_ADDRESS_PART_COUNT = 3;

/** Returns row without the expiry date, which is printed under the photo, to the left of label. */
function removeExpiryNote(row: Row, label: Span): Span {
	const segmentStart = label.row.text.lastIndexOf("\t", label.start) + 1;
	const labelLeft = label.row.words.find((word) => word.start === segmentStart)?.box.x ?? 0;
	const noteEnd = row.words.findLast(({ box }) => box.x + box.w / 2 < labelLeft - box.h)?.end ?? 0;
	const isSeparateColumn = noteEnd === row.text.length || row.text[noteEnd] === "\t";
	const start = EXPIRY_NOTE.exec(row.foldedText)?.[0].length ?? (isSeparateColumn ? noteEnd : 0);
	return { row, start, end: row.text.length };
}

/** The card's pattern is recognized as one or two characters, apart from the text. */
function trimFragments({ row, start, end }: Span): Span {
	const text = row.text.slice(start, end);
	const [leadingLength, trailingLength] = [/^\s*\D{1,2}\t/, /\t\D{1,2}$/].map(
		(pattern) => pattern.exec(text)?.[0].length ?? 0,
	);
	return { row, start: start + leadingLength, end: end - trailingLength };
}

function isWellFormedAddress(address: string): boolean {
	const province = findProvince(address);
	return (
		province !== undefined &&
		address.split(",").length >= MIN_ADDRESS_PART_COUNT &&
		/^[\p{L}\d ,./()-]+$/u.test(address) &&
		isVietnameseSpelling(address.slice(0, -province.length))
	);
}

/** Returns the place of residence, which starts after its label and wraps. */
export function findAddress(rows: readonly Row[]): Field {
	const label = findSpans(rows, ADDRESS_LABEL).at(-1);
	if (!label) return MISSING_FIELD;
	const lines: Span[] = [{ row: label.row, start: label.end, end: label.row.text.length }];
	for (const row of listRowsAfter(rows, label.row, MAX_WRAPPED_ROW_COUNT)) {
		const isHeading = isAllCapitals(row.text) && !row.text.includes(",");
		if (isHeading || NEXT_SECTION.test(row.foldedText)) break;
		lines.push(removeExpiryNote(row, label));
	}
	const legibleLines = lines.map(trimFragments).filter((span) => /[\p{L}\d]{2}/u.test(getText(span)));
	const spans = legibleLines.filter(
		(span, index) =>
			index < USUAL_ADDRESS_LINE_COUNT || getText(span).includes(",") || getText(legibleLines[index - 1]).endsWith(","),
	);
	if (spans.length === 0) return createField("", CONFIDENCE.missing, label);
	const address = spans.map((span) => getText(span).replace(/^[ ,.]+|[ ,.]+$/g, "")).join(", ");
	const isWellFormed = spans.length <= USUAL_ADDRESS_LINE_COUNT && isWellFormedAddress(address);
	return createField(address, isWellFormed ? CONFIDENCE.likely : CONFIDENCE.uncertain, ...spans);
}
