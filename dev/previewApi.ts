import { startAppInstance } from "@/app/appInstance";
import type { DocumentRecord } from "@/domain/document";
import { createPreviewPlatform } from "./createPreviewPlatform";
import { deviceControls } from "./deviceControls";
import { loadSampleDocuments } from "./samples/loadSampleDocuments";
import type { SampleName } from "./samples/sampleDocuments";
import { SAMPLE_PIN } from "./samples/samplePin";
import { shareFilesWithApp } from "./standIns/previewIncomingShare";
import { previewLifecycle } from "./standIns/previewLifecycle";

const instance = startAppInstance(createPreviewPlatform());

/** What the dev panel and the end-to-end tests control. */
export const previewApi = {
	controls: deviceControls,
	createSampleVault: async (): Promise<void> => {
		await instance.vault.keys.createKey(SAMPLE_PIN);
		await instance.vault.loadVault();
	},
	instance,
	lifecycle: previewLifecycle,
	loadSampleDocuments: (names?: SampleName[]): Promise<DocumentRecord[]> =>
		loadSampleDocuments(instance.services, names),
	shareFilesWithApp,
};

declare global {
	interface Window {
		previewApi: typeof previewApi;
	}
}

window.previewApi = previewApi;
