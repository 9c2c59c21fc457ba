import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShowError } from "@/components/errors/useShowError";
import { useLifecycleState } from "@/platform/PlatformContext";
import type { BiometricType } from "@/platform/security";
import { useBiometricType, useVault, useVaultStore } from "@/stores/vaultHooks";

export type BiometricUnlock = { type: BiometricType; showPrompt: () => void };

/** Prompts once each time the user arrives at the locked vault. Returns null if biometrics are off or unavailable. */
export function useBiometricUnlock(): BiometricUnlock | null {
	const { t } = useTranslation();
	const vault = useVault();
	const showError = useShowError();
	const type = useBiometricType();
	const { isEnabled } = useStore(vault.keys.biometricKey.store);
	const isLocked = useVaultStore((state) => state.status === "ready" && state.session === null);
	const isFocused = useIsFocused();
	const lifecycleState = useLifecycleState();
	const { mutate, isPending } = useMutation({
		mutationFn: () => vault.unlockWithBiometrics(t("vault.biometrics.unlockPrompt")),
		onError: showError,
	});

	function showPrompt(): void {
		if (!isPending) mutate();
	}

	const isPromptDue = useRef(true);
	const handleBlur = useEffectEvent(() => {
		// A prompt can itself move the app to the background, and returning from that must not show another.
		if (!isPending) isPromptDue.current = true;
	});
	const handleFocus = useEffectEvent(() => {
		const canPrompt = isEnabled && isLocked && vault.keys.attempts.getRemainingLockoutMs() === 0;
		if (isPromptDue.current && canPrompt) showPrompt();
		isPromptDue.current = false;
	});
	useEffect(() => {
		if (!isFocused || lifecycleState === "background") handleBlur();
		else if (lifecycleState === "active") handleFocus();
	}, [isFocused, lifecycleState]);

	return isEnabled && type ? { type, showPrompt } : null;
}
