import ScanText from "lucide-react-native/icons/scan-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { Page } from "@/domain/document";
import type { OcrScript } from "@/platform/OcrEngine";
import { recognizeDocumentText } from "@/services/tools/recognizeDocumentText";
import { useServices } from "@/stores/ServicesContext";

type TextRecognitionOfferProps = {
	documentId: string;
	script?: OcrScript;
	title: string;
	description: string;
	/** A protected document's recognized text is not stored, so it exists only in pages. */
	onRecognized: (pages: Page[]) => void;
};

/** The state of a document without text, with a button that runs text recognition. */
export function TextRecognitionOffer({
	documentId,
	script,
	onRecognized,
	...messageProps
}: TextRecognitionOfferProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const job = useJob(`recognizeText:${documentId}`);

	function startRecognition(): void {
		job.startJob({
			documentIds: [documentId],
			runTask: (context) => recognizeDocumentText(services, { documentId, script }, context),
			onSuccess: onRecognized,
		});
	}

	return (
		<>
			<StatusMessage illustration={<IconBadge icon={ScanText} tone="primary" size="display" />} {...messageProps}>
				<ActionButton label={t("tools.recognition.start")} onPress={startRecognition} />
			</StatusMessage>
			<JobSheet job={job} title={t("tools.recognition.progress")} unit="page" />
		</>
	);
}
