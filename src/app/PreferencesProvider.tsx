import { type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { createI18n } from "@/i18n/createI18n";
import { selectUiLanguage } from "@/i18n/languages";
import { usePlatform } from "@/platform/PlatformContext";
import { useSetting } from "@/stores/settingsStore";
import { THEME_COLORS } from "@/theme/colors";
import { ThemeProvider } from "@/theme/ThemeProvider";

/** Applies the language and theme settings, which follow the device until the user chooses. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
	const { appearance, appInfo, lifecycle } = usePlatform();

	const [languageSetting] = useSetting("uiLang");
	const deviceLanguage = useSyncExternalStore(lifecycle.addListener, () =>
		selectUiLanguage(appInfo.getLanguageCodes()),
	);
	const language = languageSetting ?? deviceLanguage;
	const [i18n] = useState(() => createI18n(language));
	useEffect(() => {
		i18n.changeLanguage(language);
	}, [i18n, language]);

	const [themeSetting] = useSetting("theme");
	const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
	const themeName = themeSetting === "system" ? systemThemeName : themeSetting;
	useEffect(() => {
		appearance.applyTheme(themeSetting === "amoled" ? "dark" : themeSetting, THEME_COLORS[themeName].background);
	}, [appearance, themeSetting, themeName]);

	return (
		<I18nextProvider i18n={i18n}>
			<ThemeProvider name={themeName}>{children}</ThemeProvider>
		</I18nextProvider>
	);
}
