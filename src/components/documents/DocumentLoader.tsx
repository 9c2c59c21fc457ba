import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorMessage } from "@/components/errors/ErrorMessage";
import { IconBadge } from "@/components/ui/IconBadge";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { Screen } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TopBar } from "@/components/ui/TopBar";
import type { DocumentRecord, Page } from "@/domain/document";
import { useDocument, usePages } from "@/stores/documentHooks";

export type LoadedDocument = { document: DocumentRecord; pages: Page[] };
type RenderScreen = (loadedDocument: LoadedDocument) => ReactNode;

function PagesLoader({ document, children }: { document: DocumentRecord; children: RenderScreen }): ReactNode {
	const { data: pages, error, refetch } = usePages(document);
	if (pages) return children({ document, pages });
	return (
		<Screen>
			<TopBar />
			{error ? <ErrorMessage error={error} onRetry={refetch} /> : <LoadingIndicator />}
		</Screen>
	);
}

/** Renders the screen that children returns once the document's pages are loaded, and a status screen until then. */
export function DocumentLoader({ documentId, children }: { documentId: string; children: RenderScreen }): ReactNode {
	const { t } = useTranslation();
	const document = useDocument(documentId);
	if (document) return <PagesLoader document={document}>{children}</PagesLoader>;
	return (
		<Screen>
			<TopBar />
			<StatusMessage
				illustration={<IconBadge icon={FileX} tone="primary" size="display" />}
				title={t("common.documentMissingTitle")}
				description={t("errors.documentMissing")}
			/>
		</Screen>
	);
}
