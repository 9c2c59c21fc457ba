import { PDFHexString } from "@cantoo/pdf-lib";
import { concatBytes } from "@/lib/concatBytes";
import type { CryptoProvider } from "@/platform/CryptoProvider";
import { applyRc4 } from "./ciphers";
import { type EncryptionParameters, encodePermissions, matchesPasswordHash } from "./EncryptionParameters";

// Key derivation of revisions 2 to 4: algorithms 2 to 7 in ISO 32000-2, 7.6.4. Trang reads these but never writes them.

const PASSWORD_PADDING = PDFHexString.of("28BF4E5E4E758A4164004E56FFFA01082E2E00B6D0683E802F0CA9FE6453697A").asBytes();
const ENTRY_BYTES = 32;
const MD5_BYTES = 16;
const MD5_ROUND_COUNT = 50;
const RC4_ROUND_COUNT = 20;

function padPassword(password: Uint8Array): Uint8Array {
	return concatBytes([password, PASSWORD_PADDING]).subarray(0, ENTRY_BYTES);
}

/** Each round XORs a keystream into input, so their order is irrelevant and the function is its own inverse. */
function applyRc4Rounds(revision: number, key: Uint8Array, input: Uint8Array): Uint8Array {
	let output = input;
	for (let round = 0; round < (revision >= 3 ? RC4_ROUND_COUNT : 1); round++) {
		const roundKey = key.map((byte) => byte ^ round);
		output = concatBytes([...applyRc4(roundKey, output)]);
	}
	return output;
}

/** Returns the file key if password is the user or owner password, and otherwise null. */
export function findLegacyFileKey(
	crypto: CryptoProvider,
	parameters: EncryptionParameters,
	password: Uint8Array,
): Uint8Array | null {
	const { revision, keyByteCount, fileId } = parameters;
	const ownerEntry = parameters.ownerEntry.subarray(0, ENTRY_BYTES);

	function deriveKey(input: Uint8Array, roundInputBytes: number): Uint8Array {
		let hash = crypto.computeHash("md5", input);
		for (let round = 0; revision >= 3 && round < MD5_ROUND_COUNT; round++) {
			hash = crypto.computeHash("md5", hash.subarray(0, roundInputBytes));
		}
		return hash.subarray(0, keyByteCount);
	}

	function authenticateUser(userPassword: Uint8Array): Uint8Array | null {
		const permissions = encodePermissions(parameters.permissions);
		const metadataMarker = new Uint8Array(parameters.isMetadataEncrypted ? 0 : 4).fill(0xff);
		const keyInput = concatBytes([padPassword(userPassword), ownerEntry, permissions, fileId, metadataMarker]);
		const fileKey = deriveKey(keyInput, keyByteCount);
		const verifier =
			revision >= 3 ? crypto.computeHash("md5", concatBytes([PASSWORD_PADDING, fileId])) : PASSWORD_PADDING;
		return matchesPasswordHash(parameters.userEntry, applyRc4Rounds(revision, fileKey, verifier)) ? fileKey : null;
	}

	return (
		authenticateUser(password) ??
		authenticateUser(applyRc4Rounds(revision, deriveKey(padPassword(password), MD5_BYTES), ownerEntry))
	);
}
