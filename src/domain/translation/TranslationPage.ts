import { z } from "zod";
import type { PageText } from "@/domain/search/pageText";

const translationBlockSchema = z.object({
	/** A table's text has a line feed between rows and a tab between cells. */
	kind: z.enum(["heading", "paragraph", "table"]),
	isCentered: z.boolean(),
	original: z.string(),
	translation: z.string().nullable(),
});
export type TranslationBlock = z.infer<typeof translationBlockSchema>;

export const translationPageSchema = z.object({
	pageIndex: z.int().nonnegative(),
	/** "recognized" means that blocks comes from OCR for the source language instead of the document's own text. */
	status: z.enum(["pending", "recognized", "translated"]),
	blocks: z.array(translationBlockSchema),
});
export type TranslationPage = z.infer<typeof translationPageSchema>;

export function createTranslationBlocks({ text, elements }: PageText): TranslationBlock[] {
	return elements.map(({ element, start, end }) => {
		const block = { original: text.slice(start, end), translation: null };
		if (element.kind === "table") return { ...block, kind: "table", isCentered: false };
		return { ...block, kind: element.isHeading ? "heading" : "paragraph", isCentered: element.alignment === "center" };
	});
}

export function isTranslated(page: TranslationPage): boolean {
	return page.status === "translated";
}

export function parseTableRows(tableText: string): string[][] {
	return tableText.split("\n").map((row) => row.split("\t"));
}

/** Returns the translated paragraphs with a blank line between them. */
export function getTranslatedText(pages: readonly TranslationPage[]): string {
	return pages.flatMap((page) => page.blocks.flatMap((block) => block.translation ?? [])).join("\n\n");
}
