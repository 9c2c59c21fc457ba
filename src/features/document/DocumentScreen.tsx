import { type ReactNode, useState } from "react";
import { DocumentLoader } from "@/components/documents/DocumentLoader";
import type { StackScreenProps } from "@/components/navigation/routes";
import { DocumentViewer } from "./components/DocumentViewer";
import type { ViewMode } from "./viewModes";

export function DocumentScreen({ route: { params } }: StackScreenProps<"Document">): ReactNode {
	// The viewer remounts when text recognition stores new pages, and the text view must stay open.
	const [viewMode, setViewMode] = useState<ViewMode>("pages");
	// The key resets the viewer when another screen returns here with a new page or highlight.
	return (
		<DocumentLoader documentId={params.documentId} allowsPendingText>
			{(loadedDocument) => (
				<DocumentViewer
					key={JSON.stringify(params)}
					{...loadedDocument}
					params={params}
					viewMode={viewMode}
					onViewModeChange={setViewMode}
				/>
			)}
		</DocumentLoader>
	);
}
