import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { type CaptureMode, captureModeSchema } from "@/domain/document";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

const MODES = captureModeSchema.options;

type ModeSelectorProps = { mode: CaptureMode; onChange: (mode: CaptureMode) => void };

export function ModeSelector({ mode: selectedMode, onChange }: ModeSelectorProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
	const isMotionReduced = useReducedMotion();
	const [viewportSize, handleLayout] = useLayoutSize();
	const [contentWidth, setContentWidth] = useState(0);
	// Scrolling in proportion to the selected index keeps that mode and its neighbours visible.
	const overflowWidth = viewportSize ? Math.max(0, contentWidth - viewportSize.width) : 0;
	const scrollOffset = (overflowWidth * MODES.indexOf(selectedMode)) / (MODES.length - 1);
	useEffect(() => {
		scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
	}, [scrollOffset, isMotionReduced]);

	return (
		<View role="radiogroup" aria-label={t("scan.mode")} onLayout={handleLayout}>
			<ScrollView
				ref={scrollRef}
				horizontal
				showsHorizontalScrollIndicator={false}
				onContentSizeChange={(width) => setContentWidth(width)}
				contentContainerStyle={styles.modes}
			>
				{MODES.map((mode) => (
					<Touchable
						key={mode}
						role="radio"
						aria-checked={mode === selectedMode}
						onPress={() => mode !== selectedMode && onChange(mode)}
						style={styles.mode}
					>
						<Typography
							variant={mode === selectedMode ? "labelStrong" : "label"}
							color={mode === selectedMode ? "textPrimary" : "textSecondary"}
						>
							{t(`common.scanModes.${mode}`)}
						</Typography>
						<View style={[styles.underline, mode === selectedMode && styles.selectedUnderline]} />
					</Touchable>
				))}
			</ScrollView>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	modes: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACING.sm },
	mode: {
		minWidth: TOUCH_TARGET_SIZE,
		minHeight: TOUCH_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.xs,
		paddingHorizontal: 10,
		paddingTop: SPACING.sm,
	},
	underline: { alignSelf: "stretch", height: 2, borderRadius: RADIUS.full },
	selectedUnderline: { backgroundColor: colors.textPrimary },
}));
