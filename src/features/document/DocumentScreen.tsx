import type { ReactNode } from "react";
import { DocumentLoader } from "@/components/documents/DocumentLoader";
import type { StackScreenProps } from "@/components/navigation/routes";
import { DocumentViewer } from "./components/DocumentViewer";

export function DocumentScreen({ route: { params } }: StackScreenProps<"Document">): ReactNode {
	// The key resets the viewer when another screen returns here with a new page or highlight.
	return (
		<DocumentLoader documentId={params.documentId} allowsPendingText>
			{(loadedDocument) => <DocumentViewer key={JSON.stringify(params)} {...loadedDocument} params={params} />}
		</DocumentLoader>
	);
}
