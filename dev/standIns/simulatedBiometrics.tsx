import type { ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { CancellationError } from "@/lib/cancellation";
import type { Biometrics } from "@/platform/security";
import { deviceControls } from "../deviceControls";
import { localStorageStores } from "./localStorageStores";
import "./simulatedBiometrics.css";

const SECRET_KEY = "secret";

type Prompt = { message: string; onAnswer: (isTouched: boolean) => void };

const secretStore = localStorageStores.openStore("biometrics");
const promptStore = createStore<{ prompt: Prompt | null }>(() => ({ prompt: null }));

// Like the phone's keystore, a change of enrolment destroys the secret.
deviceControls.subscribe((controls, previousControls) => {
	if (controls.hasChangedFingerprints !== previousControls.hasChangedFingerprints) secretStore.removeKey(SECRET_KEY);
});

async function showPrompt(message: string): Promise<void> {
	const isTouched = await new Promise<boolean>((onAnswer) => promptStore.setState({ prompt: { message, onAnswer } }));
	promptStore.setState({ prompt: null });
	if (!isTouched) throw new CancellationError();
	if (deviceControls.getState().areBiometricsFailing) throw new Error("areBiometricsFailing is true");
}

export const simulatedBiometrics: Biometrics = {
	getEnrolledType: async () => "fingerprint",
	writeSecret: async (secret, promptMessage) => {
		await showPrompt(promptMessage);
		secretStore.setString(SECRET_KEY, secret);
	},
	readSecret: async (promptMessage) => {
		const secret = secretStore.getString(SECRET_KEY) ?? null;
		if (secret !== null) await showPrompt(promptMessage);
		return secret;
	},
	deleteSecret: async () => secretStore.removeKey(SECRET_KEY),
};

/** Covers the phone like the system's dialog. */
export function SimulatedBiometricPrompt(): ReactNode {
	const { prompt } = useStore(promptStore);
	if (!prompt) return null;
	return (
		<div className="biometric-prompt">
			<section role="alertdialog" aria-label="Simulated fingerprint prompt">
				<small>Simulated fingerprint prompt</small>
				<strong>{prompt.message}</strong>
				<button type="button" onClick={() => prompt.onAnswer(true)}>
					Touch the sensor
				</button>
				<button type="button" onClick={() => prompt.onAnswer(false)}>
					Cancel
				</button>
			</section>
		</div>
	);
}
