import type { CameraPictureOptions, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import type { ComponentRef, RefObject } from "react";
import { Platform, type View } from "react-native";
import { toByteArray } from "react-native-quick-base64";
import { captureRef } from "react-native-view-shot";
import { AppError } from "@/domain/AppError";
import { createSerialQueue } from "@/lib/createSerialQueue";
import type { CameraHandle } from "@/platform/Camera";
import { convertToJpeg } from "./convertToJpeg";

const CAPTURE_TIMEOUT_MS = 15_000;
const FRAME_SIZE_PIXELS = { width: 480, height: 640 };
const FRAME_QUALITY = 0.7;

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

/** Returns the URI of a still. On Android a capture never settles while the camera is unbound, hence the timeout. */
function captureStill(camera: CameraView | null, options: CameraPictureOptions): Promise<string> {
	return new Promise((resolve, reject) => {
		if (!camera) throw new Error("camera is null because the preview is unmounted");
		const timer = setTimeout(
			() => reject(new AppError("timeout", `takePictureAsync exceeded ${CAPTURE_TIMEOUT_MS} ms`)),
			CAPTURE_TIMEOUT_MS,
		);
		camera
			.takePictureAsync(options)
			.then((picture) => resolve(picture.uri))
			.catch(reject)
			.finally(() => clearTimeout(timer));
	});
}

/** Returns a downscaled copy of the still at stillUri and deletes the still. */
async function convertStillToFrame(stillUri: string): Promise<Uint8Array> {
	const frame = await convertToJpeg(stillUri, FRAME_SIZE_PIXELS.height).finally(() => new File(stillUri).delete());
	const frameFile = new File(frame.uri);
	return frameFile.bytes().finally(() => frameFile.delete());
}

async function captureViewFrame(containerRef: ViewRef): Promise<Uint8Array> {
	// The default result is a temporary file, which the library may write to external storage.
	const base64 = await captureRef(containerRef, {
		...FRAME_SIZE_PIXELS,
		format: "jpg",
		quality: FRAME_QUALITY,
		result: "base64",
		handleGLSurfaceViewOnAndroid: true,
	});
	return toByteArray(base64);
}

/** containerRef is the view that wraps the camera of cameraRef. */
export function createCameraHandle(cameraRef: RefObject<CameraView | null>, containerRef: ViewRef): CameraHandle {
	// iOS rejects a capture that overlaps another.
	const enqueueCapture = createSerialQueue();

	// expo-camera has no frame callback. A view snapshot contains the preview on Android, but is black on iOS.
	async function captureFrame(): Promise<Uint8Array> {
		if (Platform.OS === "android") return captureViewFrame(containerRef);
		const options = { quality: FRAME_QUALITY, shutterSound: false };
		return convertStillToFrame(await enqueueCapture(() => captureStill(cameraRef.current, options)));
	}

	return {
		// skipProcessing saves a re-encode on Android. FileTransfer.importPhoto applies the EXIF orientation.
		// For the shutter sound, Android allocates a player per photo and never releases it.
		takePhoto: () =>
			enqueueCapture(() => captureStill(cameraRef.current, { skipProcessing: true, shutterSound: false })),
		sampleFrame: () => captureFrame().catch(() => null),
	};
}
