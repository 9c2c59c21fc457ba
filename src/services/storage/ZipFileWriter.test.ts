import { randomBytes } from "node:crypto";
import { MemoryFileStorage } from "@test/fakes/MemoryFileStorage";
import { unzipSync } from "fflate";
import { CancellationError } from "@/lib/cancellation";
import { ZipFileWriter } from "./ZipFileWriter";

async function writeAndUnzip(entries) {
	const files = new MemoryFileStorage();
	const writer = new ZipFileWriter(files, "archive.zip");
	for (const [name, bytes] of Object.entries(entries)) await writer.addBytes(name, bytes);
	await writer.finishArchive();
	return unzipSync(await files.readBytes("archive.zip"));
}

test.each([0, 1, 65_535, 524_288, 1_300_000])("an entry of %i bytes is read back unchanged", async (byteCount) => {
	const bytes = randomBytes(byteCount);
	const entries = await writeAndUnzip({ entry: bytes });
	expect(bytes.equals(entries.entry)).toBe(true);
});

test("a compressed entry of several chunks is read back unchanged", async () => {
	const files = new MemoryFileStorage();
	const writer = new ZipFileWriter(files, "archive.zip");
	const bytes = Buffer.from(randomBytes(100_000).toString("hex"));
	await writer.addCompressedBytes("entry", bytes);
	await writer.finishArchive();
	expect(bytes.equals(unzipSync(await files.readBytes("archive.zip")).entry)).toBe(true);
});

test("the local and the central header of each entry have equal flags", async () => {
	const files = new MemoryFileStorage();
	const writer = new ZipFileWriter(files, "archive.zip");
	await writer.addBytes("Ảnh.jpg", Uint8Array.of(1));
	await writer.addCompressedBytes("text.xml", Uint8Array.of(2));
	await writer.finishArchive();
	const hex = Buffer.from(await files.readBytes("archive.zip")).toString("hex");
	const flags = [...hex.matchAll(/504b(?:0304.{4}|0102.{8})(.{4})/g)].map((match) => match[1]);
	expect(flags).toEqual(["0808", "0e00", "0808", "0e00"]);
});

test("entry names keep their order and diacritics", async () => {
	const entries = await writeAndUnzip({ "Hợp đồng.pdf": Uint8Array.of(1), "Ảnh.jpg": Uint8Array.of(2) });
	expect(Object.keys(entries)).toEqual(["Hợp đồng.pdf", "Ảnh.jpg"]);
});

test("an aborted signal stops the writer", async () => {
	const writer = new ZipFileWriter(new MemoryFileStorage(), "archive.zip", AbortSignal.abort());
	await expect(writer.addBytes("entry", Uint8Array.of(1))).rejects.toThrow(CancellationError);
});
