import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FittedPage } from "@/components/tools/FittedPage";
import { FilterChip } from "@/components/ui/FilterChip";
import { type SortableCell, SortableGrid } from "@/components/ui/SortableGrid";
import { createIndexes } from "@/lib/math";
import { moveItem } from "@/lib/moveItem";
import { extractPages } from "@/services/tools/extractPages";
import { useServices } from "@/stores/ServicesContext";
import { getOrderCellHeight, PageOrderCell } from "../components/PageOrderCell";
import { PageOrderHeader } from "../components/PageOrderHeader";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

function ReorderOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [pageIndexes, setPageIndexes] = useState(createIndexes(pages.length));
	const title = formatResultTitle(t, "organizeTools.reorder.documentTitle", { title: document.title });

	function renderCell({ item: pageIndex, earlierButton, laterButton }: SortableCell<number>): ReactNode {
		return (
			<PageOrderCell pageNumber={pageIndex + 1} earlierButton={earlierButton} laterButton={laterButton}>
				<FittedPage page={pages[pageIndex]} resolution="thumbnail" />
			</PageOrderCell>
		);
	}

	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			isValid={pageIndexes.some((pageIndex, index) => pageIndex !== index)}
			runTool={(context) => extractPages(services, { documentId: document.id, title, pageIndexes }, context)}
			result={{ heading: { key: "organizeTools.reorder.done" } }}
		>
			<PageOrderHeader>
				<FilterChip
					label={t("organizeTools.reorder.reverse")}
					onPress={() => setPageIndexes([...pageIndexes].reverse())}
				/>
			</PageOrderHeader>
			<SortableGrid
				items={pageIndexes}
				columnCount={2}
				getItemKey={String}
				getItemLabel={(pageIndex) => t("common.pageNumber", { pageNumber: pageIndex + 1 })}
				getCellHeight={getOrderCellHeight}
				renderCell={renderCell}
				onMove={(fromIndex, toIndex) => setPageIndexes(moveItem(pageIndexes, fromIndex, toIndex))}
			/>
		</ToolForm>
	);
}

export const reorderTool: ToolDefinition = {
	id: "reorder",
	messageKey: "organizeTools.reorder",
	icon: ArrowUpDown,
	group: "organize",
	position: 5,
	kind: "options",
	Options: ReorderOptions,
	isEligible: (document) => document.pageCount > 1,
};
