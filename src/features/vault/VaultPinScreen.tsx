import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "@/components/navigation/routes";
import { Screen } from "@/components/ui/Screen";
import { useShowToast } from "@/components/ui/ToastProvider";
import { TopBar } from "@/components/ui/TopBar";
import { useLifecycleState } from "@/platform/PlatformContext";
import { useVault } from "@/stores/vaultHooks";
import { CurrentPinForm } from "./components/CurrentPinForm";
import { NewPinForm } from "./components/NewPinForm";

/** Changes a vault setting that needs the current PIN. */
export function VaultPinScreen({ route, navigation }: StackScreenProps<"VaultPin">): ReactNode {
	const { purpose } = route.params;
	const { t } = useTranslation();
	const { keys } = useVault();
	const showToast = useShowToast();
	const [currentPin, setCurrentPin] = useState<string | null>(null);
	// Like an unlock, a verified PIN does not survive the background.
	if (useLifecycleState() === "background" && currentPin !== null) setCurrentPin(null);

	function closeScreen(): void {
		showToast(t(`vault.settings.${purpose}.done`));
		if (navigation.isFocused()) navigation.goBack();
	}

	function submitCurrentPin(pin: string): Promise<void> {
		if (purpose === "changePin") return keys.verifyPin(pin).then(() => setCurrentPin(pin));
		return keys.enableBiometrics(pin, t("vault.biometrics.enablePrompt")).then(closeScreen);
	}

	return (
		<Screen>
			<TopBar navigationAction="close" center={t(`vault.settings.${purpose}.label`)} />
			{currentPin === null ? (
				<CurrentPinForm
					icon={ShieldCheck}
					title={t("vault.pin.currentTitle")}
					description={t("vault.pin.currentDescription")}
					onSubmit={submitCurrentPin}
				/>
			) : (
				<NewPinForm
					title={t("vault.pin.chooseNewTitle")}
					onSubmit={(newPin) => keys.changePin(currentPin, newPin).then(closeScreen)}
				/>
			)}
		</Screen>
	);
}
