import { strToU8 } from "fflate";
import { z } from "zod";
import { AppError } from "@/domain/AppError";
import { NONCE_BYTES } from "@/domain/vault/encryptedFileFormat";
import { isValidPin, PIN_LENGTH } from "@/domain/vault/pinPolicy";
import type { GcmParameters } from "@/platform/CryptoProvider";
import type { DevicePlatform } from "@/platform/DevicePlatform";

export const KEY_BYTES = 32;

const ITEM_KEY = "vault-key";
const FORMAT_VERSION = 1;
const SALT_BYTES = 16;
const ADDITIONAL_DATA = "trang-vault-key-1";
/** Takes 32 MiB. Each record stores its parameters, so raising them keeps existing vaults readable. */
const SCRYPT_PARAMETERS = { cost: 2 ** 15, blockSize: 8, parallelization: 3 };

const wrappedKeySchema = z.object({
	formatVersion: z.literal(FORMAT_VERSION),
	scrypt: z.object({ cost: z.int().positive(), blockSize: z.int().positive(), parallelization: z.int().positive() }),
	salt: z.base64(),
	nonce: z.base64(),
	ciphertext: z.base64(),
});
type WrappedKey = z.infer<typeof wrappedKeySchema>;

async function runWithPinKey<Result>(
	{ crypto, sandboxHost: { base64 } }: DevicePlatform,
	{ scrypt, salt, nonce }: Pick<WrappedKey, "scrypt" | "salt" | "nonce">,
	pin: string,
	operation: (parameters: GcmParameters) => Promise<Result>,
): Promise<Result> {
	const key = await crypto.deriveScryptKey(pin, base64.decodeText(salt), { ...scrypt, keyByteCount: KEY_BYTES });
	try {
		return await operation({ key, nonce: base64.decodeText(nonce), additionalData: strToU8(ADDITIONAL_DATA) });
	} finally {
		key.fill(0);
	}
}

/** Rejects with the code "vaultKeyUnavailable" if the item is missing, unreadable or of a later format. */
export async function readWrappedKey({ secureStore }: DevicePlatform): Promise<WrappedKey> {
	try {
		return wrappedKeySchema.parse(JSON.parse((await secureStore.readItem(ITEM_KEY)) ?? "null"));
	} catch (cause) {
		throw new AppError("vaultKeyUnavailable", `itemKey ${ITEM_KEY} is missing or unreadable`, { cause });
	}
}

/** Wraps masterKey under pin and replaces the stored item in one atomic write. */
export async function writeWrappedKey(platform: DevicePlatform, masterKey: Uint8Array, pin: string): Promise<void> {
	if (!isValidPin(pin)) throw new RangeError(`pin must have PIN_LENGTH ${PIN_LENGTH} digits`);
	const { crypto, secureStore } = platform;
	const { base64 } = platform.sandboxHost;
	const fields = {
		scrypt: SCRYPT_PARAMETERS,
		salt: base64.encodeBytes(crypto.getRandomBytes(SALT_BYTES)),
		nonce: base64.encodeBytes(crypto.getRandomBytes(NONCE_BYTES)),
	};
	const bytes = await runWithPinKey(platform, fields, pin, (parameters) => crypto.encryptAesGcm(parameters, masterKey));
	const wrappedKey: WrappedKey = { formatVersion: FORMAT_VERSION, ...fields, ciphertext: base64.encodeBytes(bytes) };
	await secureStore.writeItem(ITEM_KEY, JSON.stringify(wrappedKey));
}

/** Returns the master key, or null if pin is wrong. The wrapped key is the only verifier of the PIN. */
export function unwrapKey(platform: DevicePlatform, wrappedKey: WrappedKey, pin: string): Promise<Uint8Array | null> {
	const bytes = platform.sandboxHost.base64.decodeText(wrappedKey.ciphertext);
	return runWithPinKey(platform, wrappedKey, pin, (parameters) => platform.crypto.decryptAesGcm(parameters, bytes));
}

export function deleteWrappedKey({ secureStore }: DevicePlatform): Promise<void> {
	return secureStore.deleteItem(ITEM_KEY);
}
