import { readFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { createHostIndex, getDirectionName, type HostFile } from "../../scripts/models/hostIndex";
import type { LanguagePair } from "../../src/domain/translation/languages";
import { createIndexes } from "../../src/lib/math";
import { generateLookupModel } from "./generateLookupModel";

/** ASCII, the accented Latin letters, the Vietnamese letters, and typographic punctuation. */
const COPIED_CODE_POINT_RANGES = [
	[0x21, 0x7e],
	[0xa1, 0x1b0],
	[0x1ea0, 0x1ef9],
	[0x2010, 0x2026],
];
const FILE_NAMES = { weights: "model.bin.gz", vocabulary: "srcvocab.spm.gz", targetVocabulary: "trgvocab.spm.gz" };

/** phrases.txt has one column per language. A row with two columns has only Vietnamese and English. */
function readPhrasePairs({ from, to }: LanguagePair): string[][] {
	const lines = readFileSync(path.join(__dirname, "phrases.txt"), "utf8").trim().split(/\r?\n/);
	const [languages, ...rows] = lines.map((line) => line.split("|"));
	const pairs = rows.map((cells) => [cells[languages.indexOf(from)], cells[languages.indexOf(to)]]);
	return pairs.filter((pair) => pair.every(Boolean));
}

function convertToPiece(phrase: string): string {
	return ` ${phrase}`.replaceAll(" ", "▁");
}

/** Returns a model that translates the phrases of the sample documents and copies other Latin text. */
export function generateDirectionFiles(direction: LanguagePair): HostFile[] {
	const copiedCharacters = COPIED_CODE_POINT_RANGES.flatMap(([first, last]) =>
		createIndexes(last - first + 1).map((offset) => String.fromCodePoint(first + offset)),
	);
	const pieceTranslations = new Map(["▁", ...copiedCharacters].map((character) => [character, character]));
	for (const [phrase, translation] of readPhrasePairs(direction)) {
		pieceTranslations.set(convertToPiece(phrase), convertToPiece(translation));
	}
	const model = generateLookupModel(pieceTranslations);
	return (["weights", "vocabulary", "targetVocabulary"] as const).map((role) => ({
		role,
		from: direction.from,
		path: `${getDirectionName(direction)}/${FILE_NAMES[role]}`,
		bytes: gzipSync(model[role]),
	}));
}

/** Returns every file of a model host by path. */
export function generateSampleHost(): Map<string, Uint8Array> {
	const modelFiles = new Map<string, Uint8Array>();
	const indexFiles = createHostIndex((direction) => {
		const files = generateDirectionFiles(direction);
		for (const file of files) modelFiles.set(file.path, file.bytes);
		return files;
	});
	return new Map([...modelFiles, ...indexFiles]);
}
