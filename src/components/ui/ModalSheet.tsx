import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackgroundProps,
	BottomSheetHandle,
	type BottomSheetHandleProps,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { type ReactNode, use, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FADE_OUT, SHEET_TIMING } from "@/theme/animations";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ThemeProvider, useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { useSheetRegistration } from "./SheetHost";
import { SheetProvidersContext } from "./SheetProvidersContext";
import { Typography } from "./Typography";
import { useBackButton } from "./useBackButton";

type ModalSheetProps = {
	title: string;
	description?: string;
	/** Called after the user dismisses the sheet. Without it the sheet cannot be dismissed. */
	onClose?: () => void;
	children: ReactNode;
};

// The library's own background and handle are screen reader stops with English labels and no action.
function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
	return <View style={[style, { pointerEvents }]} />;
}

function SheetHandle(handleProps: BottomSheetHandleProps): ReactNode {
	return (
		<BottomSheetHandle
			{...handleProps}
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
			accessibilityHint={null}
		/>
	);
}

/** A bottom sheet that is open while it is mounted. children render at the app's root, outside the screen's contexts. */
export function ModalSheet({ title, description, onClose, children }: ModalSheetProps): ReactNode {
	const theme = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const addProviders = use(SheetProvidersContext);
	const sheetRef = useRef<BottomSheet>(null);
	const isDismissible = onClose !== undefined;

	function dismissSheet(): void {
		if (isDismissible) sheetRef.current?.close();
	}

	useSheetRegistration();
	useBackButton(true, dismissSheet);
	// A keyboard that the screen opened would cover the sheet.
	useEffect(() => Keyboard.dismiss(), []);
	return (
		<Portal>
			<ThemeProvider name={theme.name}>
				<Animated.View
					role="dialog"
					accessibilityViewIsModal
					onAccessibilityEscape={dismissSheet}
					aria-label={title}
					exiting={FADE_OUT}
					style={StyleSheet.absoluteFill}
				>
					<BottomSheet
						ref={sheetRef}
						accessible={false}
						animationConfigs={SHEET_TIMING}
						enablePanDownToClose={isDismissible}
						keyboardBlurBehavior="restore"
						topInset={insets.top + SPACING.xxl}
						onClose={onClose}
						backgroundComponent={SheetBackground}
						handleComponent={SheetHandle}
						backgroundStyle={styles.background}
						handleIndicatorStyle={[styles.handle, !isDismissible && styles.hidden]}
						backdropComponent={(backdropProps) => (
							<BottomSheetBackdrop
								{...backdropProps}
								accessible={false}
								appearsOnIndex={0}
								disappearsOnIndex={-1}
								opacity={1}
								pressBehavior={isDismissible ? "close" : "none"}
								style={[backdropProps.style, styles.backdrop]}
							/>
						)}
					>
						<BottomSheetScrollView keyboardShouldPersistTaps="handled">
							<View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
								<View style={styles.heading}>
									<Typography variant="heading" numberOfLines={3}>
										{title}
									</Typography>
									{description !== undefined && <Typography color="textSecondary">{description}</Typography>}
								</View>
								{addProviders(children)}
							</View>
						</BottomSheetScrollView>
					</BottomSheet>
				</Animated.View>
			</ThemeProvider>
		</Portal>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	background: {
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		backgroundColor: colors.background,
		boxShadow: `inset 0 1px 0 ${colors.outline}`,
	},
	backdrop: { backgroundColor: colors.backdrop },
	handle: { width: 40, height: 4, backgroundColor: colors.disabled },
	hidden: { opacity: 0 },
	content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
	heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
}));
