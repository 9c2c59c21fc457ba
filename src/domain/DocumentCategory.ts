import { z } from "zod";
import { normalizeTitle } from "./document";

export const MAX_CATEGORY_NAME_LENGTH = 40;

export const categoryColorSchema = z.enum(["blue", "green", "violet", "amber", "teal", "red"]);
export type CategoryColor = z.infer<typeof categoryColorSchema>;

/** The UI calls this a folder. It is a label: a document's directory does not depend on it. */
export const categorySchema = z.object({
	id: z.uuid(),
	name: z.string().overwrite(normalizeTitle).min(1).max(MAX_CATEGORY_NAME_LENGTH),
	color: categoryColorSchema,
});
export type DocumentCategory = z.infer<typeof categorySchema>;

/** Ignores case but not diacritics, which distinguish Vietnamese words. */
export function findCategoryByName(
	categories: readonly DocumentCategory[],
	name: string,
): DocumentCategory | undefined {
	return categories.find((category) => category.name.toLowerCase() === normalizeTitle(name).toLowerCase());
}
