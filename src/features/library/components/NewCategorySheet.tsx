import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { categoryColorSchema, type DocumentCategory } from "@/domain/DocumentCategory";
import { createId } from "@/lib/createId";
import { useCategories } from "../categories";
import { CategoryForm } from "./CategoryForm";

type NewCategorySheetProps = { onSaved: (category: DocumentCategory) => void; onClose: () => void };

export function NewCategorySheet({ onSaved, onClose }: NewCategorySheetProps): ReactNode {
	const { t } = useTranslation();
	const [id] = useState(createId);
	const colors = categoryColorSchema.options;
	const color = colors[useCategories().length % colors.length];
	return (
		<ModalSheet title={t("categories.create")} onClose={onClose}>
			<CategoryForm initialCategory={{ id, name: "", color }} onSaved={onSaved} />
		</ModalSheet>
	);
}
