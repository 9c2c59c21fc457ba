import { getRandomValues } from "expo-crypto";
import { createCipheriv, createDecipheriv, createHash, scrypt } from "react-native-quick-crypto";
import { createCryptoProvider } from "./createCryptoProvider";

export const nativeCrypto = createCryptoProvider({
	randomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
	createHash,
	createCipheriv,
	createDecipheriv,
	scrypt,
});
