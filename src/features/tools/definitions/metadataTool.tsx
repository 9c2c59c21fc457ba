import Eraser from "lucide-react-native/icons/eraser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { StaticRow } from "@/components/ui/MenuRow";
import { removeDocumentMetadata } from "@/services/tools/documentEdits";
import { useServices } from "@/stores/ServicesContext";
import { OptionsContent } from "../components/OptionsContent";
import { PagePreview } from "../components/PagePreview";
import { ToolForm } from "../components/ToolForm";
import { formatResultTitle } from "../formatResultTitle";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";
import { usePdfProperties } from "../usePdfProperties";

function MetadataOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { data: properties } = usePdfProperties(document);
	const title = formatResultTitle(t, "protectTools.metadata.documentTitle", { title: document.title });
	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			runTool={(context) => removeDocumentMetadata(services, { documentId: document.id, title }, context)}
			result={{ heading: { key: "protectTools.metadata.done" } }}
		>
			<OptionsContent>
				<PagePreview pages={pages} />
				<LabeledSection label={t("protectTools.metadata.removed")}>
					<RowCard>
						{properties?.information.map(({ key, value }) => (
							<StaticRow key={key} label={t(`protectTools.metadata.fields.${key}`)} description={value} />
						))}
						<StaticRow
							label={t("protectTools.metadata.other")}
							description={t("protectTools.metadata.otherDescription")}
						/>
					</RowCard>
				</LabeledSection>
			</OptionsContent>
		</ToolForm>
	);
}

export const metadataTool: ToolDefinition = {
	id: "metadata",
	messageKey: "protectTools.metadata",
	icon: Eraser,
	group: "protect",
	position: 4,
	kind: "options",
	Options: MetadataOptions,
};
