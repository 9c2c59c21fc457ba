import { AppError } from "@/domain/AppError";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { BiometricKey } from "./BiometricKey";
import { PinAttempts } from "./PinAttempts";
import { VAULT_DIRECTORY, VAULT_MARKER_PATH } from "./vaultPaths";
import { deleteWrappedKey, KEY_BYTES, readWrappedKey, unwrapKey, writeWrappedKey } from "./wrappedKey";

/** Creates, releases and destroys the master key. It keeps no key in memory. */
export class VaultKeys {
	readonly attempts: PinAttempts;
	readonly biometricKey: BiometricKey;

	constructor(private readonly platform: DevicePlatform) {
		this.attempts = new PinAttempts(platform.secureStore);
		this.biometricKey = new BiometricKey(platform);
	}

	/** Files decide this, not the keystore, whose items outlive an installation on iOS and can be unreadable on Android. */
	async hasVault(): Promise<boolean> {
		return (await this.platform.files.listDirectory(VAULT_DIRECTORY)).length > 0;
	}

	/** Rejects if a keystore item of the existing vault cannot be read. */
	async loadState(): Promise<void> {
		await Promise.all([readWrappedKey(this.platform), this.attempts.loadAttempts(), this.biometricKey.loadState()]);
	}

	async createKey(pin: string): Promise<Uint8Array> {
		const { crypto, files } = this.platform;
		if (await this.hasVault()) {
			throw new AppError("vaultKeyUnavailable", `A new key would orphan the files in directory ${VAULT_DIRECTORY}`);
		}
		await assertFreeSpace(files);
		await this.deleteKeys();
		const masterKey = crypto.getRandomBytes(KEY_BYTES);
		await writeWrappedKey(this.platform, masterKey, pin);
		await files.writeText(VAULT_MARKER_PATH, "");
		return masterKey;
	}

	/** Counts towards the lockout. Rejects with the code "vaultPinWrong" or "vaultLockedOut". */
	async releaseKey(pin: string): Promise<Uint8Array> {
		const wrappedKey = await readWrappedKey(this.platform);
		return this.attempts.runAttempt(() => unwrapKey(this.platform, wrappedKey, pin));
	}

	verifyPin(pin: string): Promise<void> {
		return this.runWithKey(pin, async () => {});
	}

	changePin(currentPin: string, newPin: string): Promise<void> {
		return this.runWithKey(currentPin, (masterKey) => writeWrappedKey(this.platform, masterKey, newPin));
	}

	enableBiometrics(pin: string, promptMessage: string): Promise<void> {
		return this.runWithKey(pin, (masterKey) => this.biometricKey.writeKey(masterKey, promptMessage));
	}

	async deleteKeys(): Promise<void> {
		await this.biometricKey.deleteKey();
		await deleteWrappedKey(this.platform);
		await this.attempts.clearAttempts();
	}

	private async runWithKey(pin: string, operation: (masterKey: Uint8Array) => Promise<void>): Promise<void> {
		const masterKey = await this.releaseKey(pin);
		await operation(masterKey).finally(() => masterKey.fill(0));
	}
}
