import FileOutput from "lucide-react-native/icons/file-output";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PageRangePicker } from "@/components/tools/PageRangePicker";
import { formatPageIndexes, parsePageIndexes } from "@/domain/pageRanges";
import { extractPages } from "@/services/tools/extractPages";
import { useServices } from "@/stores/ServicesContext";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

function ExtractOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [rangeText, setRangeText] = useState("");
	const pageIndexes = parsePageIndexes(rangeText, pages.length);
	const title = formatResultTitle(t, "organizeTools.extract.documentTitle", {
		title: document.title,
		pages: formatPageIndexes(pageIndexes),
	});
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			actionLabel={t("organizeTools.extract.action", { count: pageIndexes.length })}
			isValid={pageIndexes.length > 0}
			runTool={(context) => extractPages(services, { documentId: document.id, title, pageIndexes }, context)}
			result={{ heading: { key: "organizeTools.extract.done", values: { count: pageIndexes.length } } }}
		>
			<PageRangePicker pages={pages} value={rangeText} onChange={setRangeText} />
		</ToolForm>
	);
}

export const extractTool: ToolDefinition = {
	id: "extract",
	messageKey: "organizeTools.extract",
	icon: FileOutput,
	group: "organize",
	position: 3,
	kind: "options",
	Options: ExtractOptions,
};
