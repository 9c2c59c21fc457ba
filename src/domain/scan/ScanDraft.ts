import { z } from "zod";
import { captureModeSchema, captureSchema } from "@/domain/document";

/** A scan that has not been saved as a document yet. */
export const scanDraftSchema = z.object({
	id: z.uuid(),
	/** Increases with each change and appears in the metadata file's name. */
	revision: z.int().positive(),
	title: z.string(),
	/** True after the user typed the title, which then also names a single invoice. */
	isTitleCustom: z.boolean().optional(),
	mode: captureModeSchema,
	createdAt: z.iso.datetime(),
	captures: z.array(captureSchema),
	/** The document whose content saving replaces, or null for a new scan. */
	editedDocumentId: z.uuid().nullable(),
});
export type ScanDraft = z.infer<typeof scanDraftSchema>;
