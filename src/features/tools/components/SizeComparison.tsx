import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Typography } from "@/components/ui/Typography";
import { formatFileSize } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";

export function SizeComparison({ beforeBytes, afterBytes }: { beforeBytes: number; afterBytes: number }): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const language = useUiLanguage();
	const maxBytes = Math.max(beforeBytes, afterBytes);
	const rows = [
		{ label: t("tools.result.before"), sizeBytes: beforeBytes, backgroundColor: colors.disabled },
		{ label: t("tools.result.after"), sizeBytes: afterBytes, backgroundColor: colors.primary },
	];
	return (
		<Card>
			{rows.map(({ label, sizeBytes, backgroundColor }) => (
				<View key={label} accessible style={styles.row}>
					<View style={styles.labels}>
						<Typography color="textSecondary">{label}</Typography>
						<Typography variant="number">{formatFileSize(sizeBytes, language)}</Typography>
					</View>
					<View style={[styles.bar, { width: `${(100 * sizeBytes) / maxBytes}%`, backgroundColor }]} />
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	row: { gap: SPACING.sm },
	labels: { flexDirection: "row", justifyContent: "space-between" },
	bar: { minWidth: 8, height: 8, borderRadius: RADIUS.full },
});
