import Folder from "lucide-react-native/icons/folder";
import FolderMinus from "lucide-react-native/icons/folder-minus";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { RowCard } from "@/components/ui/Card";
import { MenuRow, RadioRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useShowToast } from "@/components/ui/ToastProvider";
import type { DocumentCategory } from "@/domain/DocumentCategory";
import type { DocumentRecord } from "@/domain/document";
import { useServices } from "@/stores/ServicesContext";
import { CATEGORY_TONES, useCategories } from "../categories";
import { NewCategorySheet } from "./NewCategorySheet";

type MoveToCategorySheetProps = { documents: readonly DocumentRecord[]; onMoved?: () => void; onClose: () => void };

export function MoveToCategorySheet({ documents, onMoved, onClose }: MoveToCategorySheetProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	const showToast = useShowToast();
	const categories = useCategories();
	const [isCreating, setIsCreating] = useState(categories.length === 0);
	const currentIds = new Set(documents.map(({ categoryId }) => categoryId));

	function moveDocuments(category?: DocumentCategory): void {
		const documentIds = documents.map(({ id }) => id);
		onClose();
		services.documents.setCategory(documentIds, category?.id).then(() => {
			showToast(category ? t("categories.moved", { name: category.name }) : t("categories.removed"));
			onMoved?.();
		}, showError);
	}

	if (isCreating) return <NewCategorySheet onSaved={moveDocuments} onClose={onClose} />;
	return (
		<ModalSheet
			title={t("categories.move")}
			description={t("library.documentCount", { count: documents.length })}
			onClose={onClose}
		>
			<RowCard>
				{categories.map((category) => (
					<RadioRow
						key={category.id}
						icon={Folder}
						tone={CATEGORY_TONES[category.color]}
						label={category.name}
						isSelected={currentIds.size === 1 && currentIds.has(category.id)}
						onPress={() => moveDocuments(category)}
					/>
				))}
				{categories.some(({ id }) => currentIds.has(id)) && (
					<MenuRow icon={FolderMinus} label={t("categories.remove")} onPress={() => moveDocuments()} />
				)}
			</RowCard>
			<ActionButton
				variant="dashed"
				icon={FolderPlus}
				label={t("categories.create")}
				onPress={() => setIsCreating(true)}
			/>
		</ModalSheet>
	);
}
