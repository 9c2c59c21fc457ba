import { nativeFileStorage as files } from "./nativeFileStorage";

// jest-expo runs expo-file-system's JavaScript on the in-memory native module that the library ships.
afterEach(() => files.deletePath(""));

test("a write creates missing parent directories", async () => {
	await files.writeText("documents/first/text.txt", "Hóa đơn");
	expect(await files.readText("documents/first/text.txt")).toBe("Hóa đơn");
});

test("appendBytes creates a file and then extends it", async () => {
	await files.appendBytes("data.bin", Uint8Array.of(1, 2));
	await files.appendBytes("data.bin", Uint8Array.of(3));
	expect([...(await files.readBytes("data.bin"))]).toEqual([1, 2, 3]);
});

test("writeBytes replaces a longer file", async () => {
	await files.writeBytes("data.bin", Uint8Array.of(1, 2, 3));
	await files.writeBytes("data.bin", Uint8Array.of(4));
	expect([...(await files.readBytes("data.bin"))]).toEqual([4]);
});

test("a file that needs several transfers is written and read unchanged", async () => {
	const bytes = Buffer.alloc(4_500_000, "abcdefg");
	await files.writeBytes("data.bin", new Uint8Array(bytes));
	expect(bytes.equals(await files.readBytes("data.bin"))).toBe(true);
});

test("readRange stops at the end of the file", async () => {
	await files.writeBytes("data.bin", Uint8Array.of(1, 2, 3));
	expect([...(await files.readRange("data.bin", 1, 10))]).toEqual([2, 3]);
});

test.each(["copyFile", "moveFile"])("%s rejects an existing target", async (methodName) => {
	await files.writeText("source.txt", "source");
	await files.writeText("target.txt", "target");
	await expect(files[methodName]("source.txt", "target.txt")).rejects.toThrow("already exists");
});

test("listDirectory returns decoded names and entry types", async () => {
	await files.writeText("documents/Giảm 50% #1.pdf", "");
	await files.writeText("documents/pages/1.jpg", "");
	expect(await files.listDirectory("documents")).toEqual([
		{ name: "Giảm 50% #1.pdf", isDirectory: false },
		{ name: "pages", isDirectory: true },
	]);
});

test("a missing directory is listed as empty", async () => {
	expect(await files.listDirectory("missing")).toEqual([]);
});

test.each(["documents/first/text.txt", "documents"])("deleting %s removes the file", async (path) => {
	await files.writeText("documents/first/text.txt", "text");
	await files.deletePath(path);
	expect(await files.getFileSize("documents/first/text.txt")).toBeNull();
});

test("deleting a missing path is not an error", async () => {
	await expect(files.deletePath("missing")).resolves.toBeUndefined();
});

test("a URI escapes the brackets that Android's parser rejects", async () => {
	expect(await files.getUri("temporary/[Q1] 5%.pdf")).toBe(
		"file:///mock/document/data/files/temporary/%5BQ1%5D%205%25.pdf",
	);
});
