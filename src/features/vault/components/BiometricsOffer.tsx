import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useShowToast } from "@/components/ui/ToastProvider";
import { BIOMETRIC_ICONS } from "@/components/vault/biometricIcons";
import type { BiometricType } from "@/platform/security";
import { useVault } from "@/stores/vaultHooks";

/** The last step of set-up. Either answer creates the vault with pin. */
export function BiometricsOffer({ type, pin }: { type: BiometricType; pin: string }): ReactNode {
	const { t } = useTranslation();
	const vault = useVault();
	const showError = useShowError();
	const showToast = useShowToast();
	const creation = useMutation({
		mutationFn: (isAccepted: boolean) =>
			vault.createVault(pin, isAccepted ? t("vault.biometrics.enablePrompt") : undefined),
		onSuccess: (_result, isAccepted) => {
			const { isEnabled } = vault.keys.biometricKey.store.getState();
			if (isAccepted && !isEnabled) showToast(t("vault.biometrics.notEnabled"), "error");
		},
		onError: showError,
	});

	function renderAnswer(isAccepted: boolean): ReactNode {
		return (
			<ActionButton
				variant={isAccepted ? "filled" : "text"}
				label={t(isAccepted ? "vault.biometrics.accept" : "vault.biometrics.decline")}
				isDisabled={creation.isPending}
				isLoading={creation.isPending && creation.variables === isAccepted}
				onPress={() => creation.mutate(isAccepted)}
			/>
		);
	}

	return (
		<StatusMessage
			illustration={<IconBadge icon={BIOMETRIC_ICONS[type]} tone="primary" size="display" />}
			title={t(`vault.biometrics.${type}`)}
			description={t("vault.biometrics.offer")}
		>
			{renderAnswer(true)}
			{renderAnswer(false)}
		</StatusMessage>
	);
}
