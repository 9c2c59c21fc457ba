import type { EngineCaller } from "@/domain/sandbox/protocol";
import type { ModelArchives, TranslationMethods } from "@/domain/sandbox/translationMethods";
import { createBatchTranslator } from "@/domain/translation/createBatchTranslator";
import { getModelLanguage, type Language, type LanguagePair, listDirections } from "@/domain/translation/languages";
import { joinSentences, splitSentences } from "@/domain/translation/splitSentences";
import { translateParagraphs } from "@/domain/translation/translateParagraphs";
import type { FileStorage } from "@/platform/FileStorage";
import type { Sandbox } from "@/services/sandbox/Sandbox";
import type { ModelRepository } from "./ModelRepository";
import { getModelFilePath } from "./modelFiles";
import type { TranslationOptions, Translator } from "./Translator";

/** In characters. Progress is reported after each chunk. */
const CHUNK_LENGTH = 1200;
/**
 * The chunks per round. Pivoting loads both models for each round and a load takes seconds, so only the first round
 * is short, to show the first page early.
 */
const FIRST_ROUND_CHUNK_COUNT = 3;
const ROUND_CHUNK_COUNT = 20;

function splitIntoChunks(paragraphs: readonly string[]): string[][] {
	const chunks: string[][] = [];
	let chunkLength = CHUNK_LENGTH;
	for (const paragraph of paragraphs) {
		if (chunkLength >= CHUNK_LENGTH) {
			chunks.push([]);
			chunkLength = 0;
		}
		chunks[chunks.length - 1].push(paragraph);
		chunkLength += paragraph.length;
	}
	return chunks;
}

/** Runs Mozilla's models in the sandbox, with one in memory at a time. */
export class BergamotTranslator implements Translator {
	constructor(
		private readonly files: FileStorage,
		private readonly sandbox: Sandbox,
		private readonly models: ModelRepository,
	) {}

	async translateText(
		paragraphs: readonly string[],
		pair: LanguagePair,
		options: TranslationOptions = {},
	): Promise<string[]> {
		this.models.assertReady(pair);
		try {
			return await this.sandbox.runSession("translation", options.signal, (callMethod) =>
				this.translateInRounds(callMethod, paragraphs, pair, options),
			);
		} finally {
			// A cancelled session accepts no further call, so unloading has its own. It fails only if the page is gone.
			if (this.sandbox.hasEngine("translation")) {
				await Promise.allSettled([
					this.sandbox.runSession("translation", undefined, (callMethod) => callMethod("unloadModel", null)),
				]);
			}
		}
	}

	private async translateInRounds(
		callMethod: EngineCaller<TranslationMethods>,
		paragraphs: readonly string[],
		pair: LanguagePair,
		{ onProgress }: TranslationOptions,
	): Promise<string[]> {
		const abbreviations = await this.readAbbreviations(pair.from);
		const directions = listDirections(pair);
		const translators = directions.map(() =>
			createBatchTranslator((sentences) => callMethod("translateSentences", sentences)),
		);
		const remainingChunks = splitIntoChunks(paragraphs);
		const translations: string[] = [];
		while (remainingChunks.length > 0) {
			const isFirstRound = translations.length === 0;
			const chunks = remainingChunks
				.splice(0, isFirstRound ? FIRST_ROUND_CHUNK_COUNT : ROUND_CHUNK_COUNT)
				.map((chunk) => chunk.map((paragraph) => splitSentences(paragraph, abbreviations)));
			for (const [directionIndex, direction] of directions.entries()) {
				if (isFirstRound || directions.length > 1) await callMethod("loadModel", await this.readArchives(direction));
				for (const [index, chunk] of chunks.entries()) {
					chunks[index] = await translateParagraphs(chunk, direction.from, translators[directionIndex]);
					if (direction.to !== pair.to) continue;
					translations.push(...chunks[index].map(joinSentences));
					await onProgress?.(translations);
				}
			}
		}
		return translations;
	}

	private async readAbbreviations(language: Language): Promise<Set<string>> {
		const text = await this.files.readText(getModelFilePath(language, { from: language, role: "abbreviations" }));
		return new Set(text.split("\n"));
	}

	private async readArchives(direction: LanguagePair): Promise<ModelArchives> {
		const getPath = (role: keyof ModelArchives): string =>
			getModelFilePath(getModelLanguage(direction), { from: direction.from, role });
		const readIfPresent = async (path: string): Promise<Uint8Array | undefined> =>
			(await this.files.getFileSize(path)) === null ? undefined : this.files.readBytes(path);
		return {
			weights: await this.files.readBytes(getPath("weights")),
			vocabulary: await this.files.readBytes(getPath("vocabulary")),
			targetVocabulary: await readIfPresent(getPath("targetVocabulary")),
			shortlist: await readIfPresent(getPath("shortlist")),
		};
	}
}
