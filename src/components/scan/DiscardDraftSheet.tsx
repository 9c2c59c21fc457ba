import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { useServices } from "@/stores/ServicesContext";

type DiscardDraftSheetProps = { draft: ScanDraft; onDiscarded?: () => void; onClose: () => void };

export function DiscardDraftSheet({ draft, onDiscarded, onClose }: DiscardDraftSheetProps): ReactNode {
	const { t } = useTranslation();
	const { drafts } = useServices();
	const showError = useShowError();
	const messageKey = draft.editedDocumentId ? "scan.discardEdit" : "scan.discardScan";
	return (
		<ConfirmSheet
			isDestructive
			title={t(`${messageKey}Title`)}
			description={t(`${messageKey}Description`)}
			confirmLabel={t(messageKey)}
			onConfirm={() => drafts.deleteDraft(draft.id).then(onDiscarded, showError)}
			onClose={onClose}
		/>
	);
}
