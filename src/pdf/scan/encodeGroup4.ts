import type { YieldIfDue } from "@/lib/createTimeSlicer";
import {
	END_OF_LINE_CODE,
	type FaxCode,
	HORIZONTAL_CODE,
	PASS_CODE,
	RUN_CODES,
	type RunCodes,
	VERTICAL_CODES,
} from "./faxCodes";

const MAX_VERTICAL_OFFSET = 3;
const MAKEUP_STEP_PIXELS = 64;

/** Returns the x of each colour change in row. A row starts white, so even indexes are changes to black. */
function findEdges(row: Uint8Array, width: number): number[] {
	const edges: number[] = [];
	let currentBit = 1;
	for (let x = 0; x < width; x++) {
		const byte = row[x >> 3];
		if ((x & 7) === 0 && byte === currentBit * 0xff) {
			x += 7;
		} else if (((byte >> (7 - (x & 7))) & 1) !== currentBit) {
			edges.push(x);
			currentBit ^= 1;
		}
	}
	return edges;
}

function appendRun(codes: FaxCode[], pixelCount: number, { terminating, makeup }: RunCodes): void {
	for (let stepCount = Math.floor(pixelCount / MAKEUP_STEP_PIXELS); stepCount > 0; stepCount -= makeup.length) {
		codes.push(makeup[Math.min(stepCount, makeup.length) - 1]);
	}
	codes.push(terminating[pixelCount % MAKEUP_STEP_PIXELS]);
}

/** The names a0, a1, a2, b1 and b2 are those of T.6: a0 is the position reached, b1 and b2 are edges of the row above. */
function appendRow(codes: FaxCode[], edges: readonly number[], edgesAbove: readonly number[], width: number): void {
	let edgeIndex = 0;
	let aboveIndex = 0;
	let a0 = -1;
	while (a0 < width) {
		while (edgesAbove[aboveIndex] <= a0) aboveIndex += 1;
		// b1 must change to the same colour as a1.
		const b1Index = aboveIndex + ((aboveIndex + edgeIndex) % 2);
		const b1 = edgesAbove[b1Index] ?? width;
		const b2 = edgesAbove[b1Index + 1] ?? width;
		const a1 = edges[edgeIndex] ?? width;
		if (b2 < a1) {
			codes.push(PASS_CODE);
			a0 = b2;
		} else if (Math.abs(a1 - b1) <= MAX_VERTICAL_OFFSET) {
			codes.push(VERTICAL_CODES[a1 - b1 + MAX_VERTICAL_OFFSET]);
			a0 = a1;
			edgeIndex += 1;
		} else {
			const a2 = edges[edgeIndex + 1] ?? width;
			codes.push(HORIZONTAL_CODE);
			appendRun(codes, a1 - Math.max(a0, 0), RUN_CODES[edgeIndex % 2]);
			appendRun(codes, a2 - a1, RUN_CODES[(edgeIndex + 1) % 2]);
			a0 = a2;
			edgeIndex += 2;
		}
	}
}

function packCodes(codes: readonly FaxCode[]): Uint8Array {
	const bytes: number[] = [];
	let pendingBits = 0;
	let pendingCount = 0;
	for (const { bits, bitCount } of codes) {
		pendingBits = (pendingBits << bitCount) | bits;
		for (pendingCount += bitCount; pendingCount >= 8; pendingCount -= 8) {
			bytes.push((pendingBits >> (pendingCount - 8)) & 0xff);
		}
	}
	if (pendingCount > 0) bytes.push((pendingBits << (8 - pendingCount)) & 0xff);
	return new Uint8Array(bytes);
}

/** Compresses rows, which hold one bit per pixel with 1 for white, with CCITT Group 4 (ITU-T T.6). */
export async function encodeGroup4(
	rows: readonly Uint8Array[],
	width: number,
	yieldIfDue: YieldIfDue,
): Promise<Uint8Array> {
	const codes: FaxCode[] = [];
	let edgesAbove: number[] = [];
	for (const row of rows) {
		await yieldIfDue();
		const edges = findEdges(row, width);
		appendRow(codes, edges, edgesAbove, width);
		edgesAbove = edges;
	}
	codes.push(END_OF_LINE_CODE, END_OF_LINE_CODE);
	return packCodes(codes);
}
