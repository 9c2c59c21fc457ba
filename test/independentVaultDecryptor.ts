import { createDecipheriv, scryptSync } from "node:crypto";

// Follows the Format section of docs/vault.md and imports nothing from the app.

function openSealedBytes(key: Buffer, nonce: Buffer, additionalData: Buffer, sealedBytes: Buffer) {
	const decipher = createDecipheriv("aes-256-gcm", key, nonce, { authTagLength: 16 });
	decipher.setAAD(additionalData).setAuthTag(sealedBytes.subarray(-16));
	return Buffer.concat([decipher.update(sealedBytes.subarray(0, -16)), decipher.final()]);
}

export function unwrapMasterKey(keyItemJson: string, pin: string) {
	const item = JSON.parse(keyItemJson);
	const [salt, nonce, ciphertext] = [item.salt, item.nonce, item.ciphertext].map((text) => Buffer.from(text, "base64"));
	const pinKey = scryptSync(pin, salt, 32, { ...item.scrypt, maxmem: 2 ** 30 });
	return openSealedBytes(pinKey, nonce, Buffer.from("trang-vault-key-1"), ciphertext);
}

export function decryptVaultFile(masterKey: Buffer, path: string, file: Buffer) {
	const header = file.subarray(0, 28);
	if (header.toString("ascii", 0, 4) !== "TRGV" || header.readUInt32BE(4) !== 1) {
		throw new Error(`path ${path} is not a version 1 vault file`);
	}
	const recordBytes = 12 + header.readUInt32BE(8) + 16;
	const plaintexts = [];
	for (let offset = header.length; offset < file.length; offset += recordBytes) {
		const record = file.subarray(offset, offset + recordBytes);
		const position = Buffer.alloc(8);
		position.writeUInt32BE(plaintexts.length, 0);
		position.writeUInt32BE(offset + recordBytes >= file.length ? 1 : 0, 4);
		const additionalData = Buffer.concat([header, position, Buffer.from(path)]);
		plaintexts.push(openSealedBytes(masterKey, record.subarray(0, 12), additionalData, record.subarray(12)));
	}
	return Buffer.concat(plaintexts);
}
