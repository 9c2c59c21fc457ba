import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { RoundButton } from "./RoundButton";
import { Typography } from "./Typography";

type TopBarProps = {
	navigationAction?: "back" | "close";
	/** Defaults to navigation.goBack. */
	onNavigate?: () => void;
	/** A string is shown in the metadata style. */
	center?: ReactNode;
	/** Round buttons at the trailing edge. */
	children?: ReactNode;
};

/** The top bar of a stack screen. */
export function TopBar({ navigationAction = "back", onNavigate, center, children }: TopBarProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<View style={styles.bar}>
			<RoundButton
				icon={navigationAction === "back" ? ArrowLeft : X}
				label={t(`common.${navigationAction}`)}
				onPress={onNavigate ?? navigation.goBack}
			/>
			<View style={styles.center}>
				{typeof center === "string" ? (
					<Typography variant="metadata" color="textSecondary" numberOfLines={1}>
						{center}
					</Typography>
				) : (
					center
				)}
			</View>
			<View style={styles.actions}>{children}</View>
		</View>
	);
}

/** The large title of a tab screen, with round buttons as children. */
export function TabTitleBar({ title, children }: { title: string; children?: ReactNode }): ReactNode {
	return (
		<View style={styles.bar}>
			<Typography variant="display" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.title}>
				{title}
			</Typography>
			<View style={styles.actions}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	center: { flex: 1, alignItems: "center" },
	title: { flex: 1, paddingLeft: SPACING.xs },
	actions: { minWidth: TOUCH_TARGET_SIZE, flexDirection: "row", justifyContent: "flex-end", gap: SPACING.sm },
});
