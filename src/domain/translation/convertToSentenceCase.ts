const CODE_OR_ADDRESS = /[\d@/]|\.\p{L}/u;
const VOWEL = /[AEIOUY]/;
/** Roman numerals, and common acronyms that have a vowel. */
const KNOWN_ACRONYM = /^\(?([IVX]+|VAT|USD|EUR|ID|CEO|USA|UK|EU|UBND|TVA|IVA)[).,:;]*$/;

function keepsCapitals(word: string): boolean {
	return CODE_OR_ADDRESS.test(word) || KNOWN_ACRONYM.test(word) || !VOWEL.test(word.normalize("NFD"));
}

/** The models copy most all-capital text instead of translating it. Acronyms, codes and addresses stay as they are. */
export function convertToSentenceCase(capitalText: string): string {
	const text = capitalText.replace(/\S+/g, (word) => (keepsCapitals(word) ? word : word.toLowerCase()));
	return text.replace(/\p{L}/u, (firstLetter) => firstLetter.toUpperCase());
}
