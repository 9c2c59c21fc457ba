import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ToneName } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { type IconComponent, ThemedIcon } from "./ThemedIcon";

type IconBadgeProps = { icon: IconComponent; tone?: ToneName; size?: "medium" | "large" | "display" };

/** An icon on a rounded square. Without a tone it is neutral. */
export function IconBadge({ icon, tone, size = "medium" }: IconBadgeProps): ReactNode {
	const { colors } = useAppTheme();
	const backgroundColor = tone ? colors[`${tone}Container`] : colors.iconBackground;
	return (
		<View style={[styles.badge, styles[size], { backgroundColor }]}>
			<ThemedIcon icon={icon} color={tone} size={size} />
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { alignItems: "center", justifyContent: "center" },
	medium: { width: 36, height: 36, borderRadius: RADIUS.small },
	large: { width: 52, height: 52, borderRadius: RADIUS.control },
	display: { width: 76, height: 76, borderRadius: RADIUS.bar },
});
