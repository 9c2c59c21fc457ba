import { strFromU8, strToU8 } from "fflate";
import { type Annotation, annotationSchema } from "@/domain/annotation/Annotation";
import type { EncryptedAnnotations } from "@/domain/annotation/AnnotationDraftFile";
import { NONCE_BYTES } from "@/domain/vault/encryptedFileFormat";
import type { GcmParameters } from "@/platform/CryptoProvider";
import type { DevicePlatform } from "@/platform/DevicePlatform";

const SALT_BYTES = 16;
const ADDITIONAL_DATA = "trang-annotation-draft-1";
/** Runs after every edit. A higher cost would add nothing, because the PDF's own password check is cheaper. */
const SCRYPT_PARAMETERS = { cost: 2 ** 13, blockSize: 8, parallelization: 1, keyByteCount: 32 };

async function deriveParameters(
	{ crypto, sandboxHost: { base64 } }: DevicePlatform,
	{ salt, nonce }: Omit<EncryptedAnnotations, "ciphertext">,
	password: string,
): Promise<GcmParameters> {
	const key = await crypto.deriveScryptKey(password.normalize("NFC"), base64.decodeText(salt), SCRYPT_PARAMETERS);
	return { key, nonce: base64.decodeText(nonce), additionalData: strToU8(ADDITIONAL_DATA) };
}

export async function encryptAnnotations(
	platform: DevicePlatform,
	annotations: readonly Annotation[],
	password: string,
): Promise<EncryptedAnnotations> {
	const { crypto } = platform;
	const { base64 } = platform.sandboxHost;
	const salt = base64.encodeBytes(crypto.getRandomBytes(SALT_BYTES));
	const nonce = base64.encodeBytes(crypto.getRandomBytes(NONCE_BYTES));
	const parameters = await deriveParameters(platform, { salt, nonce }, password);
	const ciphertext = await crypto.encryptAesGcm(parameters, strToU8(JSON.stringify(annotations)));
	return { salt, nonce, ciphertext: base64.encodeBytes(ciphertext) };
}

/** Returns null for another password than the one used to encrypt. A PDF opens with its user or its owner password. */
export async function decryptAnnotations(
	platform: DevicePlatform,
	encrypted: EncryptedAnnotations,
	password: string,
): Promise<Annotation[] | null> {
	const parameters = await deriveParameters(platform, encrypted, password);
	const ciphertext = platform.sandboxHost.base64.decodeText(encrypted.ciphertext);
	const plaintext = await platform.crypto.decryptAesGcm(parameters, ciphertext);
	return plaintext && annotationSchema.array().parse(JSON.parse(strFromU8(plaintext)));
}
