import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { ThemedIcon } from "./ThemedIcon";
import { Typography } from "./Typography";
import { useAnnouncement } from "./useAnnouncement";

const TONE_ICONS = { primary: Info, success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

export function Banner({ tone, message }: { tone: keyof typeof TONE_ICONS; message: string }): ReactNode {
	const { colors } = useAppTheme();
	useAnnouncement(tone === "error" ? message : undefined);
	return (
		<View
			role={tone === "error" ? "alert" : undefined}
			style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
		>
			<ThemedIcon icon={TONE_ICONS[tone]} color={tone} />
			<Typography variant="captionStrong" style={styles.message}>
				{message}
			</Typography>
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		padding: SPACING.md,
		borderRadius: RADIUS.control,
	},
	message: { flex: 1 },
});
