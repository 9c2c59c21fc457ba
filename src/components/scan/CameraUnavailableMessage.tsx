import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Image from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { CameraPermission } from "./useCameraPermission";

type CameraUnavailableMessageProps = { permission: CameraPermission; onRetry: () => void; onImport: () => void };

/** Explains why there is no preview: the permission is missing or, if it is granted, the camera failed to start. */
export function CameraUnavailableMessage({ permission, onRetry, onImport }: CameraUnavailableMessageProps): ReactNode {
	const { t } = useTranslation();
	const { status, requestPermission, openSystemSettings } = permission;
	const importButton = <ActionButton variant="outlined" icon={Image} label={t("scan.import")} onPress={onImport} />;
	if (status === "granted") {
		return (
			<StatusMessage
				illustration={<IconBadge icon={CameraOff} tone="error" size="display" />}
				title={t("scan.cameraFailedTitle")}
				description={t("scan.cameraFailedDescription")}
			>
				<ActionButton label={t("common.retry")} onPress={onRetry} />
				{importButton}
			</StatusMessage>
		);
	}
	const isUndetermined = status === "undetermined";
	return (
		<StatusMessage
			illustration={<IconBadge icon={isUndetermined ? Camera : CameraOff} tone="primary" size="display" />}
			title={t(isUndetermined ? "scan.permissionTitle" : "scan.permissionDeniedTitle")}
			description={t("scan.permissionDescription")}
		>
			{status !== "blocked" && <ActionButton label={t("scan.allowCamera")} onPress={requestPermission} />}
			{!isUndetermined && (
				<ActionButton
					variant={status === "blocked" ? "filled" : "outlined"}
					label={t("scan.openSettings")}
					onPress={openSystemSettings}
				/>
			)}
			{importButton}
		</StatusMessage>
	);
}
