import ScanText from "lucide-react-native/icons/scan-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { JobSheet } from "@/components/jobs/JobSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { type TextRecognitionOptions, useTextRecognition } from "./useTextRecognition";

type MessageProps = { title: string; description: string };

/** The state of a document without text. */
export function NoTextMessage({ onRecognize, ...messageProps }: MessageProps & { onRecognize: () => void }): ReactNode {
	const { t } = useTranslation();
	return (
		<StatusMessage illustration={<IconBadge icon={ScanText} tone="primary" size="display" />} {...messageProps}>
			<ActionButton label={t("tools.recognition.start")} onPress={onRecognize} />
		</StatusMessage>
	);
}

/** A NoTextMessage that runs the recognition itself. */
export function TextRecognitionOffer({
	title,
	description,
	...options
}: MessageProps & TextRecognitionOptions): ReactNode {
	const { t } = useTranslation();
	const { recognitionJob, startRecognition } = useTextRecognition(options);
	return (
		<>
			<NoTextMessage title={title} description={description} onRecognize={startRecognition} />
			<JobSheet job={recognitionJob} title={t("tools.recognition.progress")} unit="page" />
		</>
	);
}
