import { type ReactNode, useActionState } from "react";
import { useStore } from "zustand";
import { previewApi } from "../previewApi";
import { SAMPLE_PIN } from "../samples/samplePin";

export function VaultSection(): ReactNode {
	const status = useStore(previewApi.instance.vault.store, (state) => state.status);
	const [, startCreation, isCreating] = useActionState(previewApi.createSampleVault, undefined);
	return (
		<section>
			<h2>Vault</h2>
			<form className="actions" action={startCreation}>
				<button type="submit" disabled={status !== "absent" || isCreating}>
					Set up with the sample PIN {SAMPLE_PIN}
				</button>
			</form>
		</section>
	);
}
