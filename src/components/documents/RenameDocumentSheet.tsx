import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { TextPromptSheet } from "@/components/ui/TextPromptSheet";
import type { DocumentRecord } from "@/domain/document";
import { MAX_TITLE_LENGTH } from "@/domain/limits";
import { useServices } from "@/stores/ServicesContext";

export function RenameDocumentSheet({
	document,
	onClose,
}: {
	document: DocumentRecord;
	onClose: () => void;
}): ReactNode {
	const { t } = useTranslation();
	const { documents } = useServices();
	const showError = useShowError();
	return (
		<TextPromptSheet
			title={t("common.rename")}
			label={t("common.title")}
			initialValue={document.title}
			maxLength={MAX_TITLE_LENGTH}
			onSubmit={(title) => documents.updateDocument(document.id, { title }).then(onClose, showError)}
			onClose={onClose}
		/>
	);
}
