import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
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
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function markRedactions(redactions: Annotation[]): void {
		setIsSheetOpen(false);
		editor.saveAnnotations(redactions);
		if (!redactions.some(({ page }) => page === editor.pageIndex)) editor.setPageIndex(redactions[0].page);
	}

	function startRecognition(): void {
		setIsSheetOpen(false);
		job.startJob({
			documentIds: [document.id],
			runTask: (context) => recognizeDocumentText(services, { documentId: document.id }, context),
			onSuccess: onTextRecognized,
		});
	}

	return (
		<>
			<FilterChip icon={Search} label={t("redaction.find")} onPress={() => setIsSheetOpen(true)} />
			{isSheetOpen && (
				<RedactionSearchSheet
					pages={pages}
					annotations={editor.annotations}
					onMark={markRedactions}
					onRecognizeText={startRecognition}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
			<JobSheet job={job} title={t("tools.recognition.progress")} unit="page" />
		</>
	);
}
