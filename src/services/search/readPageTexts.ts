import { z } from "zod";
import { type DocumentRecord, pageSchema } from "@/domain/document";
import type { AppServices } from "@/services/AppServices";

const pageTextsSchema = z.object({ pages: z.array(pageSchema.pick({ ocrText: true })) });

/** Returns each page's ocrText. Unlike readPages, it neither validates nor retains the word boxes. */
export async function readPageTexts({ platform }: AppServices, document: DocumentRecord): Promise<string[]> {
	const json = await platform.files.readText(document.pagesPath);
	return pageTextsSchema.parse(JSON.parse(json)).pages.map((page) => page.ocrText);
}
