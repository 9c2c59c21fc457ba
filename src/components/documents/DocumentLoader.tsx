import FileX from "lucide-react-native/icons/file-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorMessage } from "@/components/errors/ErrorMessage";
import { IconBadge } from "@/components/ui/IconBadge";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { Screen } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TopBar } from "@/components/ui/TopBar";
import type { DocumentRecord, Page } from "@/domain/document";
import { useDocument, usePages, useStoredPages } from "@/stores/documentHooks";
import { PasswordGate } from "./PasswordGate";

export type LoadedDocument = { document: DocumentRecord; pages: Page[] };

type LoaderProps = {
	/** Renders the screen while pages still have isTextPending, and keeps it mounted while newer text is loaded. */
	allowsPendingText?: boolean;
	children: (loadedDocument: LoadedDocument) => ReactNode;
};

function PagesLoader({
	document,
	allowsPendingText = false,
	children,
}: LoaderProps & { document: DocumentRecord }): ReactNode {
	const { data: completePages, error, refetch } = usePages(document);
	const { data: storedPages } = useStoredPages(document, allowsPendingText && document.isTextPending === true);
	const [previousPages, setPreviousPages] = useState(completePages);
	if (completePages && completePages !== previousPages) setPreviousPages(completePages);
	const pages = completePages ?? (allowsPendingText ? (previousPages ?? storedPages) : undefined);
	if (pages) {
		// The stored record of a protected document is never searchable, because its text is not stored.
		const searchable = document.searchable || pages.some((page) => page.ocrText !== "");
		return children({ document: { ...document, searchable }, pages });
	}
	return (
		<Screen>
			<TopBar />
			{error ? <ErrorMessage error={error} onRetry={refetch} /> : <LoadingIndicator />}
		</Screen>
	);
}

/** Renders the screen that children returns once the document's pages are loaded, and a password or status screen until then. */
export function DocumentLoader({ documentId, ...loaderProps }: LoaderProps & { documentId: string }): ReactNode {
	const { t } = useTranslation();
	const document = useDocument(documentId);
	if (document) {
		return (
			<PasswordGate documentIds={[documentId]}>
				<PagesLoader key={document.pdfPath} document={document} {...loaderProps} />
			</PasswordGate>
		);
	}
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
