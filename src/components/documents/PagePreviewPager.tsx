import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, useTapGesture } from "react-native-gesture-handler";
import type { Page } from "@/domain/document";
import { fitSize, type Size } from "@/domain/geometry";
import { PAPER_COLOR } from "@/theme/colors";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { HighlightedPage, type PageHighlights } from "./HighlightedPage";
import { PagePager, type PageSelection } from "./PagePager";
import { PageStepper } from "./PageStepper";

const MAX_TAP_DISTANCE_DP = 10;
const TOP_MARGIN = SPACING.sm;
/** The stepper overlays this margin, so the pager does not clip the page's shadow. */
const BOTTOM_MARGIN = TOUCH_TARGET_SIZE;

type CarouselPageProps = {
	page: Page;
	slotSize: Size;
	highlights?: PageHighlights;
	isCurrent: boolean;
	onPress: () => void;
};

function CarouselPage({ page, slotSize, highlights, isCurrent, onPress }: CarouselPageProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const tapGesture = useTapGesture({ maxDistance: MAX_TAP_DISTANCE_DP, runOnJS: true, onActivate: onPress });
	const bounds = { width: slotSize.width, height: Math.max(slotSize.height - TOP_MARGIN - BOTTOM_MARGIN, 0) };
	return (
		<GestureDetector gesture={tapGesture}>
			<View
				accessible
				role="button"
				aria-label={t("document.readFullScreen", { pageNumber: page.index + 1 })}
				aria-hidden={!isCurrent}
				accessibilityActions={[{ name: "activate" }]}
				onAccessibilityAction={onPress}
				style={[styles.shadow, fitSize(page.size, bounds)]}
			>
				<View style={styles.page}>
					<HighlightedPage page={page} highlights={highlights} />
				</View>
			</View>
		</GestureDetector>
	);
}

export type PageViewProps = PageSelection & { getHighlights?: (page: Page) => PageHighlights | undefined };

/** Fills its parent with swipeable pages of any shape above a page counter. Pressing the current page calls onOpenPage. */
export function PagePreviewPager({
	getHighlights,
	onOpenPage,
	...selection
}: PageViewProps & { onOpenPage: () => void }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const { pageIndex, onPageIndexChange } = selection;
	return (
		<View style={styles.carousel}>
			<PagePager
				{...selection}
				sideInset={SPACING.xxxl}
				renderPage={(page, slotSize) => (
					<CarouselPage
						page={page}
						slotSize={slotSize}
						highlights={getHighlights?.(page)}
						isCurrent={page.index === pageIndex}
						onPress={() => (page.index === pageIndex ? onOpenPage() : onPageIndexChange(page.index))}
					/>
				)}
			/>
			<View style={styles.stepper}>
				<PageStepper {...selection} />
			</View>
		</View>
	);
}

const themedStyles = defineStyles(({ colors, shadows }) => ({
	carousel: { flex: 1 },
	shadow: {
		marginTop: TOP_MARGIN,
		marginBottom: BOTTOM_MARGIN,
		borderRadius: RADIUS.page,
		backgroundColor: PAPER_COLOR,
		boxShadow: `0 0 0 1px ${colors.outline}, ${shadows.high}`,
	},
	page: { flex: 1, overflow: "hidden", borderRadius: RADIUS.page },
	stepper: { marginTop: -BOTTOM_MARGIN },
}));
