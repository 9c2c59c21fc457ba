import { MemoryFileStorage } from "@test/fakes/MemoryFileStorage";
import { nodeCrypto } from "@test/fakes/nodeCrypto";
import * as fc from "fast-check";
import { CancellationError } from "@/lib/cancellation";
import { concatBytes } from "@/lib/concatBytes";
import { EncryptedFileStorage } from "./EncryptedFileStorage";
import { FileCipher } from "./FileCipher";

const CHUNK_BYTES = 8;
const HEADER_BYTES = 28;
const STORED_CHUNK_BYTES = 36;
const THREE_CHUNK_TEXT = "aaaaaaaabbbbbbbbcccccccc";
const STORED_PATH = "vault/files/a.txt";
const SEEDED = { seed: 7 };
const DAMAGED = { code: "vaultFileDamaged" };

async function createStorage() {
	const deviceFiles = new MemoryFileStorage();
	const masterKey = nodeCrypto.getRandomBytes(32);
	const cipher = new FileCipher({ crypto: nodeCrypto, files: deviceFiles }, masterKey, CHUNK_BYTES);
	const base64 = { encodeBytes: (bytes) => Buffer.from(bytes).toString("base64") };
	const files = new EncryptedFileStorage(deviceFiles, cipher, base64);
	await files.writeText("a.txt", THREE_CHUNK_TEXT);
	return { files, deviceFiles, cipher, masterKey, storedBytes: await deviceFiles.readBytes(STORED_PATH) };
}

/** Returns the header and the three chunks. */
function splitFile(bytes) {
	const offsets = [0, 1, 2].map((chunkIndex) => HEADER_BYTES + chunkIndex * STORED_CHUNK_BYTES);
	return [bytes.slice(0, HEADER_BYTES), ...offsets.map((offset) => bytes.slice(offset, offset + STORED_CHUNK_BYTES))];
}

test("any range of any file reads back as written", async () => {
	const { files } = await createStorage();
	await fc.assert(
		fc.asyncProperty(
			fc.uint8Array({ maxLength: 40, size: "max" }),
			fc.nat(48),
			fc.nat(48),
			async (bytes, offset, byteCount) => {
				await files.writeBytes("b", bytes);
				expect(await files.readRange("b", offset, byteCount)).toEqual(bytes.slice(offset, offset + byteCount));
			},
		),
		SEEDED,
	);
});

test("any file with any flipped bit is rejected", async () => {
	const { files, deviceFiles } = await createStorage();
	const content = fc.uint8Array({ maxLength: 40, size: "max" });
	const property = fc.asyncProperty(content, fc.nat(), fc.nat(7), async (bytes, position, bitIndex) => {
		await files.writeBytes("a.txt", bytes);
		const storedBytes = deviceFiles.bytesByPath.get(STORED_PATH);
		storedBytes[position % storedBytes.length] ^= 1 << bitIndex;
		await expect(files.readBytes("a.txt")).rejects.toMatchObject(DAMAGED);
	});
	await fc.assert(property, SEEDED);
});

test.each([0, 7, 8, 9, 16])("getFileSize returns the plaintext size %i", async (sizeBytes) => {
	const { files } = await createStorage();
	await files.writeBytes("b", new Uint8Array(sizeBytes));
	expect(await files.getFileSize("b")).toBe(sizeBytes);
});

test("appended bytes follow the existing ones", async () => {
	const { files } = await createStorage();
	await files.appendBytes("b", Uint8Array.of(1, 2));
	await files.appendBytes("b", Uint8Array.of(3));
	expect(await files.readBytes("b")).toEqual(Uint8Array.of(1, 2, 3));
});

test("many appends rewrite the file once", async () => {
	const { files, cipher } = await createStorage();
	const writeFile = jest.spyOn(cipher, "writeFile");
	for (let index = 0; index < 10; index++) await files.appendBytes("a.txt", Uint8Array.of(index));
	expect(await files.getFileSize("a.txt")).toBe(34);
	expect(writeFile).toHaveBeenCalledTimes(1);
});

test("bytes appended during a read are kept", async () => {
	const { files } = await createStorage();
	await files.appendBytes("a.txt", Uint8Array.of(1));
	await Promise.allSettled([files.readBytes("a.txt"), files.appendBytes("a.txt", Uint8Array.of(2))]);
	expect(await files.getFileSize("a.txt")).toBe(26);
});

test("a moved file is readable at its new path only", async () => {
	const { files, deviceFiles } = await createStorage();
	await files.moveFile("a.txt", "b.txt");
	expect(await files.readText("b.txt")).toBe(THREE_CHUNK_TEXT);
	expect(await deviceFiles.listPaths()).toEqual(["vault/files/b.txt"]);
});

test("a copy never replaces an existing file", async () => {
	const { files } = await createStorage();
	await files.writeText("b.txt", "Căn cước");
	await expect(files.copyFile("a.txt", "b.txt")).rejects.toThrow("already exists");
	expect(await files.readText("b.txt")).toBe("Căn cước");
});

test("an image's URI holds its bytes in memory", async () => {
	const { files } = await createStorage();
	await files.writeBytes("b.jpg", Uint8Array.of(0xff, 0xd8, 0xff));
	expect(await files.getUri("b.jpg")).toBe("data:image/jpeg;base64,/9j/");
});

test("a PDF has no URI", async () => {
	const { files } = await createStorage();
	await files.writeText("b.pdf", "%PDF-1.7");
	await expect(files.getUri("b.pdf")).rejects.toThrow("has no URI");
});

test("no nonce repeats when a file is written again", async () => {
	const { files, deviceFiles, storedBytes } = await createStorage();
	await files.writeText("a.txt", THREE_CHUNK_TEXT);
	const chunks = [storedBytes, await deviceFiles.readBytes(STORED_PATH)].flatMap((bytes) => splitFile(bytes).slice(1));
	expect(new Set(chunks.map((chunk) => chunk.slice(0, 12).join())).size).toBe(6);
});

test("a flipped bit in any byte is rejected", async () => {
	const { files, deviceFiles, storedBytes } = await createStorage();
	for (const [index, byte] of storedBytes.entries()) {
		await deviceFiles.writeBytes(STORED_PATH, storedBytes.with(index, byte ^ 1));
		await expect(files.readBytes("a.txt")).rejects.toMatchObject(DAMAGED);
	}
});

test("a file truncated to any length is rejected", async () => {
	const { files, deviceFiles, storedBytes } = await createStorage();
	for (const length of storedBytes.keys()) {
		await deviceFiles.writeBytes(STORED_PATH, storedBytes.slice(0, length));
		await expect(files.readBytes("a.txt")).rejects.toMatchObject(DAMAGED);
	}
});

test("reordered chunks are rejected", async () => {
	const { files, deviceFiles, storedBytes } = await createStorage();
	const [header, first, second, third] = splitFile(storedBytes);
	await deviceFiles.writeBytes(STORED_PATH, concatBytes([header, second, first, third]));
	await expect(files.readBytes("a.txt")).rejects.toMatchObject(DAMAGED);
});

test.each([
	["another file", "b.txt"],
	["another version of the file", "a.txt"],
])("a chunk substituted from %s is rejected", async (_source, otherPath) => {
	const { files, deviceFiles, storedBytes } = await createStorage();
	await files.writeText(otherPath, THREE_CHUNK_TEXT);
	const otherParts = splitFile(await deviceFiles.readBytes(`vault/files/${otherPath}`));
	await deviceFiles.writeBytes(STORED_PATH, concatBytes(splitFile(storedBytes).with(2, otherParts[2])));
	await expect(files.readBytes("a.txt")).rejects.toMatchObject(DAMAGED);
});

test("a whole file substituted from another path is rejected", async () => {
	const { files, deviceFiles } = await createStorage();
	await deviceFiles.copyFile(STORED_PATH, "vault/files/b.txt");
	await expect(files.readBytes("b.txt")).rejects.toMatchObject(DAMAGED);
});

test("destroyKey overwrites the key", async () => {
	const { cipher, masterKey } = await createStorage();
	cipher.destroyKey();
	expect(masterKey).toEqual(new Uint8Array(32));
});

test("a write in progress stops instead of using the overwritten key", async () => {
	const { files, cipher } = await createStorage();
	const writing = files.writeText("b.txt", THREE_CHUNK_TEXT);
	cipher.destroyKey();
	await expect(writing).rejects.toThrow(CancellationError);
});
