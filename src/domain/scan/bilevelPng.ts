import { buf as computeCrc32 } from "crc-32";
import { strFromU8, strToU8, unzlibSync, Zlib } from "fflate";
import type { Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { concatBytes } from "@/lib/concatBytes";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { createIndexes } from "@/lib/math";

// Skia cannot encode 1 bit per pixel, and pdf-lib expands a PNG to RGB, so this module handles the container itself.

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** Length, type and CRC, of 4 bytes each. */
const CHUNK_OVERHEAD_BYTES = 12;
const HEADER_BYTES = 13;
const HEADER_OFFSET = SIGNATURE.length + 8;
const DATA_CHUNK_OFFSET = SIGNATURE.length + CHUNK_OVERHEAD_BYTES + HEADER_BYTES;
const COMPRESSION_BLOCK_BYTES = 32_768;

/** compressedRows is a zlib stream of rows that each start with a PNG filter byte. */
export type BilevelImage = { width: number; height: number; compressedRows: Uint8Array };

function writeChunks(chunks: [type: string, data: Uint8Array][]): Uint8Array {
	const byteCount = chunks.reduce((sum, [, data]) => sum + CHUNK_OVERHEAD_BYTES + data.length, SIGNATURE.length);
	const bytes = new Uint8Array(byteCount);
	const view = new DataView(bytes.buffer);
	bytes.set(SIGNATURE);
	let offset = SIGNATURE.length;
	for (const [type, data] of chunks) {
		const crcOffset = offset + 8 + data.length;
		view.setUint32(offset, data.length);
		bytes.set(strToU8(type), offset + 4);
		bytes.set(data, offset + 8);
		view.setInt32(crcOffset, computeCrc32(bytes.subarray(offset + 4, crcOffset)));
		offset = crcOffset + 4;
	}
	return bytes;
}

/** Returns the uncompressed PNG rows of a grayscale image. Pixels darker than middle gray become black. */
export function packBilevelRows({ width, height, pixels }: RgbaImage): Uint8Array {
	"worklet";
	const rowBytes = 1 + Math.ceil(width / 8);
	const rows = new Uint8Array(rowBytes * height).fill(0xff);
	for (let y = 0, offset = 0; y < height; y++) {
		rows[y * rowBytes] = 0;
		for (let x = 0; x < width; x++, offset += 4) {
			if (pixels[offset] < 128) rows[y * rowBytes + 1 + (x >> 3)] ^= 0x80 >> (x & 7);
		}
	}
	return rows;
}

async function compressRows(rows: Uint8Array): Promise<Uint8Array> {
	const yieldIfDue = createTimeSlicer(undefined);
	const blocks: Uint8Array[] = [];
	const compressor = new Zlib((block) => blocks.push(block));
	for (let start = 0; start < rows.length; start += COMPRESSION_BLOCK_BYTES) {
		await yieldIfDue();
		const end = start + COMPRESSION_BLOCK_BYTES;
		compressor.push(rows.subarray(start, end), end >= rows.length);
	}
	return concatBytes(blocks);
}

/** Returns a 1-bit PNG. rows come from packBilevelRows. */
export async function encodeBilevelPng(rows: Uint8Array, { width, height }: Size): Promise<Uint8Array> {
	const header = new DataView(new ArrayBuffer(HEADER_BYTES));
	header.setUint32(0, width);
	header.setUint32(4, height);
	header.setUint8(8, 1);
	return writeChunks([
		["IHDR", new Uint8Array(header.buffer)],
		["IDAT", await compressRows(rows)],
		["IEND", new Uint8Array()],
	]);
}

/** Returns the still compressed content of a file from encodeBilevelPng, or null if bytes are not a PNG. */
export function parseBilevelPng(bytes: Uint8Array): BilevelImage | null {
	if (!SIGNATURE.every((byte, index) => bytes[index] === byte)) return null;
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	const dataOffset = DATA_CHUNK_OFFSET + 8;
	const bitDepth = view.getUint8(HEADER_OFFSET + 8);
	const chunkType = strFromU8(bytes.subarray(dataOffset - 4, dataOffset));
	if (bitDepth !== 1 || chunkType !== "IDAT") {
		throw new Error(`Expected bitDepth 1 and chunkType IDAT, found ${bitDepth} and ${chunkType}`);
	}
	return {
		width: view.getUint32(HEADER_OFFSET),
		height: view.getUint32(HEADER_OFFSET + 4),
		compressedRows: bytes.subarray(dataOffset, dataOffset + view.getUint32(DATA_CHUNK_OFFSET)),
	};
}

/** Returns the rows of image with one bit per pixel and 1 for white. */
export function decompressRows({ height, compressedRows }: BilevelImage): Uint8Array[] {
	const bytes = unzlibSync(compressedRows);
	const rowBytes = bytes.length / height;
	return createIndexes(height).map((y) => bytes.subarray(y * rowBytes + 1, (y + 1) * rowBytes));
}
