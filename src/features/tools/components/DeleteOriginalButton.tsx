import { CommonActions } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { MenuRow } from "@/components/ui/MenuRow";
import { useShowToast } from "@/components/ui/ToastProvider";
import type { DocumentRecord } from "@/domain/document";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { useServices } from "@/stores/ServicesContext";

export function DeleteOriginalButton({ original }: { original: DocumentRecord }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const services = useServices();
	const showError = useShowError();
	const showToast = useShowToast();
	const [isConfirming, setIsConfirming] = useState(false);

	function deleteOriginal(): void {
		// The screens between the tabs and the result may show the original.
		navigation.dispatch((state) =>
			CommonActions.reset({ ...state, routes: [state.routes[0], state.routes[state.index]], index: 1 }),
		);
		deleteDocument(services, original.id).then(() => showToast(t("document.deleted")), showError);
	}

	return (
		<>
			<RowCard>
				<MenuRow
					icon={Trash}
					tone="error"
					label={t("tools.result.deleteOriginal")}
					description={original.title}
					onPress={() => setIsConfirming(true)}
				/>
			</RowCard>
			{isConfirming && (
				<ConfirmSheet
					isDestructive
					title={t("document.deleteTitle")}
					description={t("document.deleteDescription", { title: original.title })}
					confirmLabel={t("common.delete")}
					onConfirm={deleteOriginal}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
