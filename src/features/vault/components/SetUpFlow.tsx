import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TopBar } from "@/components/ui/TopBar";
import { useBackButton } from "@/components/ui/useBackButton";
import { useBiometricType, useVault } from "@/stores/vaultHooks";
import { BiometricsOffer } from "./BiometricsOffer";
import { NewPinForm } from "./NewPinForm";
import { VaultIntroduction } from "./VaultIntroduction";

/** First use. Nothing is stored before the last step. */
export function SetUpFlow(): ReactNode {
	const { t } = useTranslation();
	const vault = useVault();
	const biometricType = useBiometricType();
	const [hasStarted, setHasStarted] = useState(false);
	const [confirmedPin, setConfirmedPin] = useState<string | null>(null);

	function restartSetUp(): void {
		setHasStarted(false);
		setConfirmedPin(null);
	}
	useBackButton(hasStarted, restartSetUp);

	if (!hasStarted) return <VaultIntroduction onStart={() => setHasStarted(true)} />;
	return (
		<>
			<TopBar center={t("vault.introduction.start")} onNavigate={restartSetUp} />
			{confirmedPin !== null && biometricType ? (
				<BiometricsOffer type={biometricType} pin={confirmedPin} />
			) : (
				<NewPinForm
					title={t("vault.pin.chooseTitle")}
					onSubmit={(pin) => (biometricType ? setConfirmedPin(pin) : vault.createVault(pin))}
				/>
			)}
		</>
	);
}
