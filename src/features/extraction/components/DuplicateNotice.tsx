import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import type { FieldValues } from "@/domain/extraction/Extraction";
import { findSameInvoice } from "@/domain/extraction/invoice/invoiceRegister";
import { useDocument } from "@/stores/documentHooks";
import { useExtractionList } from "@/stores/extractionHooks";

/** Warns if a document other than documentId holds the invoice that values describe. */
export function DuplicateNotice({ documentId, values }: { documentId: string; values: FieldValues }): ReactNode {
	const { t } = useTranslation();
	const otherExtractions = useExtractionList().data?.extractions.filter((other) => other.documentId !== documentId);
	const duplicate = findSameInvoice(otherExtractions ?? [], values);
	const document = useDocument(duplicate?.documentId ?? "");
	return document && <Banner tone="warning" message={t("extraction.duplicateOf", { title: document.title })} />;
}
