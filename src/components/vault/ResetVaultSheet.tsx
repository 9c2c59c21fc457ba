import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShowError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { ToggleRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useShowToast } from "@/components/ui/ToastProvider";
import { useVault } from "@/stores/vaultHooks";

export function ResetVaultSheet({ onClose }: { onClose: () => void }): ReactNode {
	const { t } = useTranslation();
	const vault = useVault();
	const showError = useShowError();
	const showToast = useShowToast();
	const hasBiometricKey = useStore(vault.keys.biometricKey.store).isEnabled;
	const [isAcknowledged, setIsAcknowledged] = useState(false);
	const reset = useMutation({
		mutationFn: () => vault.resetVault(),
		onSuccess: () => {
			showToast(t("vault.reset.done"));
			onClose();
		},
		onError: showError,
	});
	return (
		<ModalSheet title={t("vault.reset.title")} description={t("vault.reset.description")} onClose={onClose}>
			{hasBiometricKey && <Banner tone="warning" message={t("vault.reset.biometricsHint")} />}
			<RowCard>
				<ToggleRow label={t("vault.reset.acknowledgement")} isOn={isAcknowledged} onChange={setIsAcknowledged} />
			</RowCard>
			<ActionButton
				variant="destructive"
				label={t("vault.reset.confirm")}
				isDisabled={!isAcknowledged}
				isLoading={reset.isPending}
				onPress={() => reset.mutate()}
			/>
			<ActionButton variant="outlined" label={t("common.cancel")} onPress={onClose} />
		</ModalSheet>
	);
}
