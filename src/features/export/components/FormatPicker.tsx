import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import { FORMAT_ICONS } from "@/components/tools/formatIcons";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { EXPORT_FORMATS, type ExportFormat } from "@/domain/export/ExportFormat";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

/** At a font scale of 1, four columns fit "PowerPoint" from this width on. */
const MIN_FOUR_COLUMN_WIDTH = 320;

type FormatPickerProps = { value: ExportFormat; onChange: (format: ExportFormat) => void };

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const [size, handleLayout] = useLayoutSize();
	const isNarrow = size && size.width / PixelRatio.getFontScale() < MIN_FOUR_COLUMN_WIDTH;
	const description = t(`fileExport.formats.${value}.description`);
	useAnnouncement(description);
	return (
		<View style={styles.picker}>
			<View role="radiogroup" aria-label={t("fileExport.format")} onLayout={handleLayout} style={styles.grid}>
				{EXPORT_FORMATS.map((format) => {
					const isSelected = format === value;
					const color = isSelected ? "primary" : "textPrimary";
					return (
						<Touchable
							key={format}
							role="radio"
							aria-checked={isSelected}
							onPress={() => onChange(format)}
							pressedScale={0.94}
							style={[styles.option, isNarrow ? styles.halfWidth : styles.quarterWidth, isSelected && styles.selected]}
						>
							<ThemedIcon icon={FORMAT_ICONS[format]} color={color} size={isNarrow ? "medium" : "large"} />
							<Typography variant="iconLabel" color={color}>
								{t(`fileExport.formats.${format}.label`)}
							</Typography>
						</Touchable>
					);
				})}
			</View>
			<Typography variant="caption" color="textSecondary" style={styles.description}>
				{description}
			</Typography>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	picker: { gap: SPACING.sm },
	grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	option: {
		flexGrow: 1,
		minHeight: TOUCH_TARGET_SIZE,
		alignItems: "center",
		borderRadius: RADIUS.control,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
	},
	quarterWidth: { flexBasis: "21%", gap: SPACING.xs, paddingVertical: SPACING.sm },
	halfWidth: { flexBasis: "45%", flexDirection: "row", gap: SPACING.sm, paddingLeft: SPACING.md },
	selected: {
		borderColor: colors.primary,
		backgroundColor: colors.primaryContainer,
		boxShadow: `0 0 0 1px ${colors.primary}`,
	},
	description: { paddingHorizontal: SPACING.xs },
}));
