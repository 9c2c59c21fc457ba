import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./ConfirmSheet";

type DiscardChangesSheetProps = { title: string; description: string; onConfirm: () => void; onClose: () => void };

/** Confirms leaving an editor with unsaved changes. "Discard" and "Cancel" are near-synonyms in Vietnamese. */
export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ConfirmSheet
			{...props}
			isDestructive
			confirmLabel={t("common.discardChanges")}
			cancelLabel={t("common.keepEditing")}
		/>
	);
}
