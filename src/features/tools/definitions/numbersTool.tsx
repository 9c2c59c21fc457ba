import Hash from "lucide-react-native/icons/hash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { Page } from "@/domain/document";
import { layOutPageNumber, type PageNumberOptions } from "@/domain/stamps/layOutPageNumber";
import type { TextStamp } from "@/domain/stamps/TextStamp";
import { numberPages } from "@/services/tools/documentEdits";
import { useServices } from "@/stores/ServicesContext";
import { NumberRow } from "../components/NumberRow";
import { OptionsContent } from "../components/OptionsContent";
import { PagePreview } from "../components/PagePreview";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const EDGES = ["top", "bottom"] as const;
const ALIGNMENTS = ["start", "middle", "end"] as const;
const MAX_FIRST_NUMBER = 9999;

function NumbersOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [isChoosingFormat, setIsChoosingFormat] = useState(false);
	const [options, setOptions] = useState<PageNumberOptions>({
		edge: "bottom",
		alignment: "middle",
		template: "{page} / {total}",
		firstPageIndex: 0,
		firstNumber: 1,
	});
	const title = formatResultTitle(t, "markTools.numbers.documentTitle", { title: document.title });
	const placeholders = { pageNumber: "{page}", pageCount: "{total}" };
	const templates = [
		"{page}",
		"{page} / {total}",
		t("common.pageNumber", placeholders),
		t("common.pagePosition", placeholders),
	];

	function changeOptions(changes: Partial<PageNumberOptions>): void {
		setOptions({ ...options, ...changes });
	}

	function getStamps(page: Page, template: string): TextStamp[] {
		return layOutPageNumber({ ...options, template }, page.size, page.index, pages.length);
	}

	function formatExample(template: string): string {
		return getStamps(pages[options.firstPageIndex], template)[0].text;
	}

	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			progressUnit="page"
			runTool={(context) => numberPages(services, { documentId: document.id, title, options }, context)}
			result={{ heading: { key: "markTools.numbers.done" } }}
		>
			<OptionsContent>
				<PagePreview
					pages={pages}
					getStamps={(page) => getStamps(page, options.template)}
					magnifiedEdge={options.edge}
				/>
				<SegmentedControl
					options={EDGES.map((value) => ({ value, label: t(`markTools.numbers.positions.${value}`) }))}
					value={options.edge}
					onChange={(edge) => changeOptions({ edge })}
				/>
				<SegmentedControl
					options={ALIGNMENTS.map((value) => ({ value, label: t(`markTools.numbers.positions.${value}`) }))}
					value={options.alignment}
					onChange={(alignment) => changeOptions({ alignment })}
				/>
				<RowCard>
					<MenuRow
						hasChevron
						label={t("markTools.numbers.format")}
						value={formatExample(options.template)}
						onPress={() => setIsChoosingFormat(true)}
					/>
					<NumberRow
						label={t("markTools.numbers.firstPage")}
						value={options.firstPageIndex + 1}
						minimum={1}
						maximum={pages.length}
						onChange={(pageNumber) => changeOptions({ firstPageIndex: pageNumber - 1 })}
					/>
					<NumberRow
						label={t("markTools.numbers.firstNumber")}
						value={options.firstNumber}
						minimum={1}
						maximum={MAX_FIRST_NUMBER}
						onChange={(firstNumber) => changeOptions({ firstNumber })}
					/>
				</RowCard>
			</OptionsContent>
			{isChoosingFormat && (
				<OptionSheet
					title={t("markTools.numbers.format")}
					options={templates.map((value) => ({ value, label: formatExample(value) }))}
					value={options.template}
					onChange={(template) => changeOptions({ template })}
					onClose={() => setIsChoosingFormat(false)}
				/>
			)}
		</ToolForm>
	);
}

export const numbersTool: ToolDefinition = {
	id: "numbers",
	messageKey: "markTools.numbers",
	icon: Hash,
	group: "mark",
	position: 7,
	kind: "options",
	Options: NumbersOptions,
};
