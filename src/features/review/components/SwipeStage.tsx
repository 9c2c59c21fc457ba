import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import type { Size } from "@/domain/geometry";
import { RADIUS } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

/** A handle's pan gesture activates well before this distance, which cancels the swipe. */
const SWIPE_ACTIVATION_DP = 32;

type SwipeStageProps = {
	/** step is 1 for the next page and -1 for the previous page. */
	onSwipe: (step: number) => void;
	children: (bounds: Size) => ReactNode;
};

/** Centres one page in the remaining space and reports horizontal swipes. */
export function SwipeStage({ onSwipe, children }: SwipeStageProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const [bounds, handleLayout] = useLayoutSize();
	const gesture = usePanGesture({
		runOnJS: true,
		activeOffsetX: [-SWIPE_ACTIVATION_DP, SWIPE_ACTIVATION_DP],
		failOffsetY: [-SWIPE_ACTIVATION_DP, SWIPE_ACTIVATION_DP],
		onDeactivate: ({ canceled, translationX }) => {
			if (!canceled && Math.abs(translationX) >= SWIPE_ACTIVATION_DP) onSwipe(translationX < 0 ? 1 : -1);
		},
	});
	return (
		<GestureDetector gesture={gesture}>
			<View onLayout={handleLayout} style={styles.stage}>
				{bounds && children(bounds)}
			</View>
		</GestureDetector>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	stage: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.card,
		backgroundColor: colors.recessedBackground,
	},
}));
