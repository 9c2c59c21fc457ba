import { createStore } from "zustand";
import { persist } from "zustand/middleware";

/** The simulated phone's state. The dev panel and the end-to-end tests change it; the stand-ins read it. */
export type DeviceControls = {
	areBiometricsFailing: boolean;
	/** A file name in dev/public/photos, without its extension. */
	cameraPhoto: string;
	/** An object URL that overrides cameraPhoto. It is invalid after a reload, so it is not persisted. */
	customPhotoUrl: string | null;
	/** Each change of this value invalidates the biometric secret. */
	hasChangedFingerprints: boolean;
	isCameraDenied: boolean;
	isDiskFull: boolean;
	isMailAccountMissing: boolean;
	isOffline: boolean;
	/** File writes wait until this is false, which holds a job in its running state. */
	isStoragePaused: boolean;
};

const DEFAULT_CONTROLS: DeviceControls = {
	areBiometricsFailing: false,
	cameraPhoto: "invoice",
	customPhotoUrl: null,
	hasChangedFingerprints: false,
	isCameraDenied: false,
	isDiskFull: false,
	isMailAccountMissing: false,
	isOffline: false,
	isStoragePaused: false,
};

export const deviceControls = createStore<DeviceControls>()(
	persist(() => DEFAULT_CONTROLS, {
		name: "device-controls",
		partialize: (controls) => ({ ...controls, customPhotoUrl: null }),
	}),
);

export function waitForControls(predicate: (controls: DeviceControls) => boolean): Promise<void> {
	return new Promise((resolve) => {
		if (predicate(deviceControls.getState())) return resolve();
		const unsubscribe = deviceControls.subscribe((controls) => {
			if (!predicate(controls)) return;
			unsubscribe();
			resolve();
		});
	});
}
