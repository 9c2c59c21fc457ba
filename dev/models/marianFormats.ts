const ALIGNMENT_BYTES = 256;
const ITEM_TYPES = { float32: 0x404, bytes: 0x101, quantized: 0x4101 };
const MAX_QUANTIZED_VALUE = 63;
const PIECE_TYPES: Record<string, number> = { "<unk>": 2, "</s>": 3 };
const NORMAL_PIECE_TYPE = 1;

export type ModelItem = { name: string; type: number; shape: number[]; data: Buffer };

function encodeUint64s(values: number[]): Buffer {
	return Buffer.from(BigUint64Array.from(values, BigInt).buffer);
}

function encodeFloats(values: number[]): Buffer {
	return Buffer.from(Float32Array.from(values).buffer);
}

function createPadding(byteCount: number): Buffer {
	return Buffer.alloc((ALIGNMENT_BYTES - (byteCount % ALIGNMENT_BYTES)) % ALIGNMENT_BYTES);
}

function padData(data: Buffer): Buffer {
	return Buffer.concat([data, createPadding(data.length)]);
}

export function createVector(name: string, values: number[]): ModelItem {
	return { name, type: ITEM_TYPES.float32, shape: [1, values.length], data: padData(encodeFloats(values)) };
}

/** Returns an 8-bit matrix that holds weight at each of the flat indexes and 0 elsewhere. */
export function createSparseMatrix(name: string, shape: number[], indexes: number[], weight: number): ModelItem {
	const values = Buffer.alloc(shape[0] * shape[1]);
	for (const index of indexes) values[index] = MAX_QUANTIZED_VALUE;
	const data = padData(Buffer.concat([values, encodeFloats([MAX_QUANTIZED_VALUE / weight])]));
	return { name, type: ITEM_TYPES.quantized, shape, data };
}

/** Returns a model in Marian's binary format. */
export function encodeModel(tensors: ModelItem[], yamlConfig: string): Buffer {
	const config = Buffer.from(`${yamlConfig}\0`);
	const items = [
		...tensors,
		{ name: "special:model.yml", type: ITEM_TYPES.bytes, shape: [config.length], data: config },
	];
	const header = Buffer.concat([
		encodeUint64s([1, items.length]),
		...items.map(({ name, type, shape, data }) => encodeUint64s([name.length + 1, type, shape.length, data.length])),
		...items.map(({ name }) => Buffer.from(`${name}\0`)),
		...items.map(({ shape }) => Buffer.from(Int32Array.from(shape).buffer)),
	]);
	const padding = createPadding(header.length + BigUint64Array.BYTES_PER_ELEMENT);
	return Buffer.concat([header, encodeUint64s([padding.length]), padding, ...items.map(({ data }) => data)]);
}

/** Encodes content, shorter than 16 KiB, as field 1 of a protocol buffer message. */
function encodeFirstField(content: Buffer): Buffer {
	const lengthVarint = content.length < 0x80 ? [content.length] : [(content.length & 0x7f) | 0x80, content.length >> 7];
	return Buffer.concat([Buffer.of(0x0a, ...lengthVarint), content]);
}

/** Returns a SentencePiece model. All scores are equal, so it splits a text into the fewest pieces. */
export function encodeVocabulary(pieces: string[]): Buffer {
	const scoreField = Buffer.concat([Buffer.of(0x15), encodeFloats([-1])]);
	return Buffer.concat(
		pieces.map((piece) => {
			const typeField = Buffer.of(0x18, PIECE_TYPES[piece] ?? NORMAL_PIECE_TYPE);
			return encodeFirstField(Buffer.concat([encodeFirstField(Buffer.from(piece)), scoreField, typeField]));
		}),
	);
}
