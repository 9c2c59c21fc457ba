import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { Pressable, ScrollView, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { clampNumber } from "@/lib/math";
import { SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { ThemedIcon } from "./ThemedIcon";
import { useLayoutSize } from "./useLayoutSize";

/** A smaller overflow hides less than the arrow would cover. */
const MIN_OVERFLOW_DP = 16;

/** The part of the viewport that one press of an arrow scrolls past. */
const SCROLL_STEP_RATIO = 0.7;

type Background = "background" | "cardBackground";
type EdgeArrowProps = { edge: "left" | "right"; background: Background; onPress: () => void };

/** Hidden from screen readers, which scroll to the focused child themselves. */
function EdgeArrow({ edge, background, onPress }: EdgeArrowProps): ReactNode {
	const backgroundColor = useAppTheme().colors[background];
	const fadeStyle = { backgroundColor, boxShadow: `0 0 10px 10px ${backgroundColor}` };
	return (
		<Pressable
			aria-hidden
			accessible={false}
			tabIndex={-1}
			onPress={onPress}
			style={[styles.arrow, styles[edge], fadeStyle]}
		>
			<ThemedIcon icon={edge === "left" ? ChevronLeft : ChevronRight} size="small" />
		</Pressable>
	);
}

type OverflowRowProps = {
	children: ReactNode;
	/** The content position that is scrolled to the middle of the row whenever it changes. */
	centerX?: number;
	/** The colour behind the row, into which content fades at an arrow. */
	background: Background;
	contentStyle: StyleProp<ViewStyle>;
};

/** A scrolling row that fills its parent, with an arrow at each edge that has content beyond it. */
export function OverflowRow({ children, centerX = 0, background, contentStyle }: OverflowRowProps): ReactNode {
	const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
	const [size, handleLayout] = useLayoutSize();
	const [contentWidth, setContentWidth] = useState(0);
	const [offset, setOffset] = useState(0);
	const viewportWidth = size?.width ?? contentWidth;
	const maxOffset = Math.max(contentWidth - viewportWidth, 0);
	const centeredOffset = clampNumber(centerX - viewportWidth / 2, 0, maxOffset);

	useEffect(() => {
		scrollRef.current?.scrollTo({ x: centeredOffset });
	}, [centeredOffset]);

	function scrollByStep(direction: -1 | 1): void {
		scrollRef.current?.scrollTo({
			x: clampNumber(offset + direction * viewportWidth * SCROLL_STEP_RATIO, 0, maxOffset),
		});
	}

	return (
		<>
			<ScrollView
				ref={scrollRef}
				horizontal
				bounces={false}
				showsHorizontalScrollIndicator={false}
				scrollEventThrottle={16}
				onLayout={handleLayout}
				onContentSizeChange={(width) => setContentWidth(width)}
				onScroll={(event) => setOffset(event.nativeEvent.contentOffset.x)}
				contentContainerStyle={contentStyle}
			>
				{children}
			</ScrollView>
			{offset > MIN_OVERFLOW_DP && <EdgeArrow edge="left" background={background} onPress={() => scrollByStep(-1)} />}
			{maxOffset - offset > MIN_OVERFLOW_DP && (
				<EdgeArrow edge="right" background={background} onPress={() => scrollByStep(1)} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	arrow: {
		position: "absolute",
		top: 0,
		bottom: 0,
		justifyContent: "center",
		paddingHorizontal: SPACING.xs,
	},
	left: { left: 0 },
	right: { right: 0 },
});
