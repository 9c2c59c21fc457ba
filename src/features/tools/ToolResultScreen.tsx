import Share from "lucide-react-native/icons/share";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { DocumentLoader } from "@/components/documents/DocumentLoader";
import { useArchiveSharing } from "@/components/documents/useArchiveSharing";
import { useShowError } from "@/components/errors/useShowError";
import { JobSheet } from "@/components/jobs/JobSheet";
import type { StackScreenProps } from "@/components/navigation/routes";
import { ActionButton } from "@/components/ui/ActionButton";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { TopBar } from "@/components/ui/TopBar";
import { shareDocument } from "@/services/documents/shareDocument";
import { useServices } from "@/stores/ServicesContext";
import { NextToolButtons } from "./components/NextToolButtons";
import { ResultList } from "./components/ResultList";
import { ResultSummary } from "./components/ResultSummary";
import { SingleResult } from "./components/SingleResult";
import { useDocuments } from "./useDocuments";

export function ToolResultScreen({ route: { params }, navigation }: StackScreenProps<"ToolResult">): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	const documents = useDocuments(params.documentIds);
	const { archiveJob, shareArchive } = useArchiveSharing("createDocumentArchive");
	useEffect(() => services.platform.haptics.playEffect("success"), [services]);

	function shareResult(documentId: string): void {
		shareDocument(services, documentId).catch(showError);
	}

	// After the user has deleted every new document, the loader shows its "not found" screen.
	if (documents.length === 0) return <DocumentLoader documentId={params.documentIds[0]}>{() => null}</DocumentLoader>;
	const summary = <ResultSummary documents={documents} result={params} />;
	return (
		<Screen>
			<TopBar navigationAction="close">{documents.length === 1 && <NextToolButtons document={documents[0]} />}</TopBar>
			{documents.length === 1 && (
				<SingleResult
					summary={summary}
					onShare={() => shareResult(documents[0].id)}
					onOpen={() => navigation.replace("Document", { documentId: documents[0].id })}
				/>
			)}
			{documents.length > 1 && (
				<>
					<ResultList documents={documents} header={summary} onShare={shareResult} />
					<ScreenFooter>
						<ActionButton icon={Share} label={t("tools.result.shareAll")} onPress={() => shareArchive(documents)} />
					</ScreenFooter>
				</>
			)}
			<JobSheet job={archiveJob} title={t("tools.result.shareAll")} />
		</Screen>
	);
}
