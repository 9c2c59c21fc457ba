import Scissors from "lucide-react-native/icons/scissors";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type PageCellState, PageGrid } from "@/components/tools/PageGrid";
import { PageRangeInput } from "@/components/tools/PageRangeInput";
import { RowCard } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import {
	createEqualRanges,
	findRangeIndex,
	formatPageRanges,
	parsePageRanges,
	toggleRangeStart,
} from "@/domain/pageRanges";
import { splitDocument } from "@/services/tools/splitDocument";
import { useServices } from "@/stores/ServicesContext";
import { NumberRow } from "../components/NumberRow";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const MODES = ["ranges", "interval"] as const;

function SplitOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { pageCount } = document;
	const [mode, setMode] = useState<(typeof MODES)[number]>("ranges");
	const [rangeText, setRangeText] = useState(formatPageRanges(createEqualRanges(pageCount, Math.ceil(pageCount / 2))));
	const [rangeLength, setRangeLength] = useState(1);
	const ranges =
		mode === "ranges" ? parsePageRanges(rangeText, pageCount).ranges : createEqualRanges(pageCount, rangeLength);
	const parts = ranges.map((range) => ({
		...range,
		title: formatResultTitle(t, "organizeTools.extract.documentTitle", {
			title: document.title,
			pages: formatPageRanges([range]),
		}),
	}));

	function getCellState(pageIndex: number): PageCellState {
		const partIndex = findRangeIndex(ranges, pageIndex);
		return { isSelected: partIndex >= 0, ordinal: partIndex + 1, tone: partIndex % 2 === 0 ? "primary" : "teal" };
	}

	function togglePartStart(pageIndex: number): void {
		setRangeText(formatPageRanges(toggleRangeStart(ranges, pageIndex)));
		setMode("ranges");
	}

	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			actionLabel={t("organizeTools.split.action", { count: parts.length })}
			isValid={parts.length > 0}
			runTool={(context) => splitDocument(services, { documentId: document.id, parts }, context)}
			result={{ heading: { key: "organizeTools.split.done" } }}
		>
			<PageGrid pages={pages} getCellState={getCellState} onPressPage={togglePartStart}>
				<SegmentedControl
					options={MODES.map((value) => ({ value, label: t(`organizeTools.split.modes.${value}`) }))}
					value={mode}
					onChange={setMode}
				/>
				{mode === "ranges" ? (
					<PageRangeInput
						label={t("organizeTools.split.ranges")}
						hint={t("organizeTools.split.hint")}
						pageCount={pageCount}
						value={rangeText}
						onChangeText={setRangeText}
					/>
				) : (
					<RowCard>
						<NumberRow
							label={t("organizeTools.split.rangeLength")}
							value={rangeLength}
							minimum={1}
							maximum={pageCount}
							onChange={setRangeLength}
						/>
					</RowCard>
				)}
			</PageGrid>
		</ToolForm>
	);
}

export const splitTool: ToolDefinition = {
	id: "split",
	messageKey: "organizeTools.split",
	icon: Scissors,
	group: "organize",
	position: 2,
	kind: "options",
	Options: SplitOptions,
	isEligible: (document) => document.pageCount > 1,
};
