import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Touchable } from "@/components/ui/Touchable";
import { TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";

const SWATCH_RADIUS = 13;
const RING_RADIUS = 17;
const CENTER = { cx: TOUCH_TARGET_SIZE / 2, cy: TOUCH_TARGET_SIZE / 2 };
const COLOR_NAMES = ["black", "yellow", "blue", "red", "green", "pink"] as const;

type SwatchProps = { label: string; color: string; radius?: number; isSelected: boolean; onPress: () => void };

export function Swatch({ label, color, radius = SWATCH_RADIUS, isSelected, onPress }: SwatchProps): ReactNode {
	const { colors, isDark } = useAppTheme();
	const outlineColor = isDark ? colors.textSecondary : colors.disabled;
	return (
		<Touchable role="radio" aria-label={label} aria-checked={isSelected} pressedScale={0.9} onPress={onPress}>
			<Svg width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE}>
				<Circle {...CENTER} r={radius} fill={color} stroke={outlineColor} />
				{isSelected && <Circle {...CENTER} r={RING_RADIUS} fill="none" stroke={colors.textPrimary} strokeWidth={2} />}
			</Svg>
		</Touchable>
	);
}

type SwatchPickerProps = {
	colors: Partial<Record<(typeof COLOR_NAMES)[number], string>>;
	value: string;
	onChange: (color: string) => void;
};

export function SwatchPicker({ colors, value, onChange }: SwatchPickerProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View role="radiogroup" aria-label={t("signatures.color")} style={styles.row}>
			{COLOR_NAMES.map((name) => {
				const color = colors[name];
				if (!color) return null;
				return (
					<Swatch
						key={name}
						label={t(`signatures.colors.${name}`)}
						color={color}
						isSelected={color === value}
						onPress={() => onChange(color)}
					/>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
