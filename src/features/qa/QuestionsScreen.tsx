import type { ReactNode } from "react";
import { DocumentLoader } from "@/components/documents/DocumentLoader";
import type { StackScreenProps } from "@/components/navigation/routes";
import { TextGate } from "@/components/tools/TextGate";
import { QuestionForm } from "./components/QuestionForm";

export function QuestionsScreen({ route }: StackScreenProps<"Questions">): ReactNode {
	return (
		<DocumentLoader documentId={route.params.documentId}>
			{(loadedDocument) => (
				<TextGate {...loadedDocument}>
					{(pages) => <QuestionForm document={loadedDocument.document} pages={pages} />}
				</TextGate>
			)}
		</DocumentLoader>
	);
}
