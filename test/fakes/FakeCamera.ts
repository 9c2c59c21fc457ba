import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import type { Camera, CameraPermissionStatus, CameraPreviewProps } from "@/platform/Camera";
import type { FakeFileTransfer } from "./FakeFileTransfer";

export type FakeCamera = Camera & { permissionStatus: CameraPermissionStatus; photo: Uint8Array | Promise<Uint8Array> };

export function createFakeCamera(fileTransfer: FakeFileTransfer): FakeCamera {
	// biome-ignore lint/correctness/noComponentHookFactories: created once per platform, so its identity is stable.
	function Preview({ ref, onReady }: CameraPreviewProps): null {
		useImperativeHandle(ref, () => ({
			sampleFrame: async () => null,
			takePhoto: async () => {
				const uri = `file:///cache/Camera/${crypto.randomUUID()}.jpg`;
				const photo = await camera.photo;
				fileTransfer.bytesByUri.set(uri, photo);
				return uri;
			},
		}));
		const reportReady = useEffectEvent(onReady);
		useEffect(() => reportReady(), []);
		return null;
	}
	const camera: FakeCamera = {
		permissionStatus: "granted",
		photo: new Uint8Array(),
		getPermissionStatus: async () => camera.permissionStatus,
		requestPermission: async () => camera.permissionStatus,
		openSystemSettings: async () => {},
		Preview,
	};
	return camera;
}
