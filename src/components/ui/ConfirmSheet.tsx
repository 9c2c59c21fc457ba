import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { ModalSheet } from "./ModalSheet";

type ConfirmSheetProps = {
	title: string;
	description: string;
	confirmLabel: string;
	cancelLabel?: string;
	isDestructive?: boolean;
	/** Called after onClose. */
	onConfirm: () => void;
	onClose: () => void;
};

export function ConfirmSheet({
	confirmLabel,
	cancelLabel,
	isDestructive = false,
	onConfirm,
	...sheetProps
}: ConfirmSheetProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ModalSheet {...sheetProps}>
			<ActionButton
				variant={isDestructive ? "destructive" : "filled"}
				label={confirmLabel}
				onPress={() => {
					sheetProps.onClose();
					onConfirm();
				}}
			/>
			<ActionButton variant="outlined" label={cancelLabel ?? t("common.cancel")} onPress={sheetProps.onClose} />
		</ModalSheet>
	);
}
