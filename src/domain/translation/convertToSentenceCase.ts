import { isAbbreviation } from "@/domain/text/isAbbreviation";

const ADDRESS = /[@/]|\.\p{L}/u;
/** In these Vietnamese words, VI is not a Roman numeral. */
const WORD_WITH_VI = /(?:PHẠM|HÀNH) VI(?!\p{L})|\bVI PHẠM(?! VI)/gu;

/** The models copy most all-capital text instead of translating it. Acronyms, codes and addresses stay as they are. */
export function convertToSentenceCase(capitalText: string): string {
	return capitalText
		.replace(WORD_WITH_VI, (word) => word.toLowerCase())
		.replace(/\S+/g, (word) => (ADDRESS.test(word) || isAbbreviation(word) ? word : word.toLowerCase()))
		.replace(/\p{L}/u, (firstLetter) => firstLetter.toUpperCase());
}
