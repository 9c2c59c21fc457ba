import { randomBytes } from "node:crypto";
import * as fc from "fast-check";
import { addReadAhead } from "./addReadAhead";

const BYTES = randomBytes(2_000_000);

function createSource() {
	const readRange = jest.fn(async (offset, byteCount) => BYTES.subarray(offset, offset + byteCount));
	return { sizeBytes: BYTES.length, readRange };
}

test("reads in any order return the source's bytes", () =>
	fc.assert(
		fc.asyncProperty(fc.array(fc.tuple(fc.nat(BYTES.length), fc.nat(700_000))), async (ranges) => {
			const source = addReadAhead(createSource());
			for (const [offset, byteCount] of ranges) {
				expect(BYTES.subarray(offset, offset + byteCount).equals(await source.readRange(offset, byteCount))).toBe(true);
			}
		}),
		{ seed: 1 },
	));

test("consecutive small reads share one read of the source", async () => {
	const source = createSource();
	const bufferedSource = addReadAhead(source);
	await bufferedSource.readRange(0, 30);
	await bufferedSource.readRange(100, 5000);
	expect(source.readRange).toHaveBeenCalledTimes(1);
});
