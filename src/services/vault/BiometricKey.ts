import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/AppError";
import { CancellationError } from "@/lib/cancellation";
import type { DevicePlatform } from "@/platform/DevicePlatform";

/** Present while the biometric copy exists, which cannot be tested without a prompt. */
const ENABLED_ITEM_KEY = "vault-biometrics";

function rethrowBiometricError(cause: unknown): never {
	if (cause instanceof CancellationError) throw cause;
	throw new AppError("vaultBiometricsFailed", "The biometric prompt ended without a match", { cause });
}

/** The replaceable copy of the master key that a fingerprint or face releases. */
export class BiometricKey {
	readonly store: StoreApi<{ isEnabled: boolean }> = createStore<{ isEnabled: boolean }>(() => ({ isEnabled: false }));

	constructor(private readonly platform: DevicePlatform) {}

	async loadState(): Promise<void> {
		this.store.setState({ isEnabled: (await this.platform.secureStore.readItem(ENABLED_ITEM_KEY)) !== null });
	}

	async writeKey(masterKey: Uint8Array, promptMessage: string): Promise<void> {
		const { biometrics, sandboxHost, secureStore } = this.platform;
		await biometrics.writeSecret(sandboxHost.base64.encodeBytes(masterKey), promptMessage).catch(rethrowBiometricError);
		await secureStore.writeItem(ENABLED_ITEM_KEY, "true");
		this.store.setState({ isEnabled: true });
	}

	/** A change of enrolment turns biometrics off: the new fingerprint may be someone else's, so only the PIN restores it. */
	async readKey(promptMessage: string): Promise<Uint8Array> {
		const secret = await this.platform.biometrics.readSecret(promptMessage).catch(rethrowBiometricError);
		if (secret !== null) return this.platform.sandboxHost.base64.decodeText(secret);
		await this.deleteKey();
		throw new AppError("vaultBiometricsChanged", "readSecret returned null while biometrics were enabled");
	}

	async deleteKey(): Promise<void> {
		await this.platform.biometrics.deleteSecret();
		await this.platform.secureStore.deleteItem(ENABLED_ITEM_KEY);
		this.store.setState({ isEnabled: false });
	}
}
