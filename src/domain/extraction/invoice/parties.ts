import { LEGAL_FORM } from "@/domain/extraction/organizationNames";
import { hasMatch, type Row } from "@/domain/extraction/Row";

export type Party = "seller" | "buyer";

const PROVIDER_NOTICE =
	/(cung cap|giai phap|phan mem|khoi tao|truyen nhan).*(hoa don|hddt|invoice)|(phat hanh|cung cap|khoi tao|phat trien) boi\b|tu (phan mem|he thong)|(provided|powered) by|don dien tu[^\t]{40}/;
const SELLER_HEADING = /(don vi|nguoi|ben) ban\b|\bseller|\bsupplier/;
const BUYER_HEADING =
	/(?<!giao (cho )?)(don vi|nguoi|ben) mua\b|(^|\t|ten |tin |thue |mst )khach hang|\bbuyer|customer('?s)?( name|:)|(bill|sold) to|kinh gui|nguoi nop tien|\bten kh\b/;
/** A party's details are at most this many rows below its heading. */
const MAX_SECTION_ROW_COUNT = 7;
const MAX_WRAPPED_NOTICE_ROW_COUNT = 2;

/** Returns the folded text of row and of up to rowCount rows above it, from top to bottom. */
function listTextsUpTo(rows: readonly Row[], row: Row, rowCount: number): string[] {
	const rowIndex = rows.indexOf(row);
	return rows.slice(Math.max(0, rowIndex - rowCount), rowIndex + 1).map(({ foldedText }) => foldedText);
}

/** The provider of the invoicing software prints its own name and tax code, in a notice that can wrap. */
export function isProviderNotice(rows: readonly Row[], row: Row): boolean {
	const texts = listTextsUpTo(rows, row, MAX_WRAPPED_NOTICE_ROW_COUNT);
	const startIndex = texts.findLastIndex((text) => PROVIDER_NOTICE.test(text));
	if (startIndex < 0) return false;
	const noticeTexts = texts.slice(startIndex);
	if (noticeTexts.some((text) => SELLER_HEADING.test(text))) return false;
	return noticeTexts.slice(1).every((text, index) => {
		const previousText = noticeTexts[index];
		const startsLetterhead = LEGAL_FORM.test(text) && !/(boi|cua|:)$/.test(previousText);
		return !startsLetterhead && !/\d{10}/.test(previousText);
	});
}

function namesSeller({ foldedText }: Row): boolean {
	return LEGAL_FORM.test(foldedText) || (SELLER_HEADING.test(foldedText) && /:\s*\w/.test(foldedText));
}

/** The row of signatures names both parties. */
function hasOnlyBuyerHeading({ foldedText }: Row): boolean {
	return BUYER_HEADING.test(foldedText) && !SELLER_HEADING.test(foldedText);
}

/**
 * "Tên đơn vị" can introduce either party. It introduces the buyer after the seller's address or tax code. After only
 * the seller's name, which may be a letterhead, it does so unless the buyer's heading follows.
 */
function startsSecondParty(rows: readonly Row[], text: string): boolean {
	if (!text.includes("ten don vi")) return false;
	const rowIndex = rows.findIndex((row) => row.foldedText === text);
	const rowsAbove = rows.slice(0, rowIndex);
	if (hasMatch(rowsAbove, /dia chi|^ma so thue/)) return true;
	return rowsAbove.some(namesSeller) && !rows.slice(rowIndex).some(hasOnlyBuyerHeading);
}

/** Returns the party of the nearest heading. A row that names both is a pair of columns or the signatures. */
export function findParty(rows: readonly Row[], row: Row): Party | null {
	for (const text of listTextsUpTo(rows, row, MAX_SECTION_ROW_COUNT).reverse()) {
		const isSeller = SELLER_HEADING.test(text);
		const isBuyer = BUYER_HEADING.test(text) || (!isSeller && startsSecondParty(rows, text));
		if (isSeller && isBuyer) return null;
		if (isSeller || isBuyer) return isSeller ? "seller" : "buyer";
	}
	return null;
}

/** Returns the parties from left to right, or null unless the nearest heading above row names both. */
export function findPartyColumns(rows: readonly Row[], row: Row): Party[] | null {
	const heading = listTextsUpTo(rows, row, MAX_SECTION_ROW_COUNT).findLast(
		(text) => SELLER_HEADING.test(text) || BUYER_HEADING.test(text),
	);
	if (!heading || !SELLER_HEADING.test(heading) || !BUYER_HEADING.test(heading)) return null;
	return heading.search(SELLER_HEADING) < heading.search(BUYER_HEADING) ? ["seller", "buyer"] : ["buyer", "seller"];
}

/** True if row could belong to either party, because both headings or two company names are above it. */
export function followsBothParties(rows: readonly Row[], row: Row): boolean {
	const nameCount = rows.slice(0, rows.indexOf(row)).filter(({ foldedText }) => LEGAL_FORM.test(foldedText)).length;
	return nameCount > 1 || findPartyColumns(rows, row) !== null;
}
