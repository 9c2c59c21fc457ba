import { type PDFContext, type PDFDict, PDFHexString } from "@cantoo/pdf-lib";
import { strToU8 } from "fflate";
import { AppError } from "@/domain/AppError";
import { concatBytes } from "@/lib/concatBytes";
import type { CryptoProvider } from "@/platform/CryptoProvider";
import { AES_256_REVISION, FILE_KEY_BYTES, MAX_PASSWORD_BYTES, wrapFileKey, ZERO_IV } from "./aes256Keys";
import { encryptAes } from "./ciphers";
import { encodePermissions } from "./EncryptionParameters";

/** Every bit except the two reserved ones. */
const ALL_PERMISSIONS = -4;

export type Encryption = { dictionary: PDFDict; encryptBytes(plaintext: Uint8Array): Iterable<Uint8Array> };

/** Returns AES-256 encryption under a random file key. password is both the user and the owner password. */
export function createEncryption(context: PDFContext, crypto: CryptoProvider, password: string): Encryption {
	const passwordBytes = strToU8(password.normalize("NFKC"));
	if (passwordBytes.length > MAX_PASSWORD_BYTES) {
		const message = `password has ${passwordBytes.length} bytes, more than MAX_PASSWORD_BYTES ${MAX_PASSWORD_BYTES}`;
		throw new AppError("pdfPasswordTooLong", message);
	}
	const fileKey = crypto.getRandomBytes(FILE_KEY_BYTES);
	const user = wrapFileKey(crypto, { password: passwordBytes }, fileKey);
	const owner = wrapFileKey(crypto, { password: passwordBytes, userEntry: user.entry }, fileKey);
	// Algorithm 10 in ISO 32000-2, 7.6.4. "T" declares that the metadata is encrypted.
	const permissionsBlock = concatBytes([
		encodePermissions(ALL_PERMISSIONS),
		new Uint8Array(4).fill(0xff),
		strToU8("Tadb"),
		crypto.getRandomBytes(4),
	]);
	const dictionary = context.obj({
		Filter: "Standard",
		V: 5,
		R: AES_256_REVISION,
		Length: FILE_KEY_BYTES * 8,
		CF: { StdCF: { AuthEvent: "DocOpen", CFM: "AESV3", Length: FILE_KEY_BYTES } },
		StmF: "StdCF",
		StrF: "StdCF",
		P: ALL_PERMISSIONS,
		U: PDFHexString.fromBytes(user.entry),
		UE: PDFHexString.fromBytes(user.wrappedKey),
		O: PDFHexString.fromBytes(owner.entry),
		OE: PDFHexString.fromBytes(owner.wrappedKey),
		Perms: PDFHexString.fromBytes(crypto.encryptAesCbc({ key: fileKey, iv: ZERO_IV }, permissionsBlock)),
	});
	return { dictionary, encryptBytes: (plaintext) => encryptAes(crypto, fileKey, plaintext) };
}
