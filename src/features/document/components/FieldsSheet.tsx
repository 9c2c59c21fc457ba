import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { FieldList } from "@/components/extraction/FieldList";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { DocumentRecord } from "@/domain/document";
import { useExtraction } from "@/stores/extractionHooks";

/** Shows the document's extracted fields, read-only. */
export function FieldsSheet({ document, onClose }: { document: DocumentRecord; onClose: () => void }): ReactNode {
	const { t } = useTranslation();
	const { data: extraction, error, isPending } = useExtraction(document);
	return (
		<ModalSheet title={t("extraction.open")} onClose={onClose}>
			{isPending && <LoadingIndicator />}
			{error && <Banner tone="error" message={getErrorMessage(t, error)} />}
			{extraction && <FieldList extraction={extraction} />}
			<ActionButton variant="outlined" label={t("common.close")} onPress={onClose} />
		</ModalSheet>
	);
}
