import { CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { type ComponentRef, type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { CameraPreviewProps } from "@/platform/Camera";
import { createCameraHandle } from "./createCameraHandle";

export function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
	const cameraRef = useRef<CameraView>(null);
	const containerRef = useRef<ComponentRef<typeof View>>(null);
	useImperativeHandle(ref, () => createCameraHandle(cameraRef, containerRef), []);
	// Auto-capture works without touches, so the screen would otherwise turn off in the middle of a book.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return (
		<View ref={containerRef} collapsable={false} style={StyleSheet.absoluteFill}>
			<CameraView
				ref={cameraRef}
				style={StyleSheet.absoluteFill}
				ratio="4:3"
				animateShutter={false}
				enableTorch={isTorchOn}
				onCameraReady={onReady}
				onMountError={({ message }) => onError(new Error(message))}
			/>
		</View>
	);
}
