import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { Pressable, ScrollView, type StyleProp, type ViewStyle } from "react-native";
import { clampNumber } from "@/lib/math";
import { SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { ThemedIcon } from "./ThemedIcon";
import { useLayoutSize } from "./useLayoutSize";

/** A smaller overflow hides less than the arrow would cover. */
const MIN_OVERFLOW_DP = 16;

/** Hidden from screen readers, which scroll to the focused child themselves. */
function EdgeArrow({ edge, onPress }: { edge: "left" | "right"; onPress: () => void }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onPress} style={[styles.arrow, styles[edge]]}>
			<ThemedIcon icon={edge === "left" ? ChevronLeft : ChevronRight} size="small" />
		</Pressable>
	);
}

type OverflowRowProps = {
	children: ReactNode;
	/** The content position that is scrolled to the middle of the row whenever it changes. */
	centerX?: number;
	contentStyle: StyleProp<ViewStyle>;
};

/** A scrolling row that fills its parent, with an arrow at each edge that has content beyond it. */
export function OverflowRow({ children, centerX = 0, contentStyle }: OverflowRowProps): ReactNode {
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
			{offset > MIN_OVERFLOW_DP && <EdgeArrow edge="left" onPress={() => scrollRef.current?.scrollTo({ x: 0 })} />}
			{maxOffset - offset > MIN_OVERFLOW_DP && (
				<EdgeArrow edge="right" onPress={() => scrollRef.current?.scrollToEnd()} />
			)}
		</>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	arrow: {
		position: "absolute",
		top: 0,
		bottom: 0,
		justifyContent: "center",
		paddingHorizontal: SPACING.xs,
		backgroundColor: colors.iconBackground,
	},
	left: { left: 0 },
	right: { right: 0 },
}));
