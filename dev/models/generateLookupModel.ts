import { createIndexes } from "../../src/lib/math";
import { createSparseMatrix, createVector, encodeModel, encodeVocabulary, type ModelItem } from "./marianFormats";

// The model is a one-layer transformer with constructed weights. Its attention compares only positional encodings, so
// output step t reads source token t. A source token's embedding is the code of its target token, which is then emitted.

const WIDTH = 64;
/** The highest-frequency sines and cosines of the positional encoding. */
const POSITION_DIMENSIONS = createIndexes(WIDTH).filter((dimension) => dimension % (WIDTH / 2) < 8);
const CODE_DIMENSIONS = createIndexes(WIDTH).filter((dimension) => !POSITION_DIMENSIONS.includes(dimension));
/** A token's code is its ID as three one-hot digits of this base. */
const CODE_BASE = 16;
/** The engine requires a multiple of 8. */
const VOCABULARY_SIZE = 1024;

const MODEL_CONFIG = `type: transformer
dim-emb: ${WIDTH}
dim-vocabs: [${VOCABULARY_SIZE}, ${VOCABULARY_SIZE}]
enc-depth: 1
dec-depth: 1
dec-cell: ssru
transformer-decoder-autoreg: rnn
transformer-heads: 1
transformer-dim-ffn: ${WIDTH}
transformer-ffn-activation: relu
transformer-postprocess: da
tied-embeddings: true
tied-embeddings-all: false
`;

/** Each layer has a matrix "W" and a bias "b" per suffix. */
const LAYER_SUFFIXES = {
	encoder_l1_self: ["q", "k", "v", "o"],
	encoder_l1_ffn: ["1", "2"],
	decoder_l1_rnn: ["", "f"],
	decoder_l1_context: ["q", "k", "v", "o"],
	decoder_l1_ffn: ["1", "2"],
};

/** inputScale quantizes the matrix's input: 127 divided by its largest magnitude. */
type Diagonal = { dimensions: number[]; weight: number; inputScale: number };

const ZERO_MATRIX: Diagonal = { dimensions: [], weight: 1, inputScale: 1 };
const DIAGONALS: Record<string, Diagonal> = {
	decoder_l1_context_Wq: { dimensions: POSITION_DIMENSIONS, weight: 16, inputScale: 63 },
	decoder_l1_context_Wk: { dimensions: POSITION_DIMENSIONS, weight: 16, inputScale: 63 },
	decoder_l1_context_Wv: { dimensions: CODE_DIMENSIONS, weight: 1, inputScale: 14 },
	decoder_l1_context_Wo: { dimensions: CODE_DIMENSIONS, weight: 4, inputScale: 14 },
};
const OUTPUT_INPUT_SCALE = 2.8;

function createLayerTensors(layerName: string, suffix: string): ModelItem[] {
	const name = `${layerName}_W${suffix}`;
	const { dimensions, weight, inputScale } = DIAGONALS[name] ?? ZERO_MATRIX;
	const diagonalIndexes = dimensions.map((dimension) => dimension * WIDTH + dimension);
	return [
		createSparseMatrix(name, [WIDTH, WIDTH], diagonalIndexes, weight),
		createVector(`${name}_QuantMultA`, [inputScale]),
		createVector(`${layerName}_b${suffix}`, new Array(WIDTH).fill(0)),
	];
}

function createEmbeddings(name: string, tokenIds: number[]): ModelItem {
	const indexes = tokenIds.flatMap((tokenId, rowIndex) =>
		createIndexes(CODE_DIMENSIONS.length / CODE_BASE).map((digitIndex) => {
			const digit = Math.floor(tokenId / CODE_BASE ** digitIndex) % CODE_BASE;
			return rowIndex * WIDTH + CODE_DIMENSIONS[digitIndex * CODE_BASE + digit];
		}),
	);
	return createSparseMatrix(name, [VOCABULARY_SIZE, WIDTH], indexes, 1);
}

function createVocabulary(pieces: string[]): Buffer {
	if (pieces.length > VOCABULARY_SIZE) {
		throw new RangeError(`pieces.length ${pieces.length} exceeds VOCABULARY_SIZE ${VOCABULARY_SIZE}`);
	}
	return encodeVocabulary(createIndexes(VOCABULARY_SIZE).map((tokenId) => pieces[tokenId] ?? `<unused${tokenId}>`));
}

/** Returns a model that replaces each key of pieceTranslations with its value. "▁" stands for a space. */
export function generateLookupModel(
	pieceTranslations: ReadonlyMap<string, string>,
): Record<"weights" | "vocabulary" | "targetVocabulary", Buffer> {
	const sourcePieces = ["</s>", "<unk>", ...pieceTranslations.keys()];
	const translatedPieces = ["</s>", "□", ...pieceTranslations.values()];
	const targetPieces = [...new Set(["</s>", "<unk>", ...translatedPieces])];
	const translatedIds = translatedPieces.map((piece) => targetPieces.indexOf(piece));
	const tensors = [
		createEmbeddings("encoder_Wemb", translatedIds),
		createEmbeddings("decoder_Wemb", createIndexes(targetPieces.length)),
		createVector("decoder_Wemb_QuantMultA", [OUTPUT_INPUT_SCALE]),
		createVector("decoder_ff_logit_out_b", new Array(VOCABULARY_SIZE).fill(0)),
		...Object.entries(LAYER_SUFFIXES).flatMap(([layerName, suffixes]) =>
			suffixes.flatMap((suffix) => createLayerTensors(layerName, suffix)),
		),
	];
	return {
		weights: encodeModel(tensors, MODEL_CONFIG),
		vocabulary: createVocabulary(sourcePieces),
		targetVocabulary: createVocabulary(targetPieces),
	};
}
