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

/** The page counter, with buttons as an alternative to swiping. Pressing the counter asks for a page number. */
export function PageStepper({ pages, pageIndex, onPageIndexChange }: PageSelection): ReactNode {
	const { t } = useTranslation();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const pageCount = pages.length;
	const pageNumber = pageIndex + 1;
	if (pageCount === 1) return <View style={styles.stepper} />;
	return (
		<View style={styles.stepper}>
			<RoundButton
				variant="plain"
				icon={ChevronLeft}
				label={t("document.previousPage")}
				isDisabled={pageNumber === 1}
				onPress={() => onPageIndexChange(pageIndex - 1)}
			/>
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
	stepper: { height: TOUCH_TARGET_SIZE, flexDirection: "row", justifyContent: "center" },
	counter: { justifyContent: "center", paddingHorizontal: SPACING.md },
});
