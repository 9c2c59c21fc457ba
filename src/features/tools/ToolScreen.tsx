import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentLoader } from "@/components/documents/DocumentLoader";
import type { StackScreenProps } from "@/components/navigation/routes";
import { DocumentPicker } from "@/components/tools/DocumentPicker";
import { getTool } from "./toolList";
import { useOpenTool } from "./useOpenTool";

/** One step of a tool: the document picker, or with a document the tool's options. */
export function ToolScreen({ route }: StackScreenProps<"Tool">): ReactNode {
	const { t } = useTranslation();
	const openTool = useOpenTool();
	const { toolId, documentId, selectedIds } = route.params;
	const tool = getTool(toolId);

	if (tool.kind === "standalone") return <tool.Flow tool={tool} documentId={documentId} selectedIds={selectedIds} />;
	if (tool.kind === "options" && documentId) {
		return (
			<DocumentLoader allowsPendingText documentId={documentId}>
				{(loadedDocument) => <tool.Options tool={tool} {...loadedDocument} />}
			</DocumentLoader>
		);
	}
	return (
		<DocumentPicker
			title={t(`${tool.messageKey}.title`)}
			description={t(`${tool.messageKey}.description`)}
			isEligible={tool.isEligible}
			onPick={([pickedId]) => openTool(tool, pickedId)}
		/>
	);
}
