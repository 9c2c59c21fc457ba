import { CFB } from "@e965/xlsx";
import { zipSync } from "fflate";
import { unpackArchive } from "./unpackArchive";

const MAX_BYTES = 10_000;

function createArchive(sizeBytes: number, declaredBytes = sizeBytes) {
	const archive = Buffer.from(zipSync({ "word/document.xml": new Uint8Array(sizeBytes) }));
	archive.writeUInt32LE(declaredBytes, archive.indexOf("PK\x03\x04") + 22);
	archive.writeUInt32LE(declaredBytes, archive.indexOf("PK\x01\x02") + 24);
	return archive;
}

function createCompoundFile(streamName: string) {
	const container = CFB.utils.cfb_new();
	CFB.utils.cfb_add(container, streamName, [1, 2, 3]);
	return new Uint8Array(CFB.write(container, { type: "buffer" }));
}

test("an archive at the limit is unpacked", () => {
	expect(unpackArchive(createArchive(MAX_BYTES), MAX_BYTES)["word/document.xml"]).toHaveLength(10_000);
});

test.each([
	["an archive past the limit", createArchive(MAX_BYTES + 1), "officeUnpackedTooLarge"],
	["an archive that understates its size", createArchive(MAX_BYTES + 1, 100), "officeUnpackedTooLarge"],
	["an archive that overstates its size", createArchive(MAX_BYTES, MAX_BYTES + 1), "officeUnpackedTooLarge"],
	["an encrypted file", createCompoundFile("EncryptedPackage"), "officeEncrypted"],
	["a Word 97 file", createCompoundFile("WordDocument"), "officeLegacyFormat"],
	["rich text", Buffer.from("{\\rtf1}"), "officeMislabelled"],
])("%s is refused with its cause", (_description, bytes, code) => {
	expect(() => unpackArchive(bytes, MAX_BYTES)).toThrow(expect.objectContaining({ code }));
});
