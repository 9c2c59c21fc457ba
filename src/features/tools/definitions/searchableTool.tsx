import ScanText from "lucide-react-native/icons/scan-text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { MenuRow, ToggleRow } from "@/components/ui/MenuRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import type { OcrScript } from "@/platform/OcrEngine";
import { makeDocumentSearchable } from "@/services/tools/makeDocumentSearchable";
import { useServices } from "@/stores/ServicesContext";
import { OptionsContent } from "../components/OptionsContent";
import { PagePreview } from "../components/PagePreview";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const SCRIPTS: OcrScript[] = ["latin", "chinese", "japanese", "korean"];

function SearchableOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const isSearchable = document.searchable && pages.every((page) => page.ocrText !== "");
	const [script, setScript] = useState<OcrScript>("latin");
	const [isChoosingScript, setIsChoosingScript] = useState(false);
	const [replacesText, setReplacesText] = useState(false);
	const title = formatResultTitle(t, "optimizeTools.searchable.documentTitle", { title: document.title });
	const scope = replacesText ? "all" : "missing";
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			progressUnit="page"
			runTool={(context) =>
				makeDocumentSearchable(services, { documentId: document.id, title, script, scope }, context)
			}
			result={{ heading: { key: "optimizeTools.searchable.done" } }}
		>
			<OptionsContent>
				<PagePreview pages={pages} />
				{isSearchable && <Banner tone="primary" message={t("optimizeTools.searchable.alreadySearchable")} />}
				<RowCard>
					<MenuRow
						hasChevron
						label={t("optimizeTools.searchable.script")}
						description={t(`optimizeTools.searchable.scripts.${script}`)}
						onPress={() => setIsChoosingScript(true)}
					/>
					<ToggleRow
						label={t("optimizeTools.searchable.replaceText")}
						description={t("optimizeTools.searchable.replaceTextDescription")}
						isOn={replacesText}
						onChange={setReplacesText}
					/>
				</RowCard>
			</OptionsContent>
			{isChoosingScript && (
				<OptionSheet
					title={t("optimizeTools.searchable.script")}
					options={SCRIPTS.map((value) => ({ value, label: t(`optimizeTools.searchable.scripts.${value}`) }))}
					value={script}
					onChange={setScript}
					onClose={() => setIsChoosingScript(false)}
				/>
			)}
		</ToolForm>
	);
}

export const searchableTool: ToolDefinition = {
	id: "searchable",
	messageKey: "optimizeTools.searchable",
	icon: ScanText,
	group: "optimize",
	position: 2,
	kind: "options",
	Options: SearchableOptions,
};
