import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";
import { usePlatform } from "@/platform/PlatformContext";
import { useAppTheme } from "@/theme/ThemeProvider";

/** Gives screen transitions the theme's background colour, and hides the splash screen once navigation is ready. */
export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactNode {
	const { lifecycle } = usePlatform();
	const { colors, isDark } = useAppTheme();
	const theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } };
	return (
		<NavigationContainer theme={theme} onReady={() => lifecycle.hideSplashScreen()}>
			{children}
		</NavigationContainer>
	);
}
