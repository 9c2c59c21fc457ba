import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { useCopyText } from "@/components/documents/useCopyText";
import { useShowError } from "@/components/errors/useShowError";
import { getDocumentText } from "@/services/search/documentText";
import { hasText } from "../pageTextStates";

/** Returns a function that copies the text of all pages, or null if there is no text or some is still being read. */
export function useCopyDocumentText({ document, pages }: LoadedDocument): (() => void) | null {
	const showError = useShowError();
	const copyText = useCopyText();
	if (!pages.some(hasText) || pages.some((page) => page.isTextPending)) return null;
	return () => getDocumentText(document, pages).then(copyText, showError);
}
