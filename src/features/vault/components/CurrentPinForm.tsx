import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLockoutSeconds } from "../hooks/useLockoutSeconds";
import { PinForm, type PinFormProps } from "./PinForm";

function formatCountdown(totalSeconds: number): string {
	return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

/** A PinForm for the existing PIN. It is blocked, with a countdown, during a lockout. */
export function CurrentPinForm({ icon, ...formProps }: Omit<PinFormProps, "blockedMessage">): ReactNode {
	const { t } = useTranslation();
	const lockoutSeconds = useLockoutSeconds();
	const blockedMessage = lockoutSeconds > 0 ? t("vault.lockout", { time: formatCountdown(lockoutSeconds) }) : undefined;
	return <PinForm {...formProps} icon={blockedMessage ? Timer : icon} blockedMessage={blockedMessage} />;
}
