import ScanText from "lucide-react-native/icons/scan-text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { Screen } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TopBar } from "@/components/ui/TopBar";
import type { Page } from "@/domain/document";
import type { OcrScript } from "@/platform/OcrEngine";
import { recognizeDocumentText } from "@/services/tools/recognizeDocumentText";
import { useServices } from "@/stores/ServicesContext";

type TextGateProps = LoadedDocument & {
	script?: OcrScript;
	/** Returns a whole screen. */
	children: (pages: Page[]) => ReactNode;
};

/** Offers text recognition while no page has text, then renders children with the pages and their text. */
export function TextGate({ document, pages: storedPages, script, children }: TextGateProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const job = useJob(`recognizeText:${document.id}`);
	// A protected document's recognized text exists only here.
	const [recognizedPages, setRecognizedPages] = useState<Page[] | null>(null);
	const pages = recognizedPages ?? storedPages;

	function startRecognition(): void {
		job.startJob({
			documentIds: [document.id],
			runTask: (context) => recognizeDocumentText(services, { documentId: document.id, script }, context),
			onSuccess: setRecognizedPages,
		});
	}

	if (pages.some((page) => page.ocrText !== "")) return children(pages);
	return (
		<Screen>
			<TopBar center={document.title} />
			<StatusMessage
				illustration={<IconBadge icon={ScanText} tone="primary" size="display" />}
				title={t("tools.recognition.title")}
				description={t("tools.recognition.description")}
			>
				<ActionButton label={t("tools.recognition.start")} onPress={startRecognition} />
			</StatusMessage>
			<JobSheet job={job} title={t("tools.recognition.progress")} unit="page" />
		</Screen>
	);
}
