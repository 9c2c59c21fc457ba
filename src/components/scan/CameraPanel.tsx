import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { useShowError } from "@/components/errors/useShowError";
import type { CameraHandle } from "@/platform/Camera";
import { FrameAnalyzer } from "@/services/scan/FrameAnalyzer";
import { useServices } from "@/stores/ServicesContext";
import { useSetting } from "@/stores/settingsStore";
import { STANDARD_TIMING } from "@/theme/animations";
import { SPACING } from "@/theme/metrics";
import { CameraViewport } from "./CameraViewport";
import { CardSideChoice } from "./CardSideChoice";
import { ShutterBar } from "./ShutterBar";
import { StatusCapsule } from "./StatusCapsule";
import type { CaptureSession } from "./useCaptureSession";
import { usePageTracker } from "./usePageTracker";
import { ViewfinderControls } from "./ViewfinderControls";

const FLASH_OPACITY = 0.7;

type CameraPanelProps = {
	session: CaptureSession;
	/** False unmounts the preview, which releases the camera. */
	isActive: boolean;
	/** True stops page tracking and auto-capture, such as behind a sheet. */
	isPaused: boolean;
	/** Shown at the bottom of the preview. */
	notice: ReactNode;
	/** Shown between the preview and the shutter. */
	children: ReactNode;
	onImport: () => void;
	onClose?: () => void;
	onCameraError: (error: Error) => void;
};

export function CameraPanel(props: CameraPanelProps): ReactNode {
	const { session, isActive, isPaused, notice, children, onImport, onClose, onCameraError } = props;
	const { platform } = useServices();
	const { Preview } = platform.camera;
	const showError = useShowError();
	const cameraRef = useRef<CameraHandle>(null);
	const [isAutoCaptureOn, setIsAutoCaptureOn] = useSetting("autoCapture");
	const [analyzer] = useState(() => new FrameAnalyzer(platform));
	const flashOpacity = useSharedValue(0);
	const [isTorchOn, setIsTorchOn] = useState(false);
	const [isReady, setIsReady] = useState(false);
	if (!isActive && isReady) {
		setIsReady(false);
		setIsTorchOn(false);
	}
	const isShutterEnabled = isReady && !session.isFinishing && !(session.isRetake && session.isProcessing);
	const awaitsCardChoice = session.offersCardChoice && session.cardChoice === null;

	function handlePhotoError(error: unknown): void {
		// Auto-capture would repeat the failure for as long as the page is in view.
		setIsAutoCaptureOn(false);
		analyzer.clearCapturedFrame();
		showError(error);
	}

	function takePhoto(): void {
		if (!cameraRef.current) return;
		const storing = session.queuePhoto(cameraRef.current.takePhoto(), session.cardChoice === "backSide");
		storing.then(() => session.isRetake && session.finishSession(), handlePhotoError);
		analyzer.markFrameCaptured();
		platform.haptics.playEffect("impact");
		flashOpacity.set(FLASH_OPACITY);
		flashOpacity.set(withTiming(0, STANDARD_TIMING));
	}

	const { outline, hint } = usePageTracker({
		cameraRef,
		isEnabled: isShutterEnabled && !isPaused,
		analyzeFrame: (frameBytes) =>
			analyzer.analyzeFrame(frameBytes, {
				isAutoCaptureOn,
				lastCapture: session.isRetake ? undefined : session.lastCapture,
			}),
		onNewPage: () => {
			// A photo that is still being processed may show this same page.
			if (isAutoCaptureOn && !session.isProcessing && !awaitsCardChoice) takePhoto();
		},
	});

	return (
		<>
			<CameraViewport
				mode={session.mode}
				corners={outline?.corners ?? null}
				flashOpacity={flashOpacity}
				preview={
					isActive && (
						<Preview ref={cameraRef} isTorchOn={isTorchOn} onReady={() => setIsReady(true)} onError={onCameraError} />
					)
				}
			>
				<ViewfinderControls isTorchOn={isTorchOn} onTorchChange={setIsTorchOn} onClose={onClose} />
				<View style={styles.messages}>
					<StatusCapsule hint={awaitsCardChoice ? "cardChoice" : hint} mode={session.mode} />
					{session.offersCardChoice && <CardSideChoice choice={session.cardChoice} onChange={session.setCardChoice} />}
					{notice}
				</View>
			</CameraViewport>
			{children}
			<ShutterBar session={session} isShutterEnabled={isShutterEnabled} onShutter={takePhoto} onImport={onImport} />
		</>
	);
}

const styles = StyleSheet.create({ messages: { gap: SPACING.sm } });
