import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, GeistMono_400Regular };

const REGULAR = "Inter_400Regular";
const MEDIUM = "Inter_500Medium";
const SEMIBOLD = "Inter_600SemiBold";
const MONOSPACE = "GeistMono_400Regular";

// Each lineHeight is at least 1.28 times fontSize; Android clips stacked diacritics such as "Ẳ" in shorter lines.
export const TEXT_STYLES = {
	display: { fontFamily: SEMIBOLD, fontSize: 36, lineHeight: 48, letterSpacing: -1.1 },
	title: { fontFamily: SEMIBOLD, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
	heading: { fontFamily: SEMIBOLD, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
	keypad: { fontFamily: MEDIUM, fontSize: 28, lineHeight: 36 },
	button: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 24 },
	rowTitle: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
	// An input clips to its line whatever its padding, so stacked diacritics must fit inside the line.
	input: { fontFamily: REGULAR, fontSize: 16, lineHeight: 26 },
	body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
	label: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
	labelStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
	caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 19 },
	captionStrong: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
	iconLabel: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
	number: { fontFamily: MONOSPACE, fontSize: 16, lineHeight: 24 },
	metadata: { fontFamily: MONOSPACE, fontSize: 12, lineHeight: 18, letterSpacing: 0.4, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
