import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import type { TabParams } from "@/components/navigation/routes";
import { ScreenErrorBoundary } from "@/components/ui/ScreenErrorBoundary";
import { DocumentListScreen } from "@/features/library/DocumentListScreen";
import { ScanScreen } from "@/features/scan/ScanScreen";
import { PreferencesScreen } from "@/features/settings/PreferencesScreen";
import { ToolsScreen } from "@/features/tools/ToolsScreen";
import { TabBar } from "./TabBar";
import { VaultNavigator } from "./VaultNavigator";

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false }}
			screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
			tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
		>
			<Tabs.Screen name="Library" component={DocumentListScreen} />
			<Tabs.Screen name="Scan" component={ScanScreen} />
			<Tabs.Screen name="Tools" component={ToolsScreen} />
			<Tabs.Screen name="Vault" component={VaultNavigator} />
			<Tabs.Screen name="Settings" component={PreferencesScreen} />
		</Tabs.Navigator>
	);
}
