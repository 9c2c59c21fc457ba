import { createContext, type ReactNode } from "react";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { THEME_COLORS, type ThemeColors, type ThemeName } from "./colors";
import { useAccentColors } from "./useAccentColors";

export type AppTheme = {
	name: ThemeName;
	isDark: boolean;
	colors: ThemeColors;
	/** Values for the boxShadow style. */
	shadows: { low: string; high: string };
};

const LIGHT_SHADOWS = { low: "0 10px 24px rgba(14, 14, 16, 0.08)", high: "0 18px 36px rgba(14, 14, 16, 0.14)" };
const DARK_SHADOWS = { low: "0 10px 24px rgba(0, 0, 0, 0.35)", high: "0 18px 36px rgba(0, 0, 0, 0.5)" };

const ThemeContext = createContext<AppTheme | null>(null);

export function useAppTheme(): AppTheme {
	return useRequiredContext(ThemeContext, "ThemeContext");
}

export function ThemeProvider({ name, children }: { name: ThemeName; children: ReactNode }): ReactNode {
	const isDark = name !== "light";
	const accentColors = useAccentColors(isDark ? "dark" : "light");
	const theme: AppTheme = {
		name,
		isDark,
		colors: { ...THEME_COLORS[name], ...accentColors },
		shadows: isDark ? DARK_SHADOWS : LIGHT_SHADOWS,
	};
	return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives photo editors and readers a dark surround in every theme. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactNode {
	const { name } = useAppTheme();
	return <ThemeProvider name={name === "light" ? "dark" : name}>{children}</ThemeProvider>;
}
