import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RoundButton } from "@/components/ui/RoundButton";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { GoToPageSheet } from "./GoToPageSheet";
import type { PageSelection } from "./PagePager";

type PageStepperProps = Omit<PageSelection, "pages"> & {
	pages: readonly unknown[];
	/** Replaces the counter where a step is not one page, such as a book spread. */
	label?: string;
};

/** The page counter, with buttons as an alternative to swiping. Pressing the counter asks for a page number. */
export function PageStepper({ pages, pageIndex, onPageIndexChange, label }: PageStepperProps): ReactNode {
	const { t } = useTranslation();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const pageCount = pages.length;
	const pageNumber = pageIndex + 1;
	const labelElement = label !== undefined && (
		<Typography
			variant="metadata"
			color="textSecondary"
			isCentered
			numberOfLines={2}
			maxFontSizeMultiplier={1.3}
			style={styles.label}
		>
			{label}
		</Typography>
	);
	if (pageCount === 1) return <View style={styles.stepper}>{labelElement}</View>;
	return (
		<View style={styles.stepper}>
			<RoundButton
				variant="plain"
				icon={ChevronLeft}
				label={t("document.previousPage")}
				isDisabled={pageNumber === 1}
				onPress={() => onPageIndexChange(pageIndex - 1)}
			/>
			{labelElement || (
				<Touchable
					aria-label={t("common.pagePosition", { pageNumber, pageCount })}
					accessibilityHint={t("document.goToPage")}
					onPress={() => setIsSheetOpen(true)}
					style={styles.counter}
				>
					<Typography variant="metadata" color="textSecondary">
						{[pageNumber, pageCount].join(" / ")}
					</Typography>
				</Touchable>
			)}
			<RoundButton
				variant="plain"
				icon={ChevronRight}
				label={t("document.nextPage")}
				isDisabled={pageNumber === pageCount}
				onPress={() => onPageIndexChange(pageIndex + 1)}
			/>
			{isSheetOpen && (
				<GoToPageSheet pageCount={pageCount} onSelect={onPageIndexChange} onClose={() => setIsSheetOpen(false)} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	stepper: { maxWidth: "100%", height: TOUCH_TARGET_SIZE, flexDirection: "row", justifyContent: "center" },
	label: { flexShrink: 1, alignSelf: "center" },
	counter: { flexShrink: 1, justifyContent: "center", paddingHorizontal: SPACING.md },
});
