import type { TextRange } from "@/domain/search/textRanges";
import { foldText } from "@/domain/text/foldText";
import { listBigrams, type Token, tokenizeText } from "./tokenizeText";

const VIETNAMESE_FUNCTION_WORDS = `à ạ ai bao bị bởi cả các cái chỉ cho chứ chưa có con còn của cũng đã đang đâu đây để đến
	đều do đó được gì hay hãy hoặc khi không kia là lại lúc mà mấy một nào này nên nếu nhỉ nhiêu như nhưng những nó ở phải
	ra rằng rất rồi sao sẽ sự tại thế thì tôi trên trong từ và vẫn vào vậy về vì việc với`;
const ENGLISH_FUNCTION_WORDS = `a about and any are as at be been by could did do does for from had has have how i if in
	into is it its many much of on or s should that the their there these they this those to was we were what when where
	which who whom whose why will with would you your`;

const FUNCTION_WORDS = new Set(`${VIETNAMESE_FUNCTION_WORDS} ${ENGLISH_FUNCTION_WORDS}`.split(/\s+/));
const FOLDED_FUNCTION_WORDS = new Set([...FUNCTION_WORDS].map(foldText));

function getSpelling(text: string, token: Token): string {
	return text.slice(token.start, token.end).toLowerCase();
}

/**
 * Returns the ranges of the content words in passageText that question contains, alone or as part of a bigram.
 * Function words are identified by spelling, because folding merges "của" (of) with "cửa" (door).
 */
export function findContentMatches(passageText: string, question: string): TextRange[] {
	const questionTokens = tokenizeText(question);
	const questionBigrams = new Set(listBigrams(questionTokens));
	const hasDiacritics = foldText(question) !== question.toLowerCase();
	const functionWords = hasDiacritics ? FUNCTION_WORDS : FOLDED_FUNCTION_WORDS;
	const contentTokens = questionTokens.filter((token) => !functionWords.has(getSpelling(question, token)));
	const contentTerms = new Set(contentTokens.map((token) => token.term));

	const tokens = tokenizeText(passageText);
	const bigrams = listBigrams(tokens);
	const ranges: TextRange[] = [];
	for (const [index, token] of tokens.entries()) {
		const isInBigram = questionBigrams.has(bigrams[index - 1]) || questionBigrams.has(bigrams[index]);
		const isMatch = isInBigram || contentTerms.has(token.term);
		if (!isMatch || FUNCTION_WORDS.has(getSpelling(passageText, token))) continue;
		const previousRange = ranges[ranges.length - 1];
		if (previousRange && token.start <= previousRange.end + 1) previousRange.end = token.end;
		else ranges.push({ start: token.start, end: token.end });
	}
	return ranges;
}
