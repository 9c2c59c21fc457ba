import { CONFIDENCE, type Field, type FieldsOf, MISSING_FIELD, OMITTED_FIELD } from "@/domain/extraction/Extraction";
import {
	createField,
	findSpans,
	getPrefix,
	getText,
	hasMatch,
	listRowsAfter,
	type Row,
	type Span,
} from "@/domain/extraction/Row";
import { foldText } from "@/domain/text/foldText";

const TOP_LEVEL_DOMAIN =
	"com|vn|net|org|edu|gov|info|biz|io|co|me|dev|app|ai|asia|shop|store|studio|design|tech|online|site|xyz|jp|kr|cn|tw|sg|au|uk|de|fr";
const KNOWN_DOMAIN = new RegExp(String.raw`\.(?:${TOP_LEVEL_DOMAIN})(?:/|$)`);
const MAILBOX = String.raw`[a-z\d][\w.+-]* ?@`;
/** OCR can insert a space beside a dot, or read a dot as a comma. */
const MISREAD_DOT = " ?[.,] ?";
/** After a complete domain, that is punctuation unless "vn" follows. */
const MISREAD_SUFFIX = String.raw`(?:(?<![.,] ?(?:${TOP_LEVEL_DOMAIN}))${MISREAD_DOT}(?:${TOP_LEVEL_DOMAIN})|${MISREAD_DOT}vn)\b`;
const DOMAIN = String.raw`[a-z\d-]+(?:\.[a-z\d-]+|${MISREAD_SUFFIX})+`;
const EMAIL = new RegExp(`${MAILBOX} ?${DOMAIN}`, "g");
const WRAPPED_MAILBOX = new RegExp(`${MAILBOX}$`, "g");
const WRAPPED_DOMAIN = new RegExp(`^${DOMAIN}`, "g");
const PATH = String.raw`(?:/[\w./-]*\w)?`;
/** OCR can lose or add a letter in "www", and "w." alone is a label. */
const PREFIXED_WEBSITE = new RegExp(
	String.raw`(?:https?:/+(?![a-z]*ww)|\b(?:[a-z]?[uvw]*w[uvw]*w[uv]?|w)[.,] ?)(${DOMAIN}${PATH})`,
	"g",
);
const BARE_WEBSITE = new RegExp(
	String.raw`(?<![\w.-]|@ ?)(?:[a-z\d-]{2,}\.)+(?:${TOP_LEVEL_DOMAIN})(?:\.[a-z]{2})?(?![\w.-]* ?@|\w)${PATH}`,
	"g",
);
const PROFILE_HOST = /^(facebook|fb|zalo|instagram|linkedin|tiktok|youtube|shopee|lazada)\./;
/** A letter with a diacritic, or a capital I for a lowercase L. */
const MISREAD_LETTER = /[^ -~]|[a-z@.]I[a-z.@]|^I[aeiouy]/;

export function getDomainName(address: string): string {
	return address.replace(/^.*@/, "").split(".")[0];
}

/** Reads the printed text, because the folded text of a mailbox such as "loi88" has digits in place of its letters. */
function createAddressField(spans: readonly Span[], isUncertain: boolean): Field {
	const printedText = spans.map(getText).join("");
	const address = foldText(printedText).replaceAll(" ", "").replaceAll(",", ".");
	const isWellFormed = !isUncertain && KNOWN_DOMAIN.test(address) && !MISREAD_LETTER.test(printedText);
	return createField(address, isWellFormed ? CONFIDENCE.likely : CONFIDENCE.uncertain, ...spans);
}

/** Returns the address on one row, or its two parts if it wraps after the at sign. */
function findEmailSpans(rows: readonly Row[]): Span[] {
	const spans = findSpans(rows, EMAIL).slice(0, 1);
	const mailbox = findSpans(rows, WRAPPED_MAILBOX).at(0);
	if (spans.length > 0 || !mailbox) return spans;
	return [mailbox, ...findSpans(listRowsAfter(rows, mailbox.row, 1), WRAPPED_DOMAIN)];
}

/** True if a label may be attached to the mailbox, or OCR may have split a word off its start. */
function hasUncertainStart(emailSpan: Span): boolean {
	return (
		/^(e[.-]|e?mail.+@)/i.test(getText(emailSpan)) ||
		/[a-z]{2}(?<!mail|\.vn|\.com)([._]? |[^\s:;|/-])$/.test(getPrefix(emailSpan))
	);
}

function findWebsite(rows: readonly Row[]): Field {
	const span = [...findSpans(rows, PREFIXED_WEBSITE), ...findSpans(rows, BARE_WEBSITE)].find(
		(other) => !PROFILE_HOST.test(foldText(getText(other))) && !/mail\W*\S*$/.test(getPrefix(other)),
	);
	if (span) return createAddressField([span], false);
	return hasMatch(rows, /www|\bweb|http/) ? MISSING_FIELD : OMITTED_FIELD;
}

/** Domains that differ in one or two characters suggest that one is misread. */
function haveConflictingDomains(email: Field, website: Field): boolean {
	const [first, second] = [email.value, website.value].map(getDomainName);
	return (
		first !== second &&
		Math.abs(first.length - second.length) <= 1 &&
		(first.slice(0, 3) === second.slice(0, 3) || first.slice(-3) === second.slice(-3))
	);
}

export function findInternetAddresses(rows: readonly Row[]): Pick<FieldsOf<"bizcard">, "email" | "website"> {
	const emailSpans = findEmailSpans(rows);
	const website = findWebsite(rows.filter((row) => row !== emailSpans.at(1)?.row));
	if (emailSpans.length === 0) return { email: hasMatch(rows, /@|mail/) ? MISSING_FIELD : OMITTED_FIELD, website };
	const email = createAddressField(emailSpans, hasUncertainStart(emailSpans[0]));
	if (!haveConflictingDomains(email, website)) return { email, website };
	return {
		email: { ...email, confidence: CONFIDENCE.uncertain },
		website: { ...website, confidence: CONFIDENCE.uncertain },
	};
}
