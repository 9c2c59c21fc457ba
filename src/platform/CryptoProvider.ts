export const AES_BLOCK_BYTES = 16;
export const GCM_TAG_BYTES = 16;

/** MD5 is only for opening PDFs with a legacy encryption. */
type HashAlgorithm = "md5" | "sha256" | "sha384" | "sha512";

/** key has 16 or 32 bytes and iv has AES_BLOCK_BYTES. */
type CbcParameters = { key: Uint8Array; iv: Uint8Array };

/** key has 32 bytes. nonce has 12 bytes and must never repeat under one key. */
export type GcmParameters = { key: Uint8Array; nonce: Uint8Array; additionalData: Uint8Array };

/** cost, blockSize and parallelization are N, r and p of RFC 7914. */
type ScryptParameters = { cost: number; blockSize: number; parallelization: number; keyByteCount: number };

/** Cryptographic primitives, which are too slow in JavaScript on Hermes. */
export interface CryptoProvider {
	/** byteCount is at most 1024. */
	getRandomBytes(byteCount: number): Uint8Array;
	computeHash(algorithm: HashAlgorithm, bytes: Uint8Array): Uint8Array;
	/** Adds no padding: the length of plaintext must be a multiple of AES_BLOCK_BYTES. */
	encryptAesCbc(parameters: CbcParameters, plaintext: Uint8Array): Uint8Array;
	/** Removes no padding. */
	decryptAesCbc(parameters: CbcParameters, ciphertext: Uint8Array): Uint8Array;
	/** Returns the ciphertext followed by its tag. On the phone it blocks JavaScript, so pass about 1 MiB at a time. */
	encryptAesGcm(parameters: GcmParameters, plaintext: Uint8Array): Promise<Uint8Array>;
	/** Returns null if authentication fails: parameters differ, or ciphertextWithTag was changed or truncated. */
	decryptAesGcm(parameters: GcmParameters, ciphertextWithTag: Uint8Array): Promise<Uint8Array | null>;
	/** Does not block JavaScript. password is encoded as UTF-8. */
	deriveScryptKey(password: string, salt: Uint8Array, parameters: ScryptParameters): Promise<Uint8Array>;
}
