import type { ReactNode } from "react";
import { DocumentLoader } from "@/components/documents/DocumentLoader";
import type { StackScreenProps } from "@/components/navigation/routes";
import { ToolBrowser } from "./components/ToolBrowser";

export function DocumentToolsScreen({ route }: StackScreenProps<"DocumentTools">): ReactNode {
	return (
		<DocumentLoader allowsPendingText documentId={route.params.documentId}>
			{({ document }) => <ToolBrowser document={document} />}
		</DocumentLoader>
	);
}
