import type { Page } from "@/domain/document";
import { findPhone } from "@/domain/extraction/cards/findPhone";
import { parseBusinessCard } from "@/domain/extraction/cards/parseBusinessCard";
import { readMachineReadableZone } from "@/domain/extraction/cards/readMachineReadableZone";
import { CONFIDENCE, type Field } from "@/domain/extraction/Extraction";
import { isPersonalNumber, isValidTaxCode, normalizeTaxCode } from "@/domain/extraction/identifiers";
import {
	createField,
	findSpans,
	getFoldedText,
	getPrefix,
	type Row,
	readRows,
	type Span,
} from "@/domain/extraction/Row";
import { getBoundingRect } from "@/domain/geometry";
import { containsPoint, getRectCenter } from "@/domain/rects";
import { padWordRect } from "./coveredWords";
import type { RedactionCandidate } from "./RedactionCandidate";

const IDENTIFIER = /(?<![\d+])(?:\d{10} ?- ?\d{3}|\d{9,13}|\d(?: ?\d){8,12})(?!\d)/g;
const TAX_LABEL = /\b(mst|msdn|ma so (thue|doanh nghiep)|tax)\b\D*$/;
const ID_LABEL = /\b(cmnd|cmt|cccd|can cuoc|chung minh|dinh danh|id)\b\D*$/;
const MACHINE_READABLE_LINE = /^(?=.*<)[a-z\d<]{24,}$/;

type SourcePage = Pick<Page, "index" | "ocrBlocks">;
type Finding = { kind: RedactionCandidate["kind"]; field: Field };

/** findField returns only the first value in a row, so it is repeated on the row without that value's words. */
function findAllFields(row: Row, findField: (rows: Row[]) => Field): Field[] {
	const field = findField([row]);
	const foundWords = row.words.filter(({ box }) => field.region && containsPoint(field.region.box, getRectCenter(box)));
	if (foundWords.length === 0) return [];
	const [{ start }, { end }] = [foundWords[0], foundWords[foundWords.length - 1]];
	const foldedText = row.foldedText.slice(0, start).padEnd(end) + row.foldedText.slice(end);
	const words = row.words.filter((word) => !foundWords.includes(word));
	return [field, ...findAllFields({ ...row, foldedText, words }, findField)];
}

/** A label decides, because OCR may have misread a digit. A number without one must be well formed. */
function classifyIdentifier(span: Span): Finding["kind"] | null {
	if (TAX_LABEL.test(getPrefix(span))) return "taxCode";
	const digits = normalizeTaxCode(getFoldedText(span));
	if (ID_LABEL.test(getPrefix(span)) || (digits && isPersonalNumber(digits))) return "idNumber";
	return digits && isValidTaxCode(digits) ? "taxCode" : null;
}

function findInRow(row: Row): Finding[] {
	const phones = findAllFields(row, findPhone);
	const emails = row.text.includes("@") ? findAllFields(row, (rows) => parseBusinessCard(rows).email) : [];
	const identifiers = findSpans([row], IDENTIFIER).flatMap((span) => {
		const kind = classifyIdentifier(span);
		const field = createField(getFoldedText(span).replaceAll(" ", ""), CONFIDENCE.likely, span);
		return kind && !phones.some((phone) => phone.value === field.value) ? [{ kind, field }] : [];
	});
	return [
		...phones.map((field): Finding => ({ kind: "phone", field })),
		...emails.map((field): Finding => ({ kind: "email", field })),
		...identifiers,
	];
}

/** Returns the phone numbers, e-mail addresses, ID numbers and tax codes on page. */
export function findPersonalData(page: SourcePage): RedactionCandidate[] {
	return readRows([page])
		.flatMap(findInRow)
		.flatMap(({ kind, field: { value, region } }) =>
			region ? [{ kind, text: value, pageIndex: page.index, rects: [padWordRect(region.box)] }] : [],
		);
}

/** Returns at most one zone. Its text ends with the date of birth as a card prints it, because the zone reverses it. */
export function findMachineReadableZones(page: SourcePage): RedactionCandidate[] {
	if (!page.ocrBlocks.some((block) => block.lines.some((line) => line.text.includes("<")))) return [];
	const rows = readRows([page]).filter((row) => MACHINE_READABLE_LINE.test(row.foldedText.replace(/\s/g, "")));
	if (rows.length === 0) return [];
	const text = [...rows.map((row) => row.foldedText), readMachineReadableZone(rows).dateOfBirth?.value].join("\n");
	const rects = rows.map((row) => padWordRect(getBoundingRect(row.words.map((word) => word.box))));
	return [{ kind: "machineReadableZone", text, pageIndex: page.index, rects }];
}
