import {
	AuthenticationType,
	authenticateAsync,
	getEnrolledLevelAsync,
	SecurityLevel,
	supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from "expo-secure-store";
import { Platform } from "react-native";
import { CancellationError } from "@/lib/cancellation";
import type { Biometrics } from "@/platform/security";

/**
 * expo-secure-store has no error code for a dismissed prompt, only these texts. Android's code 5 means that the system
 * closed the prompt, as it does when the screen turns off.
 */
const DISMISSAL_MESSAGE = /User canceled|Unknown error \(code: 5\)/;
const ITEM_KEY = "secret";
/** The service is separate because Android deletes a service's keystore entry once it is invalidated. */
const ITEM_OPTIONS = {
	keychainService: "trang.vault.biometrics",
	keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
	requireAuthentication: true,
};

function rethrowPromptError(error: Error): never {
	throw DISMISSAL_MESSAGE.test(error.message) ? new CancellationError() : error;
}

async function confirmBiometrics(promptMessage: string): Promise<void> {
	const result = await authenticateAsync({ promptMessage, disableDeviceFallback: true, fallbackLabel: "" });
	if (result.success) return;
	if (result.error.endsWith("_cancel")) throw new CancellationError();
	throw new Error(`authenticateAsync failed with error ${result.error}`);
}

export const nativeBiometrics: Biometrics = {
	getEnrolledType: async () => {
		if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
		// Android lists the hardware, whose face unlock is usually too weak to protect a key.
		const hasFingerprint = (await supportedAuthenticationTypesAsync()).includes(AuthenticationType.FINGERPRINT);
		return hasFingerprint ? "fingerprint" : "face";
	},
	writeSecret: async (secret, authenticationPrompt) => {
		// Android prompts for every write. iOS prompts only to update an item, so it gets a new item and an explicit prompt.
		await deleteItemAsync(ITEM_KEY, ITEM_OPTIONS);
		if (Platform.OS === "ios") await confirmBiometrics(authenticationPrompt);
		await setItemAsync(ITEM_KEY, secret, { ...ITEM_OPTIONS, authenticationPrompt }).catch(rethrowPromptError);
	},
	readSecret: (authenticationPrompt) =>
		getItemAsync(ITEM_KEY, { ...ITEM_OPTIONS, authenticationPrompt }).catch(rethrowPromptError),
	deleteSecret: () => deleteItemAsync(ITEM_KEY, ITEM_OPTIONS),
};
