import { concatBytes } from "@/lib/concatBytes";
import { AES_BLOCK_BYTES, type CryptoProvider } from "@/platform/CryptoProvider";

// Each cipher yields its output in chunks, so that a caller can yield to the event loop within a large stream.

const AES_CHUNK_BYTES = 1024 * 1024;
const RC4_CHUNK_BYTES = 64 * 1024;

/** Returns the length of the IV, the plaintext and its padding. */
export function getAesCiphertextLength(plaintextLength: number): number {
	return (Math.floor(plaintextLength / AES_BLOCK_BYTES) + 2) * AES_BLOCK_BYTES;
}

/** Yields a random IV, then the AES-CBC ciphertext with PKCS #7 padding. */
export function* encryptAes(crypto: CryptoProvider, key: Uint8Array, plaintext: Uint8Array): Generator<Uint8Array> {
	let iv = crypto.getRandomBytes(AES_BLOCK_BYTES);
	yield iv;
	const paddingLength = AES_BLOCK_BYTES - (plaintext.length % AES_BLOCK_BYTES);
	const padding = new Uint8Array(paddingLength).fill(paddingLength);
	for (let offset = 0; offset <= plaintext.length; offset += AES_CHUNK_BYTES) {
		const chunk = plaintext.subarray(offset, offset + AES_CHUNK_BYTES);
		const isLastChunk = chunk.length < AES_CHUNK_BYTES;
		const ciphertext = crypto.encryptAesCbc({ key, iv }, isLastChunk ? concatBytes([chunk, padding]) : chunk);
		iv = ciphertext.subarray(-AES_BLOCK_BYTES);
		yield ciphertext;
	}
}

/** Reverses encryptAes. Like a viewer, it ignores a trailing partial block and invalid padding. */
export function* decryptAes(crypto: CryptoProvider, key: Uint8Array, ciphertext: Uint8Array): Generator<Uint8Array> {
	const blocks = ciphertext.subarray(0, ciphertext.length - (ciphertext.length % AES_BLOCK_BYTES));
	for (let offset = AES_BLOCK_BYTES; offset < blocks.length; offset += AES_CHUNK_BYTES) {
		const iv = blocks.subarray(offset - AES_BLOCK_BYTES, offset);
		const chunk = crypto.decryptAesCbc({ key, iv }, blocks.subarray(offset, offset + AES_CHUNK_BYTES));
		const lastByte = chunk[chunk.length - 1];
		const isPadded = offset + AES_CHUNK_BYTES >= blocks.length && lastByte <= AES_BLOCK_BYTES;
		yield isPadded ? chunk.subarray(0, chunk.length - lastByte) : chunk;
	}
}

/** RC4 is its own inverse. It is written here because OpenSSL 3 has it only in a provider that the phone does not load. */
export function* applyRc4(key: Uint8Array, input: Uint8Array): Generator<Uint8Array> {
	const state = new Uint8Array(256).map((_, index) => index);
	for (let i = 0, j = 0; i < 256; i++) {
		const value = state[i];
		j = (j + value + key[i % key.length]) & 255;
		state[i] = state[j];
		state[j] = value;
	}
	for (let offset = 0, i = 0, j = 0; offset < input.length; offset += RC4_CHUNK_BYTES) {
		const chunk = new Uint8Array(input.subarray(offset, offset + RC4_CHUNK_BYTES));
		for (let index = 0, { length } = chunk; index < length; index++) {
			i = (i + 1) & 255;
			const first = state[i];
			j = (j + first) & 255;
			const second = state[j];
			state[i] = second;
			state[j] = first;
			chunk[index] ^= state[(first + second) & 255];
		}
		yield chunk;
	}
}
