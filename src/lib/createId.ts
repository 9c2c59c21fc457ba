/** Returns a random UUID. On the phone, index.ts installs the crypto global. */
export function createId(): string {
	return crypto.randomUUID();
}
