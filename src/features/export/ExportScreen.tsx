import { type ReactNode, useState } from "react";
import { DocumentLoader } from "@/components/documents/DocumentLoader";
import type { StackScreenProps } from "@/components/navigation/routes";
import { type ExportChoices, ExportForm } from "./components/ExportForm";
import { ExportSheets } from "./components/ExportSheets";
import { useExportFlow } from "./hooks/useExportFlow";

export function ExportScreen({ route }: StackScreenProps<"Export">): ReactNode {
	const { documentId, format } = route.params;
	// The state is held here because DocumentLoader remounts the form when recognized text is stored.
	const [choices, setChoices] = useState<ExportChoices>({ format });
	const flow = useExportFlow(documentId);
	return (
		<>
			<DocumentLoader allowsPendingText documentId={documentId}>
				{(loadedDocument) => (
					<ExportForm
						{...loadedDocument}
						choices={choices}
						onChange={(changes) => setChoices({ ...choices, ...changes })}
						onExport={flow.requestExport}
					/>
				)}
			</DocumentLoader>
			<ExportSheets flow={flow} />
		</>
	);
}
