import { concatBytes } from "@/lib/concatBytes";
import { sumNumbers } from "@/lib/math";
import { AES_BLOCK_BYTES, type CryptoProvider } from "@/platform/CryptoProvider";
import { type EncryptionParameters, matchesPasswordHash } from "./EncryptionParameters";

// Key derivation of revisions 5 and 6: algorithms 2.A, 2.B, 8 and 9 in ISO 32000-2, 7.6.4.
// /O and /U each hold a hash, a validation salt and a key salt. The owner's hashes also cover /U.

export const AES_256_REVISION = 6;
export const FILE_KEY_BYTES = 32;
export const MAX_PASSWORD_BYTES = 127;
export const ZERO_IV = new Uint8Array(AES_BLOCK_BYTES);

const HASH_BYTES = 32;
const SALT_BYTES = 8;
const ENTRY_BYTES = HASH_BYTES + 2 * SALT_BYTES;
const MIN_ROUND_COUNT = 64;
const ROUND_REPETITION_COUNT = 64;
const ROUND_ALGORITHMS = ["sha256", "sha384", "sha512"] as const;

/** userEntry is /U for the owner password and is omitted for the user password. */
type Credential = { password: Uint8Array; userEntry?: Uint8Array };

function hashPassword(
	crypto: CryptoProvider,
	revision: number,
	{ password, userEntry = new Uint8Array() }: Credential,
	salt: Uint8Array,
): Uint8Array {
	let hash = crypto.computeHash("sha256", concatBytes([password, salt, userEntry]));
	if (revision < AES_256_REVISION) return hash;
	for (let round = 0, lastByte = 0; round < MIN_ROUND_COUNT || lastByte > round - 32; round++) {
		const plaintext = concatBytes(new Array(ROUND_REPETITION_COUNT).fill(concatBytes([password, hash, userEntry])));
		const ciphertext = crypto.encryptAesCbc({ key: hash.subarray(0, 16), iv: hash.subarray(16, 32) }, plaintext);
		const algorithmIndex = sumNumbers([...ciphertext.subarray(0, AES_BLOCK_BYTES)]) % ROUND_ALGORITHMS.length;
		hash = crypto.computeHash(ROUND_ALGORITHMS[algorithmIndex], ciphertext);
		lastByte = ciphertext[ciphertext.length - 1];
	}
	return hash.subarray(0, HASH_BYTES);
}

/** Returns the file key if password is the user or owner password, and otherwise null. */
export function findAes256FileKey(
	crypto: CryptoProvider,
	{ revision, userEntry, userWrappedKey, ownerEntry, ownerWrappedKey }: EncryptionParameters,
	password: Uint8Array,
): Uint8Array | null {
	function unwrapFileKey(credential: Credential, entry: Uint8Array, wrappedKey: Uint8Array): Uint8Array | null {
		const validationSalt = entry.subarray(HASH_BYTES, HASH_BYTES + SALT_BYTES);
		if (!matchesPasswordHash(entry, hashPassword(crypto, revision, credential, validationSalt))) return null;
		const key = hashPassword(crypto, revision, credential, entry.subarray(HASH_BYTES + SALT_BYTES, ENTRY_BYTES));
		return crypto.decryptAesCbc({ key, iv: ZERO_IV }, wrappedKey.subarray(0, FILE_KEY_BYTES));
	}
	return (
		unwrapFileKey({ password }, userEntry, userWrappedKey) ??
		unwrapFileKey({ password, userEntry: userEntry.subarray(0, ENTRY_BYTES) }, ownerEntry, ownerWrappedKey)
	);
}

/** Returns /U and /UE, or /O and /OE. */
export function wrapFileKey(
	crypto: CryptoProvider,
	credential: Credential,
	fileKey: Uint8Array,
): { entry: Uint8Array; wrappedKey: Uint8Array } {
	const validationSalt = crypto.getRandomBytes(SALT_BYTES);
	const keySalt = crypto.getRandomBytes(SALT_BYTES);
	const key = hashPassword(crypto, AES_256_REVISION, credential, keySalt);
	return {
		entry: concatBytes([hashPassword(crypto, AES_256_REVISION, credential, validationSalt), validationSalt, keySalt]),
		wrappedKey: crypto.encryptAesCbc({ key, iv: ZERO_IV }, fileKey),
	};
}
