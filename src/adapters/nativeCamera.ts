import { Camera as ExpoCamera, type PermissionResponse } from "expo-camera";
import { Linking } from "react-native";
import type { Camera, CameraPermissionStatus } from "@/platform/Camera";
import { CameraPreview } from "./CameraPreview";

function convertPermission({ status, canAskAgain }: PermissionResponse): CameraPermissionStatus {
	return status === "denied" && !canAskAgain ? "blocked" : status;
}

export const nativeCamera: Camera = {
	getPermissionStatus: async () => convertPermission(await ExpoCamera.getCameraPermissionsAsync()),
	requestPermission: async () => convertPermission(await ExpoCamera.requestCameraPermissionsAsync()),
	openSystemSettings: () => Linking.openSettings(),
	Preview: CameraPreview,
};
