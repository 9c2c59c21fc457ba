import { isListMarker } from "@/domain/layout/textPatterns";
import { isCjkText } from "./detectLanguage";

/** The engine cuts its input every 127 tokens. A token is about three Latin letters or one CJK character. */
const MAX_LATIN_SENTENCE_LENGTH = 380;
const MAX_CJK_SENTENCE_LENGTH = 120;

/** A Latin terminator ends a sentence only before a space and a character that is not lowercase. */
const SENTENCE_END = /[。！？]+[”’」』）]* ?|[.!?…]+(?:["”’)\]]| ?»)* (?![\p{Ll}»])/gu;
const CLAUSE_END = /[,;:] |[，、；]/g;
/** The last word, without opening punctuation and its full stop. */
const WORD_BEFORE_FULL_STOP = /([^ ("“‘]+)\. $/;
const INITIALS = /^(?:\p{Lu}\.)*\p{L}$/u;
/** Symbol fonts map bullets and spaces to these code points, which no other font can draw. */
const PRIVATE_USE_CHARACTER = /[\ue000-\uf8ff]/g;
const SPACE_AFTER_FULL_WIDTH_PUNCTUATION = /([。！？，、；」』]”?) /g;

/** prefix is copied to the translation unchanged. It holds the preceding separator and any list marker. */
export type Sentence = { prefix: string; text: string };

function endsWithAbbreviation(text: string, abbreviations: ReadonlySet<string>): boolean {
	const word = WORD_BEFORE_FULL_STOP.exec(text)?.[1];
	return word !== undefined && (abbreviations.has(word) || (INITIALS.test(word) && !isCjkText(word)));
}

function splitAtSentenceEnds(text: string, abbreviations: ReadonlySet<string>): string[] {
	const sentences: string[] = [];
	let start = 0;
	for (const match of text.matchAll(SENTENCE_END)) {
		const sentence = text.slice(start, match.index + match[0].length);
		if (endsWithAbbreviation(sentence, abbreviations)) continue;
		sentences.push(sentence);
		start += sentence.length;
	}
	return start === text.length && start > 0 ? sentences : [...sentences, text.slice(start)];
}

/** Cuts at the last clause end within the limit, or else at the last space. */
function splitLongSentence(sentence: string): string[] {
	const maxLength = isCjkText(sentence) ? MAX_CJK_SENTENCE_LENGTH : MAX_LATIN_SENTENCE_LENGTH;
	if (sentence.length <= maxLength) return [sentence];
	const head = sentence.slice(0, maxLength);
	const cutIndex = ([...head.matchAll(CLAUSE_END)].at(-1)?.index ?? head.lastIndexOf(" ")) + 1;
	if (cutIndex === 0) return [sentence];
	return [sentence.slice(0, cutIndex).trim(), ...splitLongSentence(sentence.slice(cutIndex).trim())];
}

function splitCell(separator: string, cell: string, abbreviations: ReadonlySet<string>): Sentence[] {
	const drawableText = cell.replace(PRIVATE_USE_CHARACTER, (_, offset) => (offset === 0 ? "• " : " "));
	const words = drawableText.trim().split(/\s+/);
	const listMarker = words.length > 1 && isListMarker(words[0]) ? `${words.shift()} ` : "";
	return splitAtSentenceEnds(words.join(" "), abbreviations)
		.flatMap((sentence) => splitLongSentence(sentence.trim()))
		.map((text, index) => ({ prefix: index === 0 ? separator + listMarker : " ", text }));
}

/** Tabs and line feeds separate the cells and rows of a table, so no sentence spans one. Returns at least one item. */
export function splitSentences(paragraph: string, abbreviations: ReadonlySet<string>): Sentence[] {
	const separators = ["", ...(paragraph.match(/[\t\n]/g) ?? [])];
	const cells = paragraph.normalize("NFC").split(/[\t\n]/);
	return cells.flatMap((cell, index) => splitCell(separators[index], cell, abbreviations));
}

export function joinSentences(sentences: readonly Sentence[]): string {
	const paragraph = sentences.map(({ prefix, text }) => prefix + text).join("");
	return paragraph.replace(SPACE_AFTER_FULL_WIDTH_PUNCTUATION, "$1");
}
