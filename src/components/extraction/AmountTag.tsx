import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MetadataTag } from "@/components/ui/MetadataTag";
import type { DocumentRecord } from "@/domain/document";
import { needsReview } from "@/domain/extraction/Extraction";
import { formatMoney } from "@/domain/extraction/fieldFormats";
import { useExtraction } from "@/stores/extractionHooks";

/** Shows the total of an invoice, and nothing for any other document. */
export function AmountTag({ document }: { document: DocumentRecord }): ReactNode {
	const { t } = useTranslation();
	const { total, currency } = useExtraction(document).data?.fields ?? {};
	if (!total?.value) return null;
	const amount = formatMoney(Number(total.value), currency?.value ?? "");
	if (needsReview(total))
		return <MetadataTag tone="warning" label={`${amount} · ${t("extraction.marks.uncertain")}`} />;
	return <MetadataTag tone="success" label={amount} />;
}
