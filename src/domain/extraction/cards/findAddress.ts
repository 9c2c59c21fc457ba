import { CONFIDENCE, type Field, MISSING_FIELD } from "@/domain/extraction/Extraction";
import { createField, findSpans, getText, listRowsAfter, type Row, type Span } from "@/domain/extraction/Row";
import { isAllCapitals } from "@/domain/layout/textPatterns";
import { foldText } from "@/domain/text/foldText";

const ADDRESS_LABEL = /(?:(?:thuong|cu) tru(?:[^:]{0,26}:|.{0,16}resid[a-z]*)?|of resid[a-z]*)[\s:;.]*/g;
/** The expiry date is printed under the photo, at the height of the address. */
const EXPIRY_NOTE = /^.*(gia tri den|of ?exp[a-z]*|thoi han|\d{2}\/\d{2}\/\d{4})\W*/;
const NEXT_SECTION =
	/khai sinh|of birth|(que|nguyen) quan|dac diem|dan toc|ton giao|ngay,? thang|of issue|cong an|cong hoa xa/;
/** A further line belongs to the address only if it has a comma or follows one. */
const USUAL_ADDRESS_LINE_COUNT = 2;
const MAX_WRAPPED_ROW_COUNT = 3;
/** A complete address names at least a street or hamlet, a ward and a province. */
const MIN_ADDRESS_PART_COUNT = 3;

/** Returns the place of residence, which starts after its label and wraps. */
export function findAddress(rows: readonly Row[]): Field {
	const label = findSpans(rows, ADDRESS_LABEL).at(-1);
	if (!label) return MISSING_FIELD;
	const lines: Span[] = [{ row: label.row, start: label.end, end: label.row.text.length }];
	for (const row of listRowsAfter(rows, label.row, MAX_WRAPPED_ROW_COUNT)) {
		const isHeading = isAllCapitals(row.text) && !row.text.includes(",");
		if (isHeading || NEXT_SECTION.test(row.foldedText)) break;
		lines.push({ row, start: EXPIRY_NOTE.exec(row.foldedText)?.[0].length ?? 0, end: row.text.length });
	}
	const legibleLines = lines.filter((span) => /[\p{L}\d]{2}/u.test(getText(span)));
	const spans = legibleLines.filter(
		(span, index) =>
			index < USUAL_ADDRESS_LINE_COUNT || getText(span).includes(",") || getText(legibleLines[index - 1]).endsWith(","),
	);
	if (spans.length === 0) return createField("", CONFIDENCE.missing, label);
	const address = spans.map((span) => getText(span).replace(/[ ,.]+$/, "")).join(", ");
	const isWellFormed =
		spans.length <= USUAL_ADDRESS_LINE_COUNT &&
		address.split(",").length >= MIN_ADDRESS_PART_COUNT &&
		/^[\p{L}\d ,./'()-]+$/u.test(address) &&
		foldText(address) !== address.toLowerCase();
	return createField(address, isWellFormed ? CONFIDENCE.likely : CONFIDENCE.uncertain, ...spans);
}
