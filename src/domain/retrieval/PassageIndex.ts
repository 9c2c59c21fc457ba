import type { TextRange } from "@/domain/search/textRanges";
import { sumNumbers } from "@/lib/math";
import { findContentMatches } from "./findContentMatches";
import { listTerms, type Token, tokenizeText } from "./tokenizeText";

/** The usual Okapi BM25 parameters, k1 and b. */
const FREQUENCY_SATURATION = 1.2;
const LENGTH_NORMALIZATION = 0.75;
/** A bigram repeats the evidence of its two unigrams, so it counts for less. */
const BIGRAM_WEIGHT = 0.5;
const RERANKED_PASSAGE_COUNT = 20;
const ANSWER_COUNT = 3;
const SENTENCE_BOUNDARY = /[.!?]\s|[。！？\n]/;

/** ranges are the question's content words in the passage's text. */
export type Answer<Passage> = { passage: Passage; ranges: TextRange[] };

/** Each sentence is its terms, with a space before and after every term. */
type IndexEntry<Passage> = { passage: Passage; tokenCount: number; sentences: string[] };

function listSentences(text: string, tokens: readonly Token[]): string[] {
	const sentences = [" "];
	for (const [index, token] of tokens.entries()) {
		sentences[sentences.length - 1] += `${token.term} `;
		if (SENTENCE_BOUNDARY.test(text.slice(token.end, tokens[index + 1]?.start))) sentences.push(" ");
	}
	return sentences;
}

/** Returns the largest total weight of distinct question terms within one of sentences. */
function scoreBestSentence(sentences: readonly string[], weightsByTerm: ReadonlyMap<string, number>): number {
	const scores = sentences.map((sentence) => {
		let score = 0;
		weightsByTerm.forEach((weight, term) => {
			if (sentence.includes(` ${term} `)) score += weight;
		});
		return score;
	});
	return Math.max(...scores);
}

/** Ranks passages by BM25 over folded unigrams and bigrams, plus a bonus for terms that share a sentence. */
export class PassageIndex<Passage extends { text: string }> {
	private readonly entries: IndexEntry<Passage>[] = [];
	/** A passage's index appears once per occurrence of the term. */
	private readonly postingsByTerm = new Map<string, number[]>();

	addPassage(passage: Passage): void {
		const tokens = tokenizeText(passage.text);
		for (const term of listTerms(tokens)) {
			const postings = this.postingsByTerm.get(term);
			if (postings) postings.push(this.entries.length);
			else this.postingsByTerm.set(term, [this.entries.length]);
		}
		this.entries.push({ passage, tokenCount: tokens.length, sentences: listSentences(passage.text, tokens) });
	}

	/** Returns up to three passages, best first. A passage that shares only function words with question is omitted. */
	findAnswers(typedQuestion: string): Answer<Passage>[] {
		const question = typedQuestion.normalize("NFC");
		const answers: Answer<Passage>[] = [];
		for (const passage of this.rankPassages(question)) {
			const ranges = findContentMatches(passage.text, question);
			if (ranges.length > 0) answers.push({ passage, ranges });
			if (answers.length === ANSWER_COUNT) break;
		}
		return answers;
	}

	private rankPassages(question: string): Passage[] {
		const weightsByTerm = new Map(listTerms(tokenizeText(question)).map((term) => [term, this.getTermWeight(term)]));
		return [...this.scorePassages(weightsByTerm)]
			.sort(([, leftScore], [, rightScore]) => rightScore - leftScore)
			.slice(0, RERANKED_PASSAGE_COUNT)
			.map(([passageIndex, score]) => {
				const { passage, sentences } = this.entries[passageIndex];
				return { passage, score: score + scoreBestSentence(sentences, weightsByTerm) };
			})
			.sort((left, right) => right.score - left.score)
			.map(({ passage }) => passage);
	}

	private getTermWeight(term: string): number {
		const matchCount = new Set(this.postingsByTerm.get(term)).size;
		const inverseFrequency = Math.log(1 + (this.entries.length - matchCount + 0.5) / (matchCount + 0.5));
		return term.includes(" ") ? inverseFrequency * BIGRAM_WEIGHT : inverseFrequency;
	}

	/** Returns the number of occurrences of term by passage index. */
	private countOccurrences(term: string): Map<number, number> {
		const counts = new Map<number, number>();
		for (const passageIndex of this.postingsByTerm.get(term) ?? []) {
			counts.set(passageIndex, (counts.get(passageIndex) ?? 0) + 1);
		}
		return counts;
	}

	/** Returns the BM25 score by passage index. */
	private scorePassages(weightsByTerm: ReadonlyMap<string, number>): Map<number, number> {
		const meanTokenCount = sumNumbers(this.entries.map((entry) => entry.tokenCount)) / this.entries.length;
		const scores = new Map<number, number>();
		for (const [term, weight] of weightsByTerm) {
			this.countOccurrences(term).forEach((count, passageIndex) => {
				const lengthFactor = 1 + LENGTH_NORMALIZATION * (this.entries[passageIndex].tokenCount / meanTokenCount - 1);
				const saturatedCount = (count * (FREQUENCY_SATURATION + 1)) / (count + FREQUENCY_SATURATION * lengthFactor);
				scores.set(passageIndex, (scores.get(passageIndex) ?? 0) + weight * saturatedCount);
			});
		}
		return scores;
	}
}
