import type { ReactNode } from "react";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import type { DocumentRecord } from "@/domain/document";
import type { PdfView, PdfViewProps } from "@/platform/PdfView";
import { useServices } from "@/stores/ServicesContext";
import { useFileUri } from "./useFileUri";

type DocumentPdfViewProps = Omit<PdfViewProps, "uri" | "password"> & { document: DocumentRecord; PdfView: PdfView };

/** Shows an unlocked document's PDF in the platform's PdfView. */
export function DocumentPdfView({ document, PdfView, ...viewProps }: DocumentPdfViewProps): ReactNode {
	const { passwords } = useServices();
	const uri = useFileUri(document.pdfPath);
	if (uri === undefined) return <LoadingIndicator />;
	return <PdfView uri={uri} password={passwords.getPassword(document)} {...viewProps} />;
}
