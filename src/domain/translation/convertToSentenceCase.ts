import { isAbbreviation } from "@/domain/text/isAbbreviation";

const ADDRESS = /[@/]|\.\p{L}/u;

/** The models copy most all-capital text instead of translating it. Acronyms, codes and addresses stay as they are. */
export function convertToSentenceCase(capitalText: string): string {
	return capitalText
		.replace(/\S+/g, (word) => (ADDRESS.test(word) || isAbbreviation(word) ? word : word.toLowerCase()))
		.replace(/\p{L}/u, (firstLetter) => firstLetter.toUpperCase());
}
