import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { RowCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useShowToast } from "@/components/ui/ToastProvider";
import { useMoveAction } from "@/components/vault/useMoveAction";
import type { DocumentRecord } from "@/domain/document";
import { formatFileSize } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { useServices } from "@/stores/ServicesContext";
import { useIsInVault } from "@/stores/vaultHooks";
import { RenameDocumentSheet } from "./RenameDocumentSheet";

type DocumentMenuProps = {
	document: DocumentRecord;
	onClose: () => void;
	/** Called when the user confirms deletion, before the document is removed. */
	onDelete?: () => void;
	/** MenuRow elements shown after Rename. The vault omits them, because they can write unencrypted copies. */
	children?: ReactNode;
};

/** A document's action sheet, with its rename prompt and delete confirmation. */
export function DocumentMenu({ document, onClose, onDelete, children }: DocumentMenuProps): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const services = useServices();
	const showError = useShowError();
	const showToast = useShowToast();
	const isInVault = useIsInVault();
	const moveAction = useMoveAction(document.id);
	const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");

	if (step === "rename") return <RenameDocumentSheet document={document} onClose={onClose} />;
	if (step === "delete") {
		return (
			<ConfirmSheet
				isDestructive
				title={t("document.deleteTitle")}
				description={t("document.deleteDescription", { title: document.title })}
				confirmLabel={t("common.delete")}
				onConfirm={() => {
					onDelete?.();
					deleteDocument(services, document.id).then(() => showToast(t("document.deleted")), showError);
				}}
				onClose={onClose}
			/>
		);
	}
	return (
		<ModalSheet
			title={document.title}
			description={`${t("common.pageCount", { count: document.pageCount })} · ${formatFileSize(document.sizeBytes, language)}`}
			onClose={onClose}
		>
			<RowCard>
				<MenuRow icon={Pencil} label={t("common.rename")} onPress={() => setStep("rename")} />
				{!isInVault && children}
				<MenuRow
					{...moveAction}
					onPress={() => {
						onClose();
						moveAction.onPress();
					}}
				/>
			</RowCard>
			<RowCard>
				<MenuRow icon={Trash} tone="error" label={t("common.delete")} onPress={() => setStep("delete")} />
			</RowCard>
		</ModalSheet>
	);
}
