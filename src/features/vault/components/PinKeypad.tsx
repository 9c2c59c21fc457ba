import Delete from "lucide-react-native/icons/delete";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type IconComponent, ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

const DIGIT_ROWS = ["123", "456", "789"];
const PRESSED_SCALE = 0.88;

export type IconKey = { icon: IconComponent; label: string; onPress: () => void };

type PinKeypadProps = {
	isCompact: boolean;
	isDisabled: boolean;
	/** Shown to the left of 0. */
	extraKey?: IconKey;
	onDigit: (digit: string) => void;
	onDelete: () => void;
};

export function PinKeypad({ isCompact, isDisabled, extraKey, onDigit, onDelete }: PinKeypadProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const keyStyle = [styles.key, isCompact && styles.compactKey];
	const keyProps = { disabled: isDisabled, pressedScale: PRESSED_SCALE };

	function renderDigitKey(digit: string): ReactNode {
		return (
			<Touchable key={digit} {...keyProps} onPress={() => onDigit(digit)} style={[keyStyle, styles.digitKey]}>
				<Typography variant="keypad" maxFontSizeMultiplier={1}>
					{digit}
				</Typography>
			</Touchable>
		);
	}

	function renderIconKey({ icon, label, onPress }: IconKey, color: "primary" | "textPrimary"): ReactNode {
		return (
			<Touchable {...keyProps} aria-label={label} onPress={onPress} style={keyStyle}>
				<ThemedIcon icon={icon} color={color} size={color === "primary" ? "display" : "large"} />
			</Touchable>
		);
	}

	return (
		<View style={{ gap: isCompact ? SPACING.sm : SPACING.lg }}>
			{DIGIT_ROWS.map((digits) => (
				<View key={digits} style={styles.row}>
					{[...digits].map(renderDigitKey)}
				</View>
			))}
			<View style={styles.row}>
				{extraKey ? renderIconKey(extraKey, "primary") : <View style={keyStyle} />}
				{renderDigitKey("0")}
				{renderIconKey({ icon: Delete, label: t("vault.pin.deleteDigit"), onPress: onDelete }, "textPrimary")}
			</View>
		</View>
	);
}

const themedStyles = defineStyles(({ colors, isDark }) => ({
	row: { flexDirection: "row", gap: SPACING.xxl },
	key: { width: 76, height: 76, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.full },
	compactKey: { width: 60, height: 60 },
	digitKey: isDark
		? { backgroundColor: colors.iconBackground }
		: { backgroundColor: colors.cardBackground, borderWidth: 1, borderColor: colors.outline },
}));
