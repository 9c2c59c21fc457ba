import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { logUnexpectedError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import { useBackButton } from "@/components/ui/useBackButton";
import type { CaptureMode } from "@/domain/document";
import { useLifecycleState } from "@/platform/PlatformContext";
import { SPACING } from "@/theme/metrics";
import { CameraPanel } from "./CameraPanel";
import { CameraUnavailableMessage } from "./CameraUnavailableMessage";
import { ModeSelector } from "./ModeSelector";
import { PhotoImportSheet } from "./PhotoImportSheet";
import { SwitchModeSheet } from "./SwitchModeSheet";
import { useCameraPermission } from "./useCameraPermission";
import { useCaptureSession } from "./useCaptureSession";
import { usePhotoImport } from "./usePhotoImport";

type CaptureViewProps = {
	/** The draft that receives the photos. Without it the user selects a mode, and the first photo creates a draft. */
	draftId?: string;
	/** Retake: one photo replaces this capture of the draft. */
	replacedCaptureId?: string;
	/** Shown until the first photo is taken. */
	notice?: ReactNode;
	/** Called when the user has finished and every photo is stored. The draft has at least one capture. */
	onDone: (draftId: string) => void;
	/** Adds a Close button. While photos are being processed, closing waits for them and calls onDone instead. */
	onClose?: () => void;
};

/** The camera and gallery import, with their permission and error states. It fills a Screen. */
export function CaptureView({ draftId, replacedCaptureId, notice, onDone, onClose }: CaptureViewProps): ReactNode {
	const { t } = useTranslation();
	const isFocused = useIsFocused();
	const isVisible = useLifecycleState() !== "background" && isFocused;
	const permission = useCameraPermission(isVisible);
	const session = useCaptureSession({ initialDraftId: draftId, replacedCaptureId, onDone });
	const photoImport = usePhotoImport(session);
	const [requestedMode, setRequestedMode] = useState<CaptureMode | null>(null);
	const [hasCameraFailed, setHasCameraFailed] = useState(false);
	if (hasCameraFailed && !isVisible) setHasCameraFailed(false);

	const hasPages = session.pageCount > 0;
	const closeView = onClose && session.isProcessing ? session.finishSession : onClose;
	const defersClosing = onClose !== undefined && session.isProcessing && !photoImport.isSheetOpen;
	useBackButton(isFocused && defersClosing, session.finishSession);
	const isCameraUnavailable = hasCameraFailed || (permission.status !== null && permission.status !== "granted");

	return (
		<>
			{isCameraUnavailable ? (
				<>
					{closeView && <TopBar navigationAction="close" onNavigate={closeView} />}
					<CameraUnavailableMessage
						permission={permission}
						onRetry={() => setHasCameraFailed(false)}
						onImport={photoImport.pickPhotos}
					/>
					<View style={styles.footer}>
						{!hasPages && notice}
						{hasPages && !draftId && (
							<ActionButton
								variant="text"
								label={t("scan.reviewPages", { count: session.pageCount })}
								onPress={session.finishSession}
							/>
						)}
					</View>
				</>
			) : (
				<CameraPanel
					session={session}
					isActive={isVisible && permission.status === "granted"}
					isPaused={photoImport.isSheetOpen || requestedMode !== null}
					notice={!hasPages && notice}
					onImport={photoImport.pickPhotos}
					onClose={closeView}
					onCameraError={(error) => {
						logUnexpectedError(error);
						setHasCameraFailed(true);
					}}
				>
					{draftId ? (
						<Typography color="textSecondary" isCentered style={styles.caption}>
							{t(session.isRetake ? "scan.retaking" : "scan.addingPages")}
						</Typography>
					) : (
						<ModeSelector mode={session.mode} onChange={hasPages ? setRequestedMode : session.startNewDraft} />
					)}
				</CameraPanel>
			)}
			<PhotoImportSheet photoImport={photoImport} />
			{requestedMode && (
				<SwitchModeSheet session={session} mode={requestedMode} onClose={() => setRequestedMode(null)} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
	caption: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
