import CheckCheck from "lucide-react-native/icons/check-check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/components/ui/RoundButton";
import type { Page } from "@/domain/document";
import { formatAllPages, formatPageIndexes, parsePageIndexes } from "@/domain/pageRanges";
import { toggleItem } from "@/lib/toggleItem";
import { type PageCellState, PageGrid } from "./PageGrid";
import { PageRangeInput } from "./PageRangeInput";

type PageRangePickerProps = {
	pages: readonly Page[];
	/** The typed text. parsePageIndexes turns it into the selection, and formatAllPages selects every page. */
	value: string;
	onChange: (value: string) => void;
	/** Explains why a well-formed selection is refused. */
	errorMessage?: string;
	selectedAppearance?: Omit<PageCellState, "isSelected">;
	/** Scrolls with the picker, above it. */
	children?: ReactNode;
};

/** A typed page range and tappable thumbnails that stay in sync. It scrolls, so it cannot be inside ScreenContent. */
export function PageRangePicker({
	pages,
	value,
	onChange,
	errorMessage,
	selectedAppearance,
	children,
}: PageRangePickerProps): ReactNode {
	const { t } = useTranslation();
	const selectedIndexes = new Set(parsePageIndexes(value, pages.length));

	function togglePage(pageIndex: number): void {
		onChange(formatPageIndexes(toggleItem(selectedIndexes, pageIndex)));
	}

	return (
		<PageGrid
			pages={pages}
			getCellState={(pageIndex) =>
				selectedIndexes.has(pageIndex) ? { ...selectedAppearance, isSelected: true } : { isSelected: false }
			}
			onPressPage={togglePage}
		>
			{children}
			<PageRangeInput
				label={t("tools.pages.label")}
				hint={t("tools.pages.hint")}
				pageCount={pages.length}
				value={value}
				errorMessage={errorMessage}
				onChangeText={onChange}
				accessory={
					value === "" ? (
						<RoundButton
							variant="plain"
							icon={CheckCheck}
							label={t("tools.pages.selectAll")}
							onPress={() => onChange(formatAllPages(pages.length))}
						/>
					) : (
						<RoundButton variant="plain" icon={X} label={t("tools.pages.selectNone")} onPress={() => onChange("")} />
					)
				}
			/>
		</PageGrid>
	);
}
