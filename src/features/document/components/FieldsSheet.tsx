import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { FieldList } from "@/components/extraction/FieldList";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { DocumentRecord } from "@/domain/document";
import { useExtraction } from "@/stores/extractionHooks";

type FieldsSheetProps = { document: DocumentRecord; onEdit: () => void; onClose: () => void };

/** Shows the document's extracted fields. */
export function FieldsSheet({ document, onEdit, onClose }: FieldsSheetProps): ReactNode {
	const { t } = useTranslation();
	const { data: extraction, error, isPending } = useExtraction(document);
	return (
		<ModalSheet title={t("extraction.open")} onClose={onClose}>
			{isPending && <LoadingIndicator />}
			{error && <Banner tone="error" message={getErrorMessage(t, error)} />}
			{extraction && <FieldList extraction={extraction} />}
			<ButtonRow>
				<ActionButton variant="outlined" label={t("vault.editDetails")} onPress={onEdit} />
				<ActionButton variant="outlined" label={t("common.close")} onPress={onClose} />
			</ButtonRow>
		</ModalSheet>
	);
}
