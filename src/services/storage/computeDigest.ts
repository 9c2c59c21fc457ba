import type { CryptoProvider } from "@/platform/CryptoProvider";

/** Returns the native SHA-256 digest as a comparable string. A loop over the bytes takes seconds on Hermes. */
export function computeDigest(crypto: CryptoProvider, bytes: Uint8Array): string {
	return crypto.computeHash("sha256", bytes).join();
}
