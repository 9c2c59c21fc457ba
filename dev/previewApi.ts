import { createAppInstance } from "@/app/appInstance";
import type { DocumentRecord } from "@/domain/document";
import { createPreviewPlatform } from "./createPreviewPlatform";
import { deviceControls } from "./deviceControls";
import { loadSampleDocuments } from "./samples/loadSampleDocuments";
import type { SampleName } from "./samples/sampleDocuments";
import { previewLifecycle } from "./standIns/previewLifecycle";

const instance = createAppInstance(createPreviewPlatform());

/** What the dev panel and the end-to-end tests control. */
export const previewApi = {
	controls: deviceControls,
	instance,
	lifecycle: previewLifecycle,
	loadSampleDocuments: (names?: SampleName[]): Promise<DocumentRecord[]> =>
		loadSampleDocuments(instance.services, names),
};

declare global {
	interface Window {
		previewApi: typeof previewApi;
	}
}

window.previewApi = previewApi;
