import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { DocumentLoader } from "@/components/documents/DocumentLoader";
import { PasswordGate } from "@/components/documents/PasswordGate";
import type { StackParams, StackScreenProps } from "@/components/navigation/routes";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { Screen } from "@/components/ui/Screen";
import { useShowToast } from "@/components/ui/ToastProvider";
import { TopBar } from "@/components/ui/TopBar";
import type { Annotation } from "@/domain/annotation/Annotation";
import { readAnnotationDraft } from "@/services/annotation/annotationDrafts";
import { useServices } from "@/stores/ServicesContext";
import { PageEditor } from "./components/PageEditor";
import { UnreadableDraft } from "./components/UnreadableDraft";
import { useEditorState } from "./hooks/useEditorState";

/** Holds the state above DocumentLoader, which unmounts its children when the document's text changes. */
function EditorSession({ params, draft }: { params: StackParams["Annotate"]; draft: Annotation[] }): ReactNode {
	const { t } = useTranslation();
	const showToast = useShowToast();
	const editor = useEditorState(params, draft);
	// Apply also writes the restored marks of pages that the user does not open.
	const announceDraft = useEffectEvent(() => {
		const pageNumbers = [...new Set(draft.map(({ page }) => page + 1))].sort((left, right) => left - right);
		if (pageNumbers.length === 0) return;
		showToast(t("annotate.draft.restored", { count: pageNumbers.length, pageNumbers: pageNumbers.join(", ") }));
	});
	useEffect(() => announceDraft(), []);
	return (
		<DocumentLoader allowsPendingText documentId={params.documentId}>
			{(loadedDocument) => <PageEditor {...loadedDocument} editor={editor} />}
		</DocumentLoader>
	);
}

function DraftLoader({ route: { key, params } }: Pick<StackScreenProps<"Annotate">, "route">): ReactNode {
	const services = useServices();
	const {
		data: draft,
		error,
		refetch,
	} = useQuery({
		queryKey: ["annotationDraft", key],
		queryFn: () => readAnnotationDraft(services, params.documentId),
	});
	if (draft) return <EditorSession params={params} draft={draft} />;
	return (
		<Screen background={error ? "background" : "recessedBackground"}>
			<TopBar navigationAction="close" />
			{error ? (
				<UnreadableDraft documentId={params.documentId} error={error} onRetry={() => refetch()} />
			) : (
				<LoadingIndicator />
			)}
		</Screen>
	);
}

export function AnnotateScreen({ route }: StackScreenProps<"Annotate">): ReactNode {
	return (
		<PasswordGate documentIds={[route.params.documentId]}>
			<DraftLoader route={route} />
		</PasswordGate>
	);
}
