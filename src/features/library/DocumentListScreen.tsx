import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FileImportSheet } from "@/components/import/FileImportSheet";
import { useFileImport } from "@/components/import/useFileImport";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { Screen } from "@/components/ui/Screen";
import { TabTitleBar } from "@/components/ui/TopBar";
import { useDocumentStore } from "@/stores/documentHooks";
import { AddDocumentButton } from "./components/AddDocumentButton";
import { DocumentBrowser } from "./components/DocumentBrowser";
import { EmptyLibrary } from "./components/EmptyLibrary";
import { SortButton } from "./components/SortButton";
import { useIncomingShare } from "./useIncomingShare";

export function DocumentListScreen(): ReactNode {
	const { t } = useTranslation();
	const documents = useDocumentStore((state) => state.documents);
	const isReconciled = useDocumentStore((state) => state.isReconciled);
	const fileImport = useFileImport();
	// This is the first tab, so it stays mounted under every other screen.
	useIncomingShare(fileImport.importFiles);
	const hasDocuments = documents.length > 0;
	const titleBar = (
		<TabTitleBar title={t("common.tabs.Library")}>
			{hasDocuments && <SortButton />}
			<AddDocumentButton onImport={fileImport.pickFiles} />
		</TabTitleBar>
	);
	return (
		<Screen>
			{hasDocuments ? <DocumentBrowser documents={documents} titleBar={titleBar} /> : titleBar}
			{!hasDocuments && (isReconciled ? <EmptyLibrary onImport={fileImport.pickFiles} /> : <LoadingIndicator />)}
			<FileImportSheet fileImport={fileImport} />
		</Screen>
	);
}
