import { createElement } from "react";
import type { PdfViewProps } from "@/platform/PdfView";

/** A host element with the testID "pdfView". Tests read its props and fire "pageIndexChange" or "error" on it. */
export function FakePdfView(props: PdfViewProps) {
	return createElement("PdfView", { testID: "pdfView", ...props });
}
