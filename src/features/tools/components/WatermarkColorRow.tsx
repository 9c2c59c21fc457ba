import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StaticRow } from "@/components/ui/MenuRow";
import { Touchable } from "@/components/ui/Touchable";
import { THEME_COLORS } from "@/theme/colors";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

const COLOR_NAMES = ["error", "primary", "textPrimary"] as const;

/** The colours are those of the light theme, because they are printed on paper. */
export const DEFAULT_WATERMARK_COLOR = THEME_COLORS.light[COLOR_NAMES[0]];

export function WatermarkColorRow({
	value,
	onChange,
}: {
	value: string;
	onChange: (color: string) => void;
}): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<StaticRow label={t("markTools.watermark.color")}>
			<View role="radiogroup" style={styles.swatches}>
				{COLOR_NAMES.map((name) => {
					const color = THEME_COLORS.light[name];
					return (
						<Touchable
							key={name}
							role="radio"
							aria-label={t(`markTools.watermark.colors.${name}`)}
							aria-checked={color === value}
							onPress={() => onChange(color)}
							style={styles.touchTarget}
						>
							<View style={[styles.ring, color === value && styles.selectedRing]}>
								<View style={[styles.swatch, { backgroundColor: color }]} />
							</View>
						</Touchable>
					);
				})}
			</View>
		</StaticRow>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	swatches: { flexDirection: "row", margin: -SPACING.sm },
	touchTarget: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 6 },
	ring: { flex: 1, padding: 3, borderRadius: RADIUS.full, borderWidth: 2, borderColor: colors.cardBackground },
	selectedRing: { borderColor: colors.textPrimary },
	swatch: { flex: 1, borderRadius: RADIUS.full, borderWidth: 1, borderColor: colors.textSecondary },
}));
