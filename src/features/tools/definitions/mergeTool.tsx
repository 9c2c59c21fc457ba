import { useIsFocused } from "@react-navigation/native";
import Combine from "lucide-react-native/icons/combine";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PasswordGate } from "@/components/documents/PasswordGate";
import { DocumentPicker } from "@/components/tools/DocumentPicker";
import { useBackButton } from "@/components/ui/useBackButton";
import { sumNumbers } from "@/lib/math";
import { moveItem } from "@/lib/moveItem";
import { mergeDocuments } from "@/services/tools/mergeDocuments";
import { useServices } from "@/stores/ServicesContext";
import { MergeOrderList } from "../components/MergeOrderList";
import { ToolForm } from "../components/ToolForm";
import { ToolHint } from "../components/ToolHint";
import { formatResultTitle } from "../formatResultTitle";
import type { StandaloneToolProps, ToolDefinition } from "../ToolDefinition";
import { useDocuments } from "../useDocuments";

const MIN_DOCUMENT_COUNT = 2;

function MergeFlow({ tool, documentId, selectedIds }: StandaloneToolProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [documentIds, setDocumentIds] = useState(selectedIds ?? (documentId ? [documentId] : []));
	const [isPicking, setIsPicking] = useState(!selectedIds);
	const documents = useDocuments(documentIds);
	useBackButton(useIsFocused() && !isPicking, () => setIsPicking(true));

	if (isPicking || documents.length < MIN_DOCUMENT_COUNT) {
		return (
			<DocumentPicker
				title={t("organizeTools.merge.title")}
				description={t("organizeTools.merge.description")}
				multiple={{ minCount: MIN_DOCUMENT_COUNT, initialIds: documentIds }}
				onPick={(pickedIds) => {
					setDocumentIds(pickedIds);
					setIsPicking(false);
				}}
			/>
		);
	}
	const title = formatResultTitle(t, "organizeTools.merge.documentTitle", { title: documents[0].title });
	return (
		<PasswordGate documentIds={documentIds} onCancel={() => setIsPicking(true)}>
			<ToolForm
				tool={tool}
				documents={documents}
				subtitle={t("library.documentCount", { count: documents.length })}
				actionLabel={t("organizeTools.merge.action", { count: documents.length })}
				resultPageCount={sumNumbers(documents.map(({ pageCount }) => pageCount))}
				runTool={(context) => mergeDocuments(services, { documentIds, title }, context)}
				result={{ heading: { key: "organizeTools.merge.done", values: { count: documents.length } } }}
				onBack={() => setIsPicking(true)}
			>
				<ToolHint text={t("organizeTools.merge.hint")} />
				<MergeOrderList
					documents={documents}
					onMove={(fromIndex, toIndex) => setDocumentIds(moveItem(documentIds, fromIndex, toIndex))}
				/>
			</ToolForm>
		</PasswordGate>
	);
}

export const mergeTool: ToolDefinition = {
	id: "merge",
	messageKey: "organizeTools.merge",
	icon: Combine,
	group: "organize",
	position: 1,
	kind: "standalone",
	Flow: MergeFlow,
	acceptsDocument: true,
};
