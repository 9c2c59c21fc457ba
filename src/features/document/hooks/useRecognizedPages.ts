import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { useTextRecognition } from "@/components/documents/useTextRecognition";
import type { JobControls } from "@/components/jobs/useJob";
import { useShowToast } from "@/components/ui/ToastProvider";
import type { Page } from "@/domain/document";
import { hasText } from "../pageTextStates";

type RecognizedPages = { pages: Page[]; recognitionJob: JobControls; startRecognition: () => void };

/** Returns the pages with the text that was recognized on this screen, which a protected document does not store. */
export function useRecognizedPages({ document, pages: storedPages }: LoadedDocument): RecognizedPages {
	const { t } = useTranslation();
	const showToast = useShowToast();
	const [recognizedPages, setRecognizedPages] = useState<Page[] | null>(null);
	const pages = recognizedPages ?? storedPages;

	function showPages(newPages: Page[]): void {
		if (newPages.filter(hasText).length === pages.filter(hasText).length) showToast(t("document.noText"), "error");
		setRecognizedPages(newPages);
	}

	const recognition = useTextRecognition({ documentId: document.id, onRecognized: showPages });
	return { pages, ...recognition };
}
