import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { StaticRow } from "@/components/ui/MenuRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { clampNumber } from "@/lib/math";
import { SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { TEXT_STYLES } from "@/theme/typography";

type NumberRowProps = {
	label: string;
	value: number;
	minimum: number;
	maximum: number;
	step?: number;
	onChange: (value: number) => void;
};

/** A row with an integer that can be stepped or typed. */
export function NumberRow({ label, value, minimum, maximum, step = 1, onChange }: NumberRowProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	// Digits below minimum stay in the field, because the next digit can make them valid.
	const [partialText, setPartialText] = useState<string | null>(null);

	function changeValue(newValue: number): void {
		setPartialText(null);
		onChange(clampNumber(newValue, minimum, maximum));
	}

	function changeText(text: string): void {
		const digits = text.normalize("NFKC").replace(/\D/g, "");
		changeValue(Number(digits));
		if (Number(digits) < minimum) setPartialText(digits);
	}

	return (
		<StaticRow label={label}>
			<View style={styles.stepper}>
				<RoundButton
					variant="plain"
					icon={Minus}
					label={t("tools.decrease", { label })}
					isDisabled={value <= minimum}
					onPress={() => changeValue(value - step)}
				/>
				<TextInput
					selectTextOnFocus
					aria-label={label}
					inputMode="numeric"
					enterKeyHint="done"
					value={partialText ?? String(value)}
					onChangeText={changeText}
					onBlur={() => setPartialText(null)}
					style={styles.input}
				/>
				<RoundButton
					variant="plain"
					icon={Plus}
					label={t("tools.increase", { label })}
					isDisabled={value >= maximum}
					onPress={() => changeValue(value + step)}
				/>
			</View>
		</StaticRow>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	stepper: { width: 152, flexDirection: "row", marginVertical: -SPACING.sm, marginRight: -SPACING.md },
	input: { ...TEXT_STYLES.input, flex: 1, minWidth: 0, padding: 0, textAlign: "center", color: colors.textPrimary },
}));
