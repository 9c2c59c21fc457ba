import { TEMPORARY_DIRECTORY } from "@/services/storage/temporaryFiles";

export const VAULT_DIRECTORY = "vault";

/** Written at set-up. Keystore items without it belong to an earlier installation. */
export const VAULT_MARKER_PATH = `${VAULT_DIRECTORY}/marker`;

/** Holds the plaintext that a native library needs as a file, for the duration of one call. */
export const PLAINTEXT_DIRECTORY = `${TEMPORARY_DIRECTORY}/vault`;

/** Holds the decrypted copy of a shared document, until the first lock after the share. */
export const SHARED_COPY_DIRECTORY = `${TEMPORARY_DIRECTORY}/vault-shared`;

/** Converts a path in EncryptedFileStorage to the path of its ciphertext in the device's FileStorage. */
export function getStoredPath(path: string): string {
	return `${VAULT_DIRECTORY}/files/${path}`;
}
