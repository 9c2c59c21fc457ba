import { strFromU8, strToU8 } from "fflate";
import { type Annotation, annotationSchema } from "@/domain/annotation/Annotation";
import type { EncryptedAnnotations } from "@/domain/annotation/AnnotationDraftFile";
import type { DocumentRecord } from "@/domain/document";
import { NONCE_BYTES } from "@/domain/vault/encryptedFileFormat";
import { concatBytes } from "@/lib/concatBytes";
import type { AppServices } from "@/services/AppServices";

const ADDITIONAL_DATA = "trang-annotation-draft-1";
const KEY_LABEL = "trang-annotation-draft-key-2";
const VERSION_1_SCRYPT_PARAMETERS = { cost: 2 ** 13, blockSize: 8, parallelization: 1, keyByteCount: 32 };

async function deriveDraftKey({ fileKeys, platform }: AppServices, document: DocumentRecord): Promise<Uint8Array> {
	return platform.crypto.computeHash("sha256", concatBytes([strToU8(KEY_LABEL), await fileKeys.loadFileKey(document)]));
}

function deriveVersion1Key(
	{ passwords, platform: { crypto, sandboxHost } }: AppServices,
	document: DocumentRecord,
	salt: string,
): Promise<Uint8Array> {
	const password = (passwords.getPassword(document) ?? "").normalize("NFC");
	return crypto.deriveScryptKey(password, sandboxHost.base64.decodeText(salt), VERSION_1_SCRYPT_PARAMETERS);
}

/** document is protected and unlocked. Its user password and its owner password both decrypt the result. */
export async function encryptAnnotations(
	services: AppServices,
	document: DocumentRecord,
	annotations: readonly Annotation[],
): Promise<EncryptedAnnotations> {
	const { crypto } = services.platform;
	const { base64 } = services.platform.sandboxHost;
	const nonce = crypto.getRandomBytes(NONCE_BYTES);
	const parameters = { key: await deriveDraftKey(services, document), nonce, additionalData: strToU8(ADDITIONAL_DATA) };
	const ciphertext = await crypto.encryptAesGcm(parameters, strToU8(JSON.stringify(annotations)));
	return { nonce: base64.encodeBytes(nonce), ciphertext: base64.encodeBytes(ciphertext) };
}

/** Only version 1 has salt. Returns null if authentication fails. */
export async function decryptAnnotations(
	services: AppServices,
	document: DocumentRecord,
	{ salt, nonce, ciphertext }: EncryptedAnnotations & { salt?: string },
): Promise<Annotation[] | null> {
	const { crypto } = services.platform;
	const { base64 } = services.platform.sandboxHost;
	const key = await (salt ? deriveVersion1Key(services, document, salt) : deriveDraftKey(services, document));
	const parameters = { key, nonce: base64.decodeText(nonce), additionalData: strToU8(ADDITIONAL_DATA) };
	const plaintext = await crypto.decryptAesGcm(parameters, base64.decodeText(ciphertext));
	return plaintext && annotationSchema.array().parse(JSON.parse(strFromU8(plaintext)));
}
