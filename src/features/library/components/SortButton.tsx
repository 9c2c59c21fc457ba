import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z";
import ArrowDownWideNarrow from "lucide-react-native/icons/arrow-down-wide-narrow";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CalendarArrowDown from "lucide-react-native/icons/calendar-arrow-down";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { sortOrderSchema } from "@/domain/settings";
import { useSetting } from "@/stores/settingsStore";

const SORT_ICONS = {
	newest: CalendarArrowDown,
	oldest: CalendarArrowUp,
	title: ArrowDownAZ,
	size: ArrowDownWideNarrow,
};

export function SortButton(): ReactNode {
	const { t } = useTranslation();
	const [sortOrder, setSortOrder] = useSetting("sortOrder");
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<>
			<RoundButton icon={ArrowUpDown} label={t("library.sort")} onPress={() => setIsSheetOpen(true)} />
			{isSheetOpen && (
				<OptionSheet
					title={t("library.sort")}
					options={sortOrderSchema.options.map((value) => ({
						value,
						icon: SORT_ICONS[value],
						label: t(`library.sortOrders.${value}`),
					}))}
					value={sortOrder}
					onChange={setSortOrder}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}
