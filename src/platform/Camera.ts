import type { ComponentType, Ref } from "react";

/** "denied" can be requested again; "blocked" can be changed only in the system settings. */
export type CameraPermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export type CameraHandle = {
	/** Returns the URI of a full-resolution photo, for FileTransfer.importPhoto. */
	takePhoto(): Promise<string>;
	/**
	 * Returns a small JPEG of the preview, oriented as on screen, or null if no frame is available.
	 * A call takes up to about a second on iOS. Await each call before the next.
	 */
	sampleFrame(): Promise<Uint8Array | null>;
};

export type CameraPreviewProps = {
	ref: Ref<CameraHandle>;
	isTorchOn: boolean;
	/** CameraHandle is usable only after this callback. */
	onReady: () => void;
	onError: (error: Error) => void;
};

export interface Camera {
	getPermissionStatus(): Promise<CameraPermissionStatus>;
	requestPermission(): Promise<CameraPermissionStatus>;
	openSystemSettings(): Promise<void>;
	/** Fills its parent, which must have a 3:4 aspect ratio. */
	Preview: ComponentType<CameraPreviewProps>;
}
