import { findMaximum } from "@/lib/sequences";
import type { Language } from "./languages";

const SAMPLE_LENGTH = 4000;
/** Lower shares are quotations or recognition noise. */
const MIN_SCRIPT_SHARE = 0.1;

/** In the order of detection: Japanese and Korean text can contain Han characters too. */
const DISTINCTIVE_LETTERS: [Language, RegExp][] = [
	["ko", /[\uac00-\ud7af]/g],
	["ja", /[\u3040-\u30ff]/g],
	["zh", /[\u3400-\u9fff]/g],
	["vi", /[ăâđêôơưĩũạ-ỹ]/g],
];
const CJK_LETTERS = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;

const FUNCTION_WORDS: [Language, string[]][] = [
	["en", "the and of to is for with this that you".split(" ")],
	["vi", "và của là các có không được cho trong số".split(" ")],
	["fr", "le les et est du une pour dans vous au".split(" ")],
	["es", "el los las y del una para con por al".split(" ")],
	["de", "der die das und ist den mit für sie von".split(" ")],
];

function hasScriptShare(text: string, scriptLetters: RegExp): boolean {
	const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
	return (text.match(scriptLetters)?.length ?? 0) > MIN_SCRIPT_SHARE * letterCount;
}

export function isCjkText(text: string): boolean {
	return hasScriptShare(text, CJK_LETTERS);
}

/** Returns null if the start of text has no sign of any supported language. */
export function detectLanguage(text: string): Language | null {
	const sample = text.slice(0, SAMPLE_LENGTH).toLowerCase();
	const scriptMatch = DISTINCTIVE_LETTERS.find(([, letters]) => hasScriptShare(sample, letters));
	if (scriptMatch) return scriptMatch[0];
	const words = sample.split(/\P{L}+/u);
	const scores = FUNCTION_WORDS.map(([language, functionWords]) => ({
		language,
		matchCount: words.filter((word) => functionWords.includes(word)).length,
	}));
	const bestScore = findMaximum(scores, (score) => score.matchCount);
	return bestScore.matchCount > 0 ? bestScore.language : null;
}
