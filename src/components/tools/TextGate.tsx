import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { TextRecognitionOffer } from "@/components/documents/TextRecognitionOffer";
import { Screen } from "@/components/ui/Screen";
import { TopBar } from "@/components/ui/TopBar";
import type { Page } from "@/domain/document";
import type { OcrScript } from "@/platform/OcrEngine";

type TextGateProps = LoadedDocument & {
	script?: OcrScript;
	/** Returns a whole screen. */
	children: (pages: Page[]) => ReactNode;
};

/** Offers text recognition while no page has text, then renders children with the pages and their text. */
export function TextGate({ document, pages: storedPages, script, children }: TextGateProps): ReactNode {
	const { t } = useTranslation();
	const [recognizedPages, setRecognizedPages] = useState<Page[] | null>(null);
	const pages = recognizedPages ?? storedPages;

	if (pages.some((page) => page.ocrText !== "")) return children(pages);
	return (
		<Screen>
			<TopBar center={document.title} />
			<TextRecognitionOffer
				documentId={document.id}
				script={script}
				title={t("tools.recognition.title")}
				description={t("tools.recognition.description")}
				onRecognized={setRecognizedPages}
			/>
		</Screen>
	);
}
