const VOWEL = /[AEIOUY]/;
/** Roman numerals, and common acronyms that have a vowel. */
const KNOWN_ACRONYM = /^\(?([IVX]+|VAT|USD|EUR|ID|CEO|USA|UK|EU|UBND|TVA|IVA)[).,:;]*$/;

/** Returns true if capitalWord has capitals in running text too: an acronym, a Roman numeral or a code with a digit. */
export function isAbbreviation(capitalWord: string): boolean {
	return /\d/.test(capitalWord) || KNOWN_ACRONYM.test(capitalWord) || !VOWEL.test(capitalWord.normalize("NFD"));
}
