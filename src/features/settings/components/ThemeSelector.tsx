import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { type ThemeSetting, themeSettingSchema } from "@/domain/settings";
import { useSetting } from "@/stores/settingsStore";
import type { ThemeName } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

/** At a font scale of 1, four columns fit the longest label from this width on. */
const MIN_FOUR_COLUMN_WIDTH = 288;

function MiniatureScreen(): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.previewScreen}>
			<View style={[styles.previewLine, styles.previewTitle]} />
			<View style={styles.previewLine} />
			<View style={[styles.previewLine, { width: "80%" }]} />
		</View>
	);
}

/** The system setting shows the light and dark themes side by side. */
function ThemePreview({ setting, isSelected }: { setting: ThemeSetting; isSelected: boolean }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const themeNames: ThemeName[] = setting === "system" ? ["light", "dark"] : [setting];
	return (
		<View style={[styles.frame, isSelected && styles.selectedFrame]}>
			<View style={styles.preview}>
				{themeNames.map((themeName) => (
					<ThemeProvider key={themeName} name={themeName}>
						<MiniatureScreen />
					</ThemeProvider>
				))}
			</View>
		</View>
	);
}

export function ThemeSelector(): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const [selectedSetting, setTheme] = useSetting("theme");
	const [size, handleLayout] = useLayoutSize();
	const hasTwoColumns = size && size.width / PixelRatio.getFontScale() < MIN_FOUR_COLUMN_WIDTH;
	return (
		<View role="radiogroup" onLayout={handleLayout} style={styles.options}>
			{themeSettingSchema.options.map((setting) => (
				<Touchable
					key={setting}
					role="radio"
					aria-checked={setting === selectedSetting}
					onPress={() => setTheme(setting)}
					style={[styles.option, hasTwoColumns && styles.halfWidthOption]}
				>
					<ThemePreview setting={setting} isSelected={setting === selectedSetting} />
					<Typography variant="iconLabel" color={setting === selectedSetting ? "primary" : "textSecondary"} isCentered>
						{t(`settings.themes.${setting}`)}
					</Typography>
				</Touchable>
			))}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, padding: SPACING.md },
	option: { flexGrow: 1, flexBasis: "22%", gap: SPACING.xs },
	halfWidthOption: { flexBasis: "45%" },
	frame: { padding: 2, borderRadius: RADIUS.control, borderWidth: 2, borderColor: "transparent" },
	selectedFrame: { borderColor: colors.primary },
	preview: {
		height: 60,
		flexDirection: "row",
		overflow: "hidden",
		borderRadius: RADIUS.small,
		borderWidth: 1,
		borderColor: colors.outline,
	},
	previewScreen: {
		flex: 1,
		justifyContent: "center",
		gap: SPACING.xs,
		padding: SPACING.sm,
		backgroundColor: colors.background,
	},
	previewLine: { height: 5, borderRadius: RADIUS.full, backgroundColor: colors.disabled },
	previewTitle: { width: "55%", backgroundColor: colors.primary },
}));
