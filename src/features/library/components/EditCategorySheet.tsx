import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { DocumentCategory } from "@/domain/DocumentCategory";
import { useServices } from "@/stores/ServicesContext";
import { CategoryForm } from "./CategoryForm";

type EditCategorySheetProps = { category: DocumentCategory; onClose: () => void };

export function EditCategorySheet({ category, onClose }: EditCategorySheetProps): ReactNode {
	const { t } = useTranslation();
	const { categories } = useServices();
	const showError = useShowError();
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

	if (isConfirmingDeletion) {
		return (
			<ConfirmSheet
				isDestructive
				title={t("categories.deleteTitle", { name: category.name })}
				description={t("categories.deleteDescription")}
				confirmLabel={t("common.delete")}
				onConfirm={() => categories.deleteCategory(category.id).catch(showError)}
				onClose={onClose}
			/>
		);
	}
	return (
		<ModalSheet title={t("categories.edit")} onClose={onClose}>
			<CategoryForm initialCategory={category} onSaved={onClose} />
			<ActionButton
				variant="destructive"
				label={t("categories.delete")}
				onPress={() => setIsConfirmingDeletion(true)}
			/>
		</ModalSheet>
	);
}
