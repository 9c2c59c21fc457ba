import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LabeledInput, type LabeledInputProps } from "./LabeledInput";
import { RoundButton } from "./RoundButton";

/** A masked input that the user can reveal, which also lets iOS offer the Vietnamese keyboard. */
export function PasswordInput(props: LabeledInputProps): ReactNode {
	const { t } = useTranslation();
	const [isRevealed, setIsRevealed] = useState(false);
	return (
		<LabeledInput
			secureTextEntry={!isRevealed}
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			spellCheck={false}
			accessory={
				<RoundButton
					variant="plain"
					icon={isRevealed ? EyeOff : Eye}
					label={t(isRevealed ? "protection.hidePassword" : "protection.showPassword")}
					onPress={() => setIsRevealed(!isRevealed)}
				/>
			}
			{...props}
		/>
	);
}
