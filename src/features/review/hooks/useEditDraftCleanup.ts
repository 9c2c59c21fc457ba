import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { logUnexpectedError } from "@/components/errors/useShowError";
import { useAppNavigation } from "@/components/navigation/routes";
import { useShowToast } from "@/components/ui/ToastProvider";
import { useServices } from "@/stores/ServicesContext";

const UNCHANGED_REVISION = 1;

/** When Review closes on an unsaved edit of a document, deletes the draft if it is unchanged and keeps it otherwise. */
export function useEditDraftCleanup(draftId: string): void {
	const { t } = useTranslation();
	const { drafts } = useServices();
	const navigation = useAppNavigation();
	const showToast = useShowToast();
	const handleClose = useEffectEvent(() => {
		const draft = drafts.findDraft(draftId);
		if (!draft?.editedDocumentId) return;
		if (draft.revision === UNCHANGED_REVISION) drafts.deleteDraft(draftId).catch(logUnexpectedError);
		else showToast(t("review.editKept"));
	});
	useEffect(() => navigation.addListener("beforeRemove", () => handleClose()), [navigation]);
}
