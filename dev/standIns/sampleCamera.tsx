import { type ReactNode, useImperativeHandle } from "react";
import { useStore } from "zustand";
import type { Camera, CameraPermissionStatus, CameraPreviewProps } from "@/platform/Camera";
import { type DeviceControls, deviceControls } from "../deviceControls";
import { encodeJpeg } from "./encodeJpeg";
import { runInBackground } from "./previewLifecycle";

/** iOS samples a frame with a still capture, which takes about this long. */
const FRAME_LATENCY_MS = 700;
const FRAME_SIDE_PIXELS = 640;

function getPhotoUrl({ cameraPhoto, customPhotoUrl }: DeviceControls): string {
	return customPhotoUrl ?? `/photos/${cameraPhoto}.jpg`;
}

async function getPermissionStatus(): Promise<CameraPermissionStatus> {
	return deviceControls.getState().isCameraDenied ? "blocked" : "granted";
}

function SamplePreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
	const photoUrl = useStore(deviceControls, getPhotoUrl);
	useImperativeHandle(ref, () => ({
		takePhoto: async () => getPhotoUrl(deviceControls.getState()),
		sampleFrame: async () => {
			await new Promise((resolve) => setTimeout(resolve, FRAME_LATENCY_MS));
			return (await encodeJpeg(getPhotoUrl(deviceControls.getState()), FRAME_SIDE_PIXELS)).bytes;
		},
	}));
	return (
		<img
			src={photoUrl}
			alt=""
			draggable={false}
			onLoad={onReady}
			onError={() => onError(new Error(`photoUrl ${photoUrl} failed to load`))}
			style={{ width: "100%", height: "100%", filter: isTorchOn ? "brightness(1.2)" : undefined }}
		/>
	);
}

export const sampleCamera: Camera = {
	getPermissionStatus,
	requestPermission: getPermissionStatus,
	// Simulates a user who grants the permission in the system settings and returns.
	openSystemSettings: () => runInBackground(async () => void deviceControls.setState({ isCameraDenied: false })),
	Preview: SamplePreview,
};
