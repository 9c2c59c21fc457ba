import type { SentenceTranslator } from "./translateKeepingLiterals";

/** In characters. The engine scores every target word that any sentence of a batch may need, so small batches are faster. */
const MAX_BATCH_LENGTH = 500;
/** The engine pads each sentence to the longest of its batch. This bounds the padding, in characters per sentence. */
const MAX_PADDING_LENGTH = 20;

function groupByLength(sentences: readonly string[]): string[][] {
	const batches: string[][] = [];
	for (const sentence of [...sentences].sort((left, right) => left.length - right.length)) {
		const batch = batches.at(-1);
		const fitsBatch =
			batch !== undefined &&
			sentence.length - batch[0].length <= MAX_PADDING_LENGTH &&
			sentence.length * (batch.length + 1) <= MAX_BATCH_LENGTH;
		if (fitsBatch) batch.push(sentence);
		else batches.push([sentence]);
	}
	return batches;
}

/** Returns a translator that passes each distinct sentence to runModel once, in a batch of similar lengths. */
export function createBatchTranslator(runModel: SentenceTranslator): SentenceTranslator {
	const translationsBySentence = new Map<string, string>();
	return async (sentences) => {
		const newSentences = [...new Set(sentences)].filter((sentence) => !translationsBySentence.has(sentence));
		for (const batch of groupByLength(newSentences)) {
			const translations = await runModel(batch);
			for (const [index, sentence] of batch.entries()) translationsBySentence.set(sentence, translations[index]);
		}
		return sentences.map((sentence) => translationsBySentence.get(sentence) ?? sentence);
	};
}
