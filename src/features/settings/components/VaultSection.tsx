import KeyRound from "lucide-react-native/icons/key-round";
import Shield from "lucide-react-native/icons/shield";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShowError } from "@/components/errors/useShowError";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowCard } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { MenuRow, ToggleRow } from "@/components/ui/MenuRow";
import { BIOMETRIC_ICONS } from "@/components/vault/biometricIcons";
import { ResetVaultSheet } from "@/components/vault/ResetVaultSheet";
import { useBiometricType, useVault, useVaultStore } from "@/stores/vaultHooks";

function BiometricsRow(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const showError = useShowError();
	const { biometricKey } = useVault().keys;
	const { isEnabled } = useStore(biometricKey.store);
	const enrolledType = useBiometricType();
	const shownType = enrolledType ?? "fingerprint";

	function setEnabled(isOn: boolean): void {
		if (isOn) navigation.navigate("VaultPin", { purpose: "enableBiometrics" });
		else biometricKey.deleteKey().catch(showError);
	}

	return (
		<ToggleRow
			icon={BIOMETRIC_ICONS[shownType]}
			label={t(`vault.biometrics.${shownType}`)}
			description={enrolledType ? undefined : t("vault.biometrics.unavailable")}
			isOn={isEnabled}
			isDisabled={!enrolledType && !isEnabled}
			onChange={setEnabled}
		/>
	);
}

export function VaultSection(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const status = useVaultStore((state) => state.status);
	const [isResetOpen, setIsResetOpen] = useState(false);
	if (status === "loading") return null;
	return (
		<LabeledSection label={t("common.tabs.Vault")}>
			<RowCard>
				{status === "ready" && (
					<MenuRow
						icon={KeyRound}
						label={t("vault.settings.changePin.label")}
						hasChevron
						onPress={() => navigation.navigate("VaultPin", { purpose: "changePin" })}
					/>
				)}
				{status === "ready" && <BiometricsRow />}
				{status === "absent" ? (
					<MenuRow
						icon={Shield}
						label={t("vault.introduction.start")}
						hasChevron
						onPress={() => navigation.navigate("Tabs", { screen: "Vault" })}
					/>
				) : (
					<MenuRow icon={Trash} tone="error" label={t("vault.reset.action")} onPress={() => setIsResetOpen(true)} />
				)}
			</RowCard>
			{isResetOpen && <ResetVaultSheet onClose={() => setIsResetOpen(false)} />}
		</LabeledSection>
	);
}
