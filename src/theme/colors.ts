const LIGHT_COLORS = {
	background: "#F6F6F4",
	cardBackground: "#FFFFFF",
	recessedBackground: "#EAEAE6",
	iconBackground: "#F1F1EE",
	textPrimary: "#0E0E10",
	textSecondary: "#66666D",
	outline: "#E2E2DE",
	separator: "#EFEFEB",
	disabled: "#CFCFCA",
	backdrop: "#00000061",
	primary: "#2A44FF",
	primaryContainer: "#E9ECFF",
	onPrimary: "#FFFFFF",
	success: "#18794E",
	successContainer: "#E3F4EA",
	warning: "#8A5200",
	warningContainer: "#FFF1D6",
	error: "#C4281C",
	errorContainer: "#FCE8EC",
	/** Unlike primary, this does not follow dynamic colour. */
	blue: "#2A44FF",
	blueContainer: "#E9ECFF",
	violet: "#6538C0",
	violetContainer: "#EFE8FB",
	teal: "#0B6E7A",
	tealContainer: "#DFF3F5",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

/** A colour that has a matching `${name}Container` background. */
export type ToneName = "primary" | "success" | "warning" | "error" | "blue" | "violet" | "teal";

const DARK_COLORS: ThemeColors = {
	background: "#1C1D1F",
	cardBackground: "#26272A",
	recessedBackground: "#141517",
	iconBackground: "#313236",
	textPrimary: "#F1F1EE",
	textSecondary: "#9C9CA3",
	outline: "#3A3B3F",
	separator: "#2F3034",
	disabled: "#4A4B50",
	backdrop: "#0000008C",
	primary: "#8C9BFF",
	primaryContainer: "#262C55",
	onPrimary: "#0E0E10",
	success: "#5FC48E",
	successContainer: "#1D3328",
	warning: "#F0B45A",
	warningContainer: "#3A2D16",
	error: "#FF6B5E",
	errorContainer: "#3A2226",
	blue: "#8C9BFF",
	blueContainer: "#262C55",
	violet: "#BFA3F7",
	violetContainer: "#32284A",
	teal: "#62C9D6",
	tealContainer: "#17343A",
};

export const THEME_COLORS = {
	light: LIGHT_COLORS,
	dark: DARK_COLORS,
	amoled: {
		...DARK_COLORS,
		background: "#000000",
		cardBackground: "#121214",
		recessedBackground: "#0A0A0B",
		iconBackground: "#1C1D1F",
	},
} satisfies Record<string, ThemeColors>;

export type ThemeName = keyof typeof THEME_COLORS;

/** Paper is white in every theme. */
export const PAPER_COLOR = "#FFFFFF";

/** Search matches look like highlighter ink in every theme, because they are also drawn on paper. */
export const HIGHLIGHT_COLORS = {
	match: "#FFE066",
	activeMatch: "#FFA53D",
	activeOutline: "#B85C00",
	text: LIGHT_COLORS.textPrimary,
};
