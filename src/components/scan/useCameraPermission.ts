import { useEffect, useEffectEvent, useState } from "react";
import { useShowError } from "@/components/errors/useShowError";
import type { CameraPermissionStatus } from "@/platform/Camera";
import { usePlatform } from "@/platform/PlatformContext";

export type CameraPermission = {
	/** Null until the first check completes. */
	status: CameraPermissionStatus | null;
	requestPermission: () => void;
	openSystemSettings: () => void;
};

/** Checks the permission each time isVisible becomes true, because the user can change it in the system settings. */
export function useCameraPermission(isVisible: boolean): CameraPermission {
	const { camera } = usePlatform();
	const showError = useShowError();
	const [status, setStatus] = useState<CameraPermissionStatus | null>(null);
	const checkPermission = useEffectEvent(() => camera.getPermissionStatus().then(setStatus, showError));
	useEffect(() => {
		if (isVisible) checkPermission();
	}, [isVisible]);
	return {
		status,
		requestPermission: () => camera.requestPermission().then(setStatus, showError),
		openSystemSettings: () => camera.openSystemSettings().catch(showError),
	};
}
