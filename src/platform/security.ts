/** Small strings that the hardware keystore encrypts for this device only. On iOS they survive reinstallation. */
export interface SecureStore {
	/** Returns null for a missing item. Android also returns null for an item that it can no longer decrypt. */
	readItem(itemKey: string): Promise<string | null>;
	/** Atomic: after a crash the item has its old value or the new one. */
	writeItem(itemKey: string, value: string): Promise<void>;
	deleteItem(itemKey: string): Promise<void>;
}

export type BiometricType = "face" | "fingerprint";

/**
 * One secret that the keystore releases only after a biometric match.
 * Methods that take promptMessage show one prompt, and reject with CancellationError if the user dismisses it.
 */
export interface Biometrics {
	/** Returns null unless a biometric that can protect a key is enrolled. */
	getEnrolledType(): Promise<BiometricType | null>;
	writeSecret(secret: string, promptMessage: string): Promise<void>;
	/** Returns null if there is no secret, or if a change of enrolment has invalidated it. */
	readSecret(promptMessage: string): Promise<string | null>;
	deleteSecret(): Promise<void>;
}

export interface ScreenProtection {
	/** Blocks or allows screenshots, recordings and the app switcher's snapshot. Resolves once the change is in effect. */
	setProtected(isProtected: boolean): Promise<void>;
}
