import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native";
import { type AppTheme, useAppTheme } from "./ThemeProvider";

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;
type ThemedStyles<Styles> = (theme: AppTheme) => Styles;

/** Declares a style sheet at module level. It is created once per theme and shared by all component instances. */
export function defineStyles<Styles extends NamedStyles>(createStyles: ThemedStyles<Styles>): ThemedStyles<Styles> {
	const stylesByTheme = new WeakMap<AppTheme, Styles>();
	return (theme) => {
		const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
		stylesByTheme.set(theme, styles);
		return styles;
	};
}

export function useThemedStyles<Styles>(themedStyles: ThemedStyles<Styles>): Styles {
	return themedStyles(useAppTheme());
}
