import { concatBytes } from "@/lib/concatBytes";
import { type CryptoProvider, GCM_TAG_BYTES } from "@/platform/CryptoProvider";

/** scrypt needs 128 × N × r bytes and a little more, which exceeds OpenSSL's default limit of 32 MiB. */
const SCRYPT_MEMORY_LIMIT_FACTOR = 256;

type Cipher = {
	update(bytes: Uint8Array): Uint8Array;
	final(): Uint8Array;
	setAutoPadding(isEnabled: boolean): unknown;
};
type GcmCipher = Cipher & { setAAD(bytes: Uint8Array): unknown; getAuthTag(): Uint8Array };
type GcmDecipher = Cipher & { setAAD(bytes: Uint8Array): unknown; setAuthTag(tag: Uint8Array): unknown };

/** The part of Node's crypto module that react-native-quick-crypto also implements. */
type CryptoModule = {
	randomBytes(byteCount: number): Uint8Array;
	createHash(algorithm: string): { update(bytes: Uint8Array): { digest(): Uint8Array } };
	createCipheriv(algorithm: "aes-256-gcm", key: Uint8Array, iv: Uint8Array): GcmCipher;
	createCipheriv(algorithm: string, key: Uint8Array, iv: Uint8Array): Cipher;
	createDecipheriv(algorithm: "aes-256-gcm", key: Uint8Array, iv: Uint8Array): GcmDecipher;
	createDecipheriv(algorithm: string, key: Uint8Array, iv: Uint8Array): Cipher;
	scrypt(
		password: string,
		salt: Uint8Array,
		keyByteCount: number,
		options: { N: number; r: number; p: number; maxmem: number },
		onComplete: (error: Error | null, key?: Uint8Array) => void,
	): void;
};

/** A Buffer's slice and toString differ from those of Uint8Array, so no Buffer leaves this module. */
function toUint8Array(buffer: Uint8Array): Uint8Array {
	return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

function runCipher(cipher: Cipher, input: Uint8Array): Uint8Array {
	const output = cipher.update(input);
	// Without padding, final returns no bytes. It throws on a partial CBC block or a wrong GCM tag.
	cipher.final();
	return toUint8Array(output);
}

function runCbcCipher(cipher: Cipher, input: Uint8Array): Uint8Array {
	cipher.setAutoPadding(false);
	return runCipher(cipher, input);
}

export function createCryptoProvider(cryptoModule: CryptoModule): CryptoProvider {
	return {
		getRandomBytes: (byteCount) => toUint8Array(cryptoModule.randomBytes(byteCount)),
		computeHash: (algorithm, bytes) => toUint8Array(cryptoModule.createHash(algorithm).update(bytes).digest()),
		encryptAesCbc: ({ key, iv }, plaintext) =>
			runCbcCipher(cryptoModule.createCipheriv(`aes-${key.length * 8}-cbc`, key, iv), plaintext),
		decryptAesCbc: ({ key, iv }, ciphertext) =>
			runCbcCipher(cryptoModule.createDecipheriv(`aes-${key.length * 8}-cbc`, key, iv), ciphertext),
		encryptAesGcm: async ({ key, nonce, additionalData }, plaintext) => {
			const cipher = cryptoModule.createCipheriv("aes-256-gcm", key, nonce);
			cipher.setAAD(additionalData);
			return concatBytes([runCipher(cipher, plaintext), cipher.getAuthTag()]);
		},
		decryptAesGcm: async ({ key, nonce, additionalData }, ciphertextWithTag) => {
			if (ciphertextWithTag.length < GCM_TAG_BYTES) return null;
			const decipher = cryptoModule.createDecipheriv("aes-256-gcm", key, nonce);
			decipher.setAAD(additionalData);
			decipher.setAuthTag(ciphertextWithTag.subarray(-GCM_TAG_BYTES));
			try {
				return runCipher(decipher, ciphertextWithTag.subarray(0, -GCM_TAG_BYTES));
			} catch {
				return null;
			}
		},
		deriveScryptKey: (password, salt, { cost, blockSize, parallelization, keyByteCount }) =>
			new Promise((resolve, reject) => {
				const maxmem = SCRYPT_MEMORY_LIMIT_FACTOR * cost * blockSize;
				const options = { N: cost, r: blockSize, p: parallelization, maxmem };
				cryptoModule.scrypt(password, salt, keyByteCount, options, (error, key) =>
					key ? resolve(toUint8Array(key)) : reject(error),
				);
			}),
	};
}
