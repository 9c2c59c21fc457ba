import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { SystemAppearance } from "@/platform/system";
import { getAccentColors } from "./getAccentColors";

export const nativeAppearance: SystemAppearance = {
	getAccentColors,
	applyTheme: (scheme, backgroundColor) => {
		Appearance.setColorScheme(scheme === "system" ? "auto" : scheme);
		setBackgroundColorAsync(backgroundColor).catch(console.warn);
	},
};
