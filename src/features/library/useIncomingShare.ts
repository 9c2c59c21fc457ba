import { useEffect, useEffectEvent } from "react";
import { useShowError } from "@/components/errors/useShowError";
import { AppError } from "@/domain/AppError";
import type { ExternalFile } from "@/platform/FilePicker";
import { useDocumentStore } from "@/stores/documentHooks";
import { useServices } from "@/stores/ServicesContext";

/** Calls onFiles with the files that other apps share, including those that launched the app. */
export function useIncomingShare(onFiles: (files: ExternalFile[]) => void): void {
	const { incomingShare } = useServices().platform;
	const showError = useShowError();
	const isReconciled = useDocumentStore((state) => state.isReconciled);
	const handleFiles = useEffectEvent(onFiles);
	const handleError = useEffectEvent((cause: unknown) =>
		showError(new AppError("fileUnreadable", "Cannot receive the shared files", { cause })),
	);
	useEffect(() => {
		// Before it reconciles, start-up clears the system cache and the temporary directory, which an import uses.
		if (isReconciled) return incomingShare.addListener({ onFiles: handleFiles, onError: handleError });
	}, [isReconciled, incomingShare]);
}
