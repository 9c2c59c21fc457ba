import FileMinus from "lucide-react-native/icons/file-minus";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PageRangePicker } from "@/components/tools/PageRangePicker";
import { parsePageIndexes } from "@/domain/pageRanges";
import { createIndexes } from "@/lib/math";
import { extractPages } from "@/services/tools/extractPages";
import { useServices } from "@/stores/ServicesContext";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

function DeleteOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [rangeText, setRangeText] = useState("");
	const deletedIndexes = parsePageIndexes(rangeText, pages.length);
	const pageIndexes = createIndexes(pages.length).filter((pageIndex) => !deletedIndexes.includes(pageIndex));
	const count = deletedIndexes.length;
	const title = formatResultTitle(t, "organizeTools.delete.documentTitle", { title: document.title });
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			actionLabel={t("organizeTools.delete.action", { count })}
			isValid={count > 0 && pageIndexes.length > 0}
			runTool={(context) => extractPages(services, { documentId: document.id, title, pageIndexes }, context)}
			result={{ heading: { key: "organizeTools.delete.done", values: { count } } }}
		>
			<PageRangePicker
				pages={pages}
				value={rangeText}
				onChange={setRangeText}
				errorMessage={pageIndexes.length === 0 ? t("organizeTools.delete.keepOne") : undefined}
				selectedAppearance={{ tone: "error", icon: X }}
			/>
		</ToolForm>
	);
}

export const deleteTool: ToolDefinition = {
	id: "delete",
	messageKey: "organizeTools.delete",
	icon: FileMinus,
	group: "organize",
	position: 4,
	kind: "options",
	Options: DeleteOptions,
	isEligible: (document) => document.pageCount > 1,
};
