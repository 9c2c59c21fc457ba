import { foldText } from "@/domain/text/foldText";

const TONE_MARK = /[\u0300\u0301\u0303\u0309\u0323]/g;
const ONSET = "ngh?|[cgknpt]h|tr|gi|qu|[bcdđghklmnprstvx]";
const OPEN_RHYME = "o?a[iouy]?|u?â[uy]|o?eo?|[iy]?êu|u?ê|i[au]?|[oôơuư]i?|[uư]a|uôi|uơ|uy[au]?|ưu|ươ[iu]|y";
const CLOSED_RHYME = "(?:o?[aăeo]|u?[âêôy]|[iy]ê|uyê|ư?ơ|[iuư])(?:ch?|n[gh]?|[mpt])";
const SYLLABLE = new RegExp(`^(?:${ONSET})?(?:${OPEN_RHYME}|${CLOSED_RHYME})$`);
/** House numbers such as "27b", and abbreviations without a vowel such as "tp". */
const CODE = /\d|^[b-df-hj-np-tv-xzđ]+$/;

/** A syllable has at most one tone mark. After a final stop consonant it must be the acute or the dot below. */
function isSyllable(word: string): boolean {
	const decomposedWord = word.normalize("NFD");
	const tones = decomposedWord.match(TONE_MARK)?.join("") ?? "";
	const hasValidTone = /(c|ch|p|t)$/.test(word) ? tones === "\u0301" || tones === "\u0323" : tones.length <= 1;
	return hasValidTone && SYLLABLE.test(decomposedWord.replace(TONE_MARK, "").normalize("NFC"));
}

function listWords(text: string): string[] {
	return text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

function hasDiacritic(word: string): boolean {
	return foldText(word) !== word;
}

/** True if text has a diacritic and each of its words is a possible Vietnamese syllable. */
export function isVietnameseSpelling(text: string): boolean {
	const words = listWords(text);
	return words.some(hasDiacritic) && words.every((word) => CODE.test(word) || isSyllable(word));
}

/** True if a word has a diacritic but is not a possible syllable. Words without diacritics may be foreign. */
export function hasImpossibleDiacritics(text: string): boolean {
	return listWords(text).some((word) => hasDiacritic(word) && !CODE.test(word) && !isSyllable(word));
}

/** Gives each occurrence in capitals of one of phrases the diacritics of that phrase. text must be NFC. */
export function restoreDiacritics(text: string, phrases: readonly string[]): string {
	const foldedText = foldText(text);
	let restoredText = text;
	for (const phrase of phrases) {
		for (const { index } of foldedText.matchAll(new RegExp(String.raw`\b${foldText(phrase)}\b`, "g"))) {
			const end = index + phrase.length;
			if (/\p{Ll}/u.test(text.slice(index, end))) continue;
			restoredText = restoredText.slice(0, index) + phrase + restoredText.slice(end);
		}
	}
	return restoredText;
}
