import Highlighter from "lucide-react-native/icons/highlighter";
import Layers from "lucide-react-native/icons/layers";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { StaticRow } from "@/components/ui/MenuRow";
import { Typography } from "@/components/ui/Typography";
import { flattenDocument } from "@/services/tools/documentEdits";
import { useServices } from "@/stores/ServicesContext";
import { OptionsContent } from "../components/OptionsContent";
import { PagePreview } from "../components/PagePreview";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";
import { usePdfProperties } from "../usePdfProperties";

const COUNTS = [
	{ name: "fieldCount", icon: TextCursorInput },
	{ name: "markupCount", icon: Highlighter },
] as const;

function FlattenOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { data: properties } = usePdfProperties(document);
	const title = formatResultTitle(t, "markTools.flatten.documentTitle", { title: document.title });
	const isFlat = COUNTS.every(({ name }) => properties?.[name] === 0);
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			runTool={(context) => flattenDocument(services, { documentId: document.id, title }, context)}
			result={{ heading: { key: "markTools.flatten.done" } }}
		>
			<OptionsContent>
				<PagePreview pages={pages} />
				<RowCard>
					{COUNTS.map(({ name, icon }) => (
						<StaticRow key={name} icon={icon} label={t(`markTools.flatten.${name}`)}>
							<Typography variant="number">{properties?.[name] ?? "–"}</Typography>
						</StaticRow>
					))}
				</RowCard>
				<Banner tone="primary" message={t(isFlat ? "markTools.flatten.alreadyFlat" : "markTools.flatten.effect")} />
			</OptionsContent>
		</ToolForm>
	);
}

export const flattenTool: ToolDefinition = {
	id: "flatten",
	messageKey: "markTools.flatten",
	icon: Layers,
	group: "mark",
	position: 8,
	kind: "options",
	Options: FlattenOptions,
};
