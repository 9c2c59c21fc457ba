import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import Files from "lucide-react-native/icons/files";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import ScanLine from "lucide-react-native/icons/scan-line";
import Settings from "lucide-react-native/icons/settings";
import Shield from "lucide-react-native/icons/shield";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TabParams } from "@/components/navigation/routes";
import { type IconComponent, ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
	Library: Files,
	Scan: ScanLine,
	Tools: LayoutGrid,
	Vault: Shield,
	Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	// Only the Vault tab has a stack of its own. Its inner screens fill the window, like those of the root stack.
	const innerRouteName = getFocusedRouteNameFromRoute(state.routes[state.index]);
	if (innerRouteName && innerRouteName !== "VaultList") return null;
	return (
		<View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
			{(state.routeNames as (keyof TabParams)[]).map((tabName, tabIndex) => {
				const isSelected = tabIndex === state.index;
				const color = isSelected ? "primary" : "textSecondary";
				return (
					<Touchable
						key={tabName}
						role="tab"
						aria-selected={isSelected}
						onPress={() => navigation.navigate(tabName)}
						pressedScale={0.92}
						style={styles.tab}
					>
						<View collapsable={false} style={[styles.icon, isSelected && styles.selectedIcon]}>
							<ThemedIcon icon={TAB_ICONS[tabName]} color={color} />
						</View>
						<Typography variant="iconLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
							{t(`common.tabs.${tabName}`)}
						</Typography>
					</Touchable>
				);
			})}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	bar: {
		flexDirection: "row",
		borderTopWidth: 1,
		borderTopColor: colors.separator,
		backgroundColor: colors.cardBackground,
	},
	tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
	icon: { width: 56, height: 32, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.control },
	selectedIcon: { backgroundColor: colors.primaryContainer },
}));
