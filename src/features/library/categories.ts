import { useEffect, useState } from "react";
import { useStore } from "zustand";
import type { CategoryColor, DocumentCategory } from "@/domain/DocumentCategory";
import { useServices } from "@/stores/ServicesContext";
import type { ToneName } from "@/theme/colors";

export const CATEGORY_TONES: Record<CategoryColor, ToneName> = {
	blue: "blue",
	green: "success",
	violet: "violet",
	amber: "warning",
	teal: "teal",
	red: "error",
};

export function useCategories(): readonly DocumentCategory[] {
	return useStore(useServices().categories.store);
}

/** Returns undefined after the category is deleted. */
export function useCategory(categoryId: string | undefined): DocumentCategory | undefined {
	return useCategories().find(({ id }) => id === categoryId);
}

/** Returns the category that filters the list, and its setter. A new document clears the filter, which would hide it. */
export function useCategoryFilter(): [DocumentCategory | undefined, (categoryId: string | undefined) => void] {
	const { store } = useServices().documents;
	const [categoryId, setCategoryId] = useState<string>();
	useEffect(() => {
		return store.subscribe(({ documents }, previousState) => {
			if (documents.length > previousState.documents.length) setCategoryId(undefined);
		});
	}, [store]);
	return [useCategory(categoryId), setCategoryId];
}
