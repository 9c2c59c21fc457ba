import { CONFIDENCE, type Field, getCheckConfidence } from "@/domain/extraction/Extraction";
import { isValidTaxCode, normalizeTaxCode } from "@/domain/extraction/identifiers";
import {
	createField,
	findSpans,
	getFoldedText,
	getPrefix,
	listBoxes,
	type Row,
	type Span,
} from "@/domain/extraction/Row";
import { findParty, findPartyColumns, followsBothParties, isProviderNotice, type Party } from "./parties";

/** taxCode is null when the digits after the label are illegible. */
type LabelledCode = { taxCode: string | null; span: Span; party: Party | null };

const TAX_CODE_LABEL =
	/\b(?:ma ?s\S? ?thu\S?|so thue|ma so (?:doanh nghiep|dn)|m\.?s\.?t|msdn|[t7]ax ?(?:code|id|no|number)|vat (?:code|no|reg))(?![a-z])/g;
/** Digits may be spaced or printed in separate boxes. */
const DIGIT_RUN = /(?<![a-z\d])\d(?:[\s.|[\]-]{0,3}\d){9,}/;
const UNLABELLED_CODE = /(?<![\w.,-])\d{10}(?:-\d{3})?(?![\w,])|(?<!\d\s?)\d(?:\s\d){9}(?:\s?-(?:\s?\d){3})?(?!\s?\d)/g;
const OTHER_NUMBER_LABEL =
	/dien thoai|\b(s?dt|tel|fax|s?tk)\b|phone|hotline|khoan|account|ngan hang|bank|tra cuu:|khach hang|hop dong|qhns|cccd nguoi/;
/** A label with its gloss is shorter than this. */
const MIN_SENTENCE_LENGTH = 70;

/** A code inside a sentence probably belongs to a provider's notice whose first words are illegible. */
function isInSentence(span: Span): boolean {
	return span.start - getPrefix(span).lastIndexOf("\t") >= MIN_SENTENCE_LENGTH;
}

function readCodeAfter(label: Span): Pick<LabelledCode, "taxCode" | "span"> {
	const { row } = label;
	const remainder = row.foldedText.slice(label.end);
	const match = DIGIT_RUN.exec(remainder);
	if (!match || OTHER_NUMBER_LABEL.test(remainder.slice(0, match.index).replace(/^ khach hang/, ""))) {
		return { taxCode: null, span: { ...label, end: row.text.length } };
	}
	// An unspaced code is complete, so digits after a gap belong to something else.
	const digits = /^\d{10}(\d{2,}|\s?-\s?\d+| \d{3}$)?/.exec(match[0])?.[0] ?? match[0];
	const start = label.end + match.index;
	return { taxCode: normalizeTaxCode(digits.replace(/\D/g, "")), span: { row, start, end: start + digits.length } };
}

function listUnlabelledCodes(rows: readonly Row[]): LabelledCode[] {
	return findSpans(rows, UNLABELLED_CODE)
		.filter((span) => !OTHER_NUMBER_LABEL.test(getPrefix(span)) && !isProviderNotice(rows, span.row))
		.map((span) => ({ taxCode: normalizeTaxCode(getFoldedText(span)), span, party: findParty(rows, span.row) }))
		.filter(({ taxCode }) => taxCode !== null && isValidTaxCode(taxCode));
}

function listLabelledCodes(rows: readonly Row[], unlabelledCodes: readonly LabelledCode[]): LabelledCode[] {
	const labels = findSpans(rows, TAX_CODE_LABEL).filter((label) => !isProviderNotice(rows, label.row));
	const isGloss = (label: Span, previous: Span | undefined): boolean =>
		previous?.row === label.row && !/\d{3}|\d \d|:/.test(label.row.foldedText.slice(previous.end, label.start));
	return labels
		.filter((label, index) => !isGloss(label, labels[index - 1]))
		.map((label) => {
			const code = readCodeAfter(label);
			// Digits in boxes or in a larger font can form a row of their own.
			const adjacentCode = unlabelledCodes.find(
				({ span }) => span.start === 0 && Math.abs(rows.indexOf(span.row) - rows.indexOf(label.row)) === 1,
			);
			return { ...(code.taxCode ? code : (adjacentCode ?? code)), party: findParty(rows, label.row) };
		});
}

/** If the first two codes are below headings side by side, their columns decide their parties. */
function assignColumnParties(rows: readonly Row[], codes: LabelledCode[]): LabelledCode[] {
	const pair = codes.slice(0, 2);
	const [parties, secondParties] = pair.map(({ span }) => findPartyColumns(rows, span.row));
	if (!parties || !secondParties) return codes;
	const getLeft = ({ span }: LabelledCode): number => listBoxes(span).at(0)?.x ?? span.start;
	pair.sort((first, second) => getLeft(first) - getLeft(second));
	return [...pair.map((code, index) => ({ ...code, party: parties[index] })), ...codes.slice(2)];
}

/** True if another code before the buyer's, such as that of a branch or an agent, could equally be the seller's. */
function hasConflictingCode(codes: readonly LabelledCode[], seller: LabelledCode): boolean {
	const buyerIndex = codes.findIndex((code) => code.party === "buyer");
	return codes.some(
		({ taxCode, party }, index) =>
			index < buyerIndex && party === seller.party && taxCode && taxCode !== seller.taxCode,
	);
}

function convertToField({ taxCode, span }: LabelledCode): Field {
	if (taxCode === null) return createField("", CONFIDENCE.missing, span);
	return createField(taxCode, getCheckConfidence(isValidTaxCode(taxCode)), span);
}

/** Returns the seller's and the buyer's tax code. Unless headings say otherwise, the seller's is printed first. */
export function findTaxCodes(rows: readonly Row[]): Record<Party, Field | null> {
	const unlabelledCodes = listUnlabelledCodes(rows);
	const codes = assignColumnParties(rows, listLabelledCodes(rows, unlabelledCodes));
	const seller =
		codes.find((code) => code.party === "seller") ??
		codes.find((code) => code.party === null && !isInSentence(code.span)) ??
		codes.find((code) => code.party === null);
	const otherCodes = codes.filter((code) => code !== seller && code.taxCode !== seller?.taxCode);
	const buyer = otherCodes.find((code) => code.party === "buyer") ?? otherCodes.at(0);
	// A private buyer's tax code is left blank.
	const buyerField = buyer && /\d\W?\d\W?\d/.test(getFoldedText(buyer.span)) ? convertToField(buyer) : null;

	const guess = unlabelledCodes.find(
		(code) => code.party !== "buyer" && code.taxCode !== buyer?.taxCode && !isInSentence(code.span),
	);
	if (!seller?.taxCode && guess?.taxCode && codes.length > 0) {
		return { seller: createField(guess.taxCode, CONFIDENCE.uncertain, guess.span), buyer: buyerField };
	}
	const isPartyUnknown = seller?.party === null && !buyer && followsBothParties(rows, seller.span.row);
	if (seller?.taxCode && (isPartyUnknown || hasConflictingCode(codes, seller))) {
		return { seller: createField(seller.taxCode, CONFIDENCE.uncertain, seller.span), buyer: buyerField };
	}
	return { seller: seller ? convertToField(seller) : null, buyer: buyerField };
}
