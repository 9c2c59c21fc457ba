import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { FilterChip } from "@/components/ui/FilterChip";
import type { Annotation } from "@/domain/annotation/Annotation";
import type { Page } from "@/domain/document";
import { recognizeDocumentText } from "@/services/tools/recognizeDocumentText";
import { useServices } from "@/stores/ServicesContext";
import type { EditorState } from "../hooks/useEditorState";
import { RedactionSearchSheet } from "./RedactionSearchSheet";

type FindRedactionsChipProps = LoadedDocument & { editor: EditorState; onTextRecognized: (pages: Page[]) => void };

export function FindRedactionsChip({ document, pages, editor, onTextRecognized }: FindRedactionsChipProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const job = useJob(`recognizeText:${document.id}`);
	const { isSearchOpen, setIsSearchOpen } = editor;

	function markRedactions(redactions: Annotation[]): void {
		setIsSearchOpen(false);
		editor.saveAnnotations(redactions);
		if (!redactions.some(({ page }) => page === editor.pageIndex)) editor.setPageIndex(redactions[0].page);
	}

	function startRecognition(): void {
		setIsSearchOpen(false);
		job.startJob({
			documentIds: [document.id],
			runTask: (context) => recognizeDocumentText(services, { documentId: document.id }, context),
			onSuccess: (recognizedPages) => {
				onTextRecognized(recognizedPages);
				setIsSearchOpen(true);
			},
		});
	}

	return (
		<>
			<FilterChip icon={Search} label={t("redaction.find")} onPress={() => setIsSearchOpen(true)} />
			{isSearchOpen && (
				<RedactionSearchSheet
					pages={pages}
					annotations={editor.annotations}
					onMark={markRedactions}
					onRecognizeText={startRecognition}
					onClose={() => setIsSearchOpen(false)}
				/>
			)}
			<JobSheet job={job} title={t("tools.recognition.progress")} unit="page" />
		</>
	);
}
