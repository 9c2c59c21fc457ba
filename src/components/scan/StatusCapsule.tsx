import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Typography } from "@/components/ui/Typography";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { CaptureHint } from "@/domain/autoCapture/trackPage";
import type { CaptureMode } from "@/domain/document";
import type { ColorName } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

type StatusHint = CaptureHint | "cardChoice";

const DOT_COLORS: Record<StatusHint, ColorName> = {
	searching: "textSecondary",
	moveCloser: "warning",
	holdSteady: "primary",
	ready: "success",
	captured: "success",
	duplicate: "warning",
	cardChoice: "warning",
};

export function StatusCapsule({ hint, mode }: { hint: StatusHint; mode: CaptureMode }): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	const message = hint === "searching" || hint === "captured" ? t(`scan.${hint}.${mode}`) : t(`scan.${hint}`);
	useAnnouncement(message);
	return (
		<View role="status" style={styles.capsule}>
			<View style={[styles.dot, { backgroundColor: colors[DOT_COLORS[hint]] }]} />
			<Typography variant="label" style={styles.label}>
				{message}
			</Typography>
		</View>
	);
}

const themedStyles = defineStyles(({ colors, shadows }) => ({
	capsule: {
		maxWidth: "100%",
		alignSelf: "center",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.bar,
		backgroundColor: colors.cardBackground,
		boxShadow: shadows.low,
	},
	dot: { width: 8, height: 8, borderRadius: RADIUS.full },
	label: { flexShrink: 1 },
}));
