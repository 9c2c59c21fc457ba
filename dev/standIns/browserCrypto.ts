import { cbc } from "@noble/ciphers/aes.js";
import { md5 } from "@noble/hashes/legacy.js";
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import type { CryptoProvider, GcmParameters } from "@/platform/CryptoProvider";

const HASH_FUNCTIONS = { md5, sha256, sha384, sha512 };

async function runAesGcm(
	operation: "encrypt" | "decrypt",
	{ key, nonce, additionalData }: GcmParameters,
	input: Uint8Array,
): Promise<Uint8Array> {
	const cryptoKey = await crypto.subtle.importKey("raw", key.slice(), "AES-GCM", false, [operation]);
	const algorithm = { name: "AES-GCM", iv: nonce.slice(), additionalData: additionalData.slice() };
	return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, input.slice()));
}

/** Web Crypto has no synchronous function, MD5 or scrypt, so those come from the noble libraries. */
export const browserCrypto: CryptoProvider = {
	getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
	computeHash: (algorithm, bytes) => HASH_FUNCTIONS[algorithm](bytes),
	encryptAesCbc: ({ key, iv }, plaintext) => cbc(key, iv, { disablePadding: true }).encrypt(plaintext),
	decryptAesCbc: ({ key, iv }, ciphertext) => cbc(key, iv, { disablePadding: true }).decrypt(ciphertext),
	encryptAesGcm: (parameters, plaintext) => runAesGcm("encrypt", parameters, plaintext),
	decryptAesGcm: (parameters, ciphertextWithTag) =>
		runAesGcm("decrypt", parameters, ciphertextWithTag).catch(() => null),
	deriveScryptKey: (password, salt, { cost, blockSize, parallelization, keyByteCount }) =>
		scryptAsync(password, salt, { N: cost, r: blockSize, p: parallelization, dkLen: keyByteCount }),
};
