import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Touchable } from "@/components/ui/Touchable";
import { TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";

const SWATCH_RADIUS = 13;
const RING_RADIUS = 17;
const CENTER = { cx: TOUCH_TARGET_SIZE / 2, cy: TOUCH_TARGET_SIZE / 2 };
const STROKE_SAMPLE_PATH = "M15 28 Q19 17 24 24 T33 20";
const COLOR_NAMES = ["black", "yellow", "blue", "red", "green", "pink"] as const;

type SwatchProps = {
	label: string;
	color: string;
	/** Shows a pen stroke of this width instead of a disc. */
	strokeWidth?: number;
	isSelected: boolean;
	onPress: () => void;
};

export function Swatch({ label, color, strokeWidth, isSelected, onPress }: SwatchProps): ReactNode {
	const { colors, isDark } = useAppTheme();
	const outlineColor = isDark ? colors.textSecondary : colors.disabled;
	return (
		<Touchable role="radio" aria-label={label} aria-checked={isSelected} pressedScale={0.9} onPress={onPress}>
			<Svg width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE}>
				{strokeWidth === undefined ? (
					<Circle {...CENTER} r={SWATCH_RADIUS} fill={color} stroke={outlineColor} />
				) : (
					<Path d={STROKE_SAMPLE_PATH} fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" />
				)}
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
