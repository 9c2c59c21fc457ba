import type { ReactNode } from "react";
import { DocumentLoader } from "@/components/documents/DocumentLoader";
import type { StackScreenProps } from "@/components/navigation/routes";
import { TranslationView } from "./components/TranslationView";

export function TranslateScreen({ route }: StackScreenProps<"Translate">): ReactNode {
	return (
		<DocumentLoader documentId={route.params.documentId}>
			{(loadedDocument) => <TranslationView {...loadedDocument} initialPageIndex={route.params.pageIndex ?? 0} />}
		</DocumentLoader>
	);
}
