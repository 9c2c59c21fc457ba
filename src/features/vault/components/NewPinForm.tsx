import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PinForm, type PinFormProps } from "./PinForm";

/** Asks for a PIN twice, and starts again if the two differ. */
export function NewPinForm({ title, onSubmit }: Pick<PinFormProps, "title" | "onSubmit">): ReactNode {
	const { t } = useTranslation();
	const [firstPin, setFirstPin] = useState<string | null>(null);
	const [hasMismatch, setHasMismatch] = useState(false);

	async function confirmPin(pin: string): Promise<void> {
		if (pin === firstPin) return onSubmit(pin);
		setHasMismatch(true);
		setFirstPin(null);
	}

	if (firstPin === null) {
		return (
			<PinForm
				key="first"
				icon={KeyRound}
				title={title}
				description={t("vault.pin.chooseDescription")}
				initialErrorMessage={hasMismatch ? t("vault.pin.mismatch") : undefined}
				onSubmit={setFirstPin}
			/>
		);
	}
	return (
		<PinForm
			key="second"
			icon={KeyRound}
			title={t("vault.pin.repeatTitle")}
			description={t("vault.pin.repeatDescription")}
			onSubmit={confirmPin}
		/>
	);
}
