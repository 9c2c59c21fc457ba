import { CONFIDENCE, type Field, getCheckConfidence } from "@/domain/extraction/Extraction";
import { isValidTaxCode, normalizeTaxCode } from "@/domain/extraction/identifiers";
import { createField, findSpans, getFoldedText, getPrefix, type Row, type Span } from "@/domain/extraction/Row";

type Party = "seller" | "buyer";
/** taxCode is null when the digits after the label are illegible. */
type LabelledCode = { taxCode: string | null; span: Span; party: Party | null };

const TAX_CODE_LABEL =
	/\b(?:ma ?s\S? ?thu\S?|so thue|ma so (?:doanh nghiep|dn)|m\.?s\.?t|msdn|[t7]ax ?(?:code|id|no|number)|vat (?:code|no|reg))(?![a-z])/g;
/** Digits may be spaced or printed in separate boxes. */
const DIGIT_RUN = /(?<![a-z\d])\d(?:[\s.|[\]-]{0,3}\d){9,}/;
const UNLABELLED_CODE = /(?<![\w.,-])\d{10}(?:-\d{3})?(?![\w,])|(?<!\d\s?)\d(?:\s\d){9}(?:\s?-(?:\s?\d){3})?(?!\s?\d)/g;
const OTHER_NUMBER_LABEL =
	/dien thoai|\b(s?dt|tel|fax|s?tk)\b|phone|hotline|khoan|account|ngan hang|bank|tra cuu:|khach hang|hop dong|qhns|cccd nguoi/;
const PROVIDER_NOTICE =
	/(cung cap|giai phap|phan mem|khoi tao|truyen nhan).*(hoa don|hddt|invoice)|(phat hanh|cung cap|khoi tao|phat trien|xuat) (boi|tu)\b|(provided|powered) by|don dien tu.{25}/;
const SELLER_HEADING = /(don vi|nguoi|ben) ban\b|\bseller|\bsupplier/;
const BUYER_HEADING =
	/(?<!giao (cho )?)(don vi|nguoi|ben) mua\b|(^|\t|ten |tin |thue |mst )khach hang|\bbuyer|customer('?s)?( name|:)|(bill|sold) to/;
/** A party's tax code is at most this many rows below its heading. */
const MAX_SECTION_ROW_COUNT = 7;

/** The invoicing software's provider prints its own tax code in a notice that can wrap. */
export function isProviderNotice(rows: readonly Row[], row: Row): boolean {
	if (SELLER_HEADING.test(row.foldedText)) return false;
	const previousText = rows[rows.indexOf(row) - 1]?.foldedText ?? "";
	const isWrapped = PROVIDER_NOTICE.test(previousText) && /(cong ty|tap doan)\D*$/.test(previousText);
	return PROVIDER_NOTICE.test(row.foldedText) || (isWrapped && !/^\W*cong ty/.test(previousText));
}

/** Returns the party of the nearest heading. A row that names both is a pair of columns or the signatures. */
function findParty(rows: readonly Row[], row: Row): Party | null {
	const rowIndex = rows.indexOf(row);
	for (const { foldedText } of rows.slice(Math.max(0, rowIndex - MAX_SECTION_ROW_COUNT), rowIndex + 1).reverse()) {
		const isSeller = SELLER_HEADING.test(foldedText);
		const isBuyer = BUYER_HEADING.test(foldedText);
		if (isSeller && isBuyer) return null;
		if (isSeller || isBuyer) return isSeller ? "seller" : "buyer";
	}
	return null;
}

function readCodeAfter(label: Span): Pick<LabelledCode, "taxCode" | "span"> {
	const { row } = label;
	const remainder = row.foldedText.slice(label.end);
	const match = DIGIT_RUN.exec(remainder);
	if (!match || OTHER_NUMBER_LABEL.test(remainder.slice(0, match.index).replace(/^ khach hang/, ""))) {
		return { taxCode: null, span: { ...label, end: row.text.length } };
	}
	// An unspaced code is complete, so digits after a gap belong to something else.
	const digits = /^\d{10}(\d{2,}|\s?-\s?\d+|\s\d{3}$)?/.exec(match[0])?.[0] ?? match[0];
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

function convertToField({ taxCode, span }: LabelledCode): Field {
	if (taxCode === null) return createField("", CONFIDENCE.missing, span);
	return createField(taxCode, getCheckConfidence(isValidTaxCode(taxCode)), span);
}

/** Returns the seller's and the buyer's tax code. Unless headings say otherwise, the seller's is printed first. */
export function findTaxCodes(rows: readonly Row[]): Record<Party, Field | null> {
	const unlabelledCodes = listUnlabelledCodes(rows);
	const codes = listLabelledCodes(rows, unlabelledCodes);
	const seller = codes.find((code) => code.party !== "buyer");
	const otherCodes = codes.filter((code) => code !== seller && code.taxCode !== seller?.taxCode);
	const buyer = otherCodes.find((code) => code.party === "buyer") ?? otherCodes.at(0);
	const buyerField = buyer ? convertToField(buyer) : null;

	const guess = unlabelledCodes.find((code) => code.party !== "buyer" && code.taxCode !== buyer?.taxCode);
	if (!seller?.taxCode && guess?.taxCode && codes.length > 0) {
		return { seller: createField(guess.taxCode, CONFIDENCE.doubtful, guess.span), buyer: buyerField };
	}
	return { seller: seller ? convertToField(seller) : null, buyer: buyerField };
}
