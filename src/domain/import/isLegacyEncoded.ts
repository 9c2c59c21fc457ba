// Vietnamese fonts that predate Unicode draw their letters at Latin-1 code points. Each pattern matches a spelling that
// results from this and that does not occur in Unicode Vietnamese or in western European languages.
const LEGACY_SPELLINGS = [
	// TCVN3 stores vowels and đ as symbols: "®éc lËp", "h¹nh phóc".
	/[¡-¬®µ-¹»-¾][a-zà-ÿ]*[a-z]$|^®[a-zÀ-ÿ]/,
	// TCVN3 also stores lower-case vowels as capitals: "ViÖt".
	/[a-z][ÆÇ-ÏÑ-ØÜ-Þ]/,
	// VNI stores a diacritic as a letter after its vowel: "Coäng hoøa", "Vieät". Unicode "hoàn" and "toán" must not match.
	/[ae][àáã]|[aeo][äåâ]|[aeouyöô][øûõ]|[uyöô][ùï]|öô|^ñ[aeiouöô]/i,
];

const MIN_LEGACY_WORD_SHARE = 0.15;
const MIN_LEGACY_WORD_COUNT = 2;

/** Returns true if words were extracted from a TCVN3 or VNI font, which makes them unreadable. */
export function isLegacyEncoded(words: readonly string[]): boolean {
	const distinctWords = [...new Set(words)].filter((word) => !/\d/.test(word));
	const legacyWords = distinctWords.filter((word) => LEGACY_SPELLINGS.some((pattern) => pattern.test(word)));
	return legacyWords.length >= Math.max(MIN_LEGACY_WORD_COUNT, distinctWords.length * MIN_LEGACY_WORD_SHARE);
}
