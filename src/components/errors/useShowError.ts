import { useTranslation } from "react-i18next";
import { useShowToast } from "@/components/ui/ToastProvider";
import { AppError } from "@/domain/AppError";
import { CancellationError } from "@/lib/cancellation";
import { usePlatform } from "@/platform/PlatformContext";
import { getErrorMessage } from "./getErrorMessage";

/** Writes an error that has no specific message for users to the developer console. */
export function logUnexpectedError(error: unknown): void {
	if (!(error instanceof AppError || error instanceof CancellationError)) console.warn(error);
}

/** Returns a rejection handler that shows the error in a toast. It ignores cancellation. */
export function useShowError(): (error: unknown) => void {
	const { t } = useTranslation();
	const { haptics } = usePlatform();
	const showToast = useShowToast();
	return (error) => {
		if (error instanceof CancellationError) return;
		logUnexpectedError(error);
		haptics.playEffect("error");
		showToast(getErrorMessage(t, error), "error");
	};
}
