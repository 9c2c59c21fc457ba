import Folder from "lucide-react-native/icons/folder";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { DocumentCategory } from "@/domain/DocumentCategory";
import { useDocumentStore } from "@/stores/documentHooks";
import { CATEGORY_TONES, useCategories } from "../categories";
import { EditCategorySheet } from "./EditCategorySheet";
import { NewCategorySheet } from "./NewCategorySheet";

/** Lists the categories for editing. Without any, it starts at the form for a new one. */
export function CategoryListSheet({ onClose }: { onClose: () => void }): ReactNode {
	const { t } = useTranslation();
	const categories = useCategories();
	const documents = useDocumentStore((state) => state.documents);
	const [isCreating, setIsCreating] = useState(categories.length === 0);
	const [editedCategory, setEditedCategory] = useState<DocumentCategory | null>(null);

	if (isCreating) return <NewCategorySheet onSaved={onClose} onClose={onClose} />;
	if (editedCategory) return <EditCategorySheet category={editedCategory} onClose={onClose} />;
	return (
		<ModalSheet title={t("categories.title")} onClose={onClose}>
			<RowCard>
				{categories.map((category) => (
					<MenuRow
						key={category.id}
						icon={Folder}
						tone={CATEGORY_TONES[category.color]}
						label={category.name}
						value={String(documents.filter(({ categoryId }) => categoryId === category.id).length)}
						hasChevron
						onPress={() => setEditedCategory(category)}
					/>
				))}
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
