import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import type { DocumentRecord } from "@/domain/document";
import { findSignedDocument } from "@/services/tools/findSignedDocument";
import { useServices } from "@/stores/ServicesContext";

/** While the result is pending, an action that rewrites documents must wait, so that the notice precedes it. */
export function useSignedDocument(documents: readonly DocumentRecord[]): UseQueryResult<DocumentRecord | null> {
	const services = useServices();
	return useQuery({
		queryKey: ["signedDocument", documents.map((document) => document.pdfPath).sort()],
		queryFn: ({ signal }) => findSignedDocument(services, documents, signal),
	});
}

/** Warns that a copy invalidates a digital signature. Renders nothing if none of documents is signed. */
export function DigitalSignatureNotice({ documents }: { documents: readonly DocumentRecord[] }): ReactNode {
	const { t } = useTranslation();
	const { data: signedDocument } = useSignedDocument(documents);
	return (
		signedDocument && <Banner tone="warning" message={t("tools.signatureNotice", { title: signedDocument.title })} />
	);
}
