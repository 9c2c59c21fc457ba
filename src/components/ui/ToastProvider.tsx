import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { createContext, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { FADE_IN, FADE_OUT } from "@/theme/animations";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { ThemeProvider, useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { ThemedIcon } from "./ThemedIcon";
import { Typography } from "./Typography";

type ToastTone = "success" | "error";
type Toast = { message: string; tone: ToastTone };
type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS: Record<ToastTone, number> = { success: 2200, error: 6000 };
/** A toast appears below the top bar, so that it hides neither its buttons nor the main action at the bottom. */
const TOP_BAR_HEIGHT = TOUCH_TARGET_SIZE + 2 * SPACING.sm;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
	return useRequiredContext(ToastContext, "ToastContext");
}

function ToastCard({ message, tone }: Toast): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Animated.View role="alert" entering={FADE_IN} exiting={FADE_OUT} style={styles.toast}>
			<ThemedIcon icon={tone === "error" ? CircleAlert : CircleCheck} color={tone} />
			<Typography variant="label" style={styles.message}>
				{message}
			</Typography>
		</Animated.View>
	);
}

/** A toast uses the opposite theme, which distinguishes it from the cards and fields that it covers. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
	const { isDark } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const [toast, setToast] = useState<Toast | null>(null);
	useEffect(() => {
		if (!toast) return;
		AccessibilityInfo.announceForAccessibility(toast.message);
		const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
		return () => clearTimeout(timer);
	}, [toast]);
	return (
		<ToastContext value={(message, tone = "success") => setToast({ message, tone })}>
			{children}
			<View style={[styles.container, { top: insets.top + TOP_BAR_HEIGHT }]}>
				{toast && (
					<ThemeProvider name={isDark ? "light" : "dark"}>
						<ToastCard {...toast} />
					</ThemeProvider>
				)}
			</View>
		</ToastContext>
	);
}

const themedStyles = defineStyles(({ colors, shadows }) => ({
	container: { position: "absolute", left: SPACING.xl, right: SPACING.xl, alignItems: "center", pointerEvents: "none" },
	toast: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		borderRadius: RADIUS.bar,
		backgroundColor: colors.cardBackground,
		boxShadow: shadows.low,
	},
	message: { flexShrink: 1 },
}));
