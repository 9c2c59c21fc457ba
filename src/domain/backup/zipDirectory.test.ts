import { zipSync } from "fflate";
import { createIndexes } from "@/lib/math";
import { readZipEntries } from "./zipDirectory";

test("a ZIP64 directory of 65,536 entries is read whole", async () => {
	const bytes = zipSync(Object.fromEntries(createIndexes(65_536).map((index) => [index, new Uint8Array()])), {
		level: 0,
	});
	const entries = await readZipEntries({
		sizeBytes: bytes.length,
		readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
	});
	expect(entries.length).toBe(65_536);
});
