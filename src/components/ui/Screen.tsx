import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";

/** Keeps a focused input above a ScreenFooter that has moved up with the keyboard. */
const KEYBOARD_CLEARANCE = 120;

type ScreenProps = { children: ReactNode; background?: "background" | "recessedBackground" };

/** The root view of a screen. Its content starts below the status bar. */
export function Screen({ children, background = "background" }: ScreenProps): ReactNode {
	const { colors, isDark } = useAppTheme();
	const insets = useSafeAreaInsets();
	const isFocused = useIsFocused();
	return (
		<View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors[background] }]}>
			{isFocused && <StatusBar style={isDark ? "light" : "dark"} />}
			{children}
		</View>
	);
}

type ScreenContentProps = {
	children: ReactNode;
	/** The height of content below a focused input that must also stay visible. */
	inputAttachmentHeight?: number;
};

/** Scrolling content with the standard margins. */
export function ScreenContent({ children, inputAttachmentHeight = 0 }: ScreenContentProps): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<KeyboardAwareScrollView
			bottomOffset={KEYBOARD_CLEARANCE + inputAttachmentHeight}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}

/** The main actions of a stack screen. They stay above the home indicator and the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	return (
		<KeyboardStickyView
			offset={{ opened: insets.bottom }}
			style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md, backgroundColor: colors.background }]}
		>
			{children}
		</KeyboardStickyView>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
	footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
