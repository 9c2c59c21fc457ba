import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ActionButton } from "@/components/ui/ActionButton";
import { BIOMETRIC_ICONS } from "@/components/vault/biometricIcons";
import { ResetVaultSheet } from "@/components/vault/ResetVaultSheet";
import type { VaultState } from "@/services/vault/Vault";
import { useVault, useVaultStore } from "@/stores/vaultHooks";
import type { BiometricUnlock } from "../hooks/useBiometricUnlock";
import { CurrentPinForm } from "./CurrentPinForm";

function getUnlockReason({ pendingFiles, pendingMove }: VaultState): "import" | "move" | "view" {
	if (pendingFiles.length > 0) return "import";
	return pendingMove ? "move" : "view";
}

export function UnlockForm({ biometricUnlock }: { biometricUnlock: BiometricUnlock | null }): ReactNode {
	const { t } = useTranslation();
	const vault = useVault();
	const reason = useVaultStore(getUnlockReason);
	const hasFailedAttempt = useStore(vault.keys.attempts.store, (state) => state.failedAttemptCount > 0);
	const [isResetOpen, setIsResetOpen] = useState(false);
	const biometricKey = biometricUnlock && {
		icon: BIOMETRIC_ICONS[biometricUnlock.type],
		label: t(`vault.biometrics.${biometricUnlock.type}`),
		onPress: biometricUnlock.showPrompt,
	};
	return (
		<>
			<CurrentPinForm
				icon={ShieldCheck}
				title={t("vault.lockedTitle")}
				description={t(`vault.unlockReasons.${reason}`)}
				extraKey={biometricKey ?? undefined}
				footer={
					hasFailedAttempt && (
						<ActionButton variant="text" label={t("vault.pin.forgot")} onPress={() => setIsResetOpen(true)} />
					)
				}
				onSubmit={(pin) => vault.unlockWithPin(pin)}
			/>
			{isResetOpen && <ResetVaultSheet onClose={() => setIsResetOpen(false)} />}
		</>
	);
}
