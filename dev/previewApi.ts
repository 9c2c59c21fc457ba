import { createAppInstance } from "@/app/appInstance";
import { createPreviewPlatform } from "./createPreviewPlatform";
import { deviceControls } from "./deviceControls";
import { previewLifecycle } from "./standIns/previewLifecycle";

/** What the dev panel and the end-to-end tests control. */
export const previewApi = {
	controls: deviceControls,
	instance: createAppInstance(createPreviewPlatform()),
	lifecycle: previewLifecycle,
};

declare global {
	interface Window {
		previewApi: typeof previewApi;
	}
}

window.previewApi = previewApi;
