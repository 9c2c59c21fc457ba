import { z } from "zod";
import { type DocumentRecord, pageSchema } from "@/domain/document";
import type { AppServices } from "@/services/AppServices";
import { readJsonFile } from "@/services/storage/readJsonFile";

const pageTextsSchema = z.object({ pages: z.array(pageSchema.pick({ ocrText: true })) });

/** Returns each page's ocrText. Unlike readPages, it neither validates nor retains the word boxes. */
export async function readPageTexts({ platform }: AppServices, document: DocumentRecord): Promise<string[]> {
	const { pages } = await readJsonFile(platform.files, document.pagesPath, pageTextsSchema);
	return pages.map((page) => page.ocrText);
}
