import { z } from "zod";
import { captureSchema, pageSchema } from "@/domain/document";
import type { FileStorage } from "@/platform/FileStorage";
import { commitMetadata, getMetadataPath } from "@/services/storage/metadataFiles";
import { readJsonFile } from "@/services/storage/readJsonFile";

// A checkpoint is a directory of a draft that holds the finished pages of one capture group.
const FORMAT_VERSION = 1;
/** An outdated checkpoint is deleted, never revised. */
const REVISION = 1;

export const scannedPageSchema = pageSchema
	.omit({ id: true, documentId: true, index: true })
	.extend({ imagePath: z.string(), thumbnailPath: z.string() });
export type ScannedPage = z.infer<typeof scannedPageSchema>;

const checkpointSchema = z.object({
	/** As in the draft. The captures in pages also have the automatic rotation. */
	captures: z.array(captureSchema),
	pages: z.array(scannedPageSchema),
});
type Checkpoint = z.infer<typeof checkpointSchema>;

const checkpointFileSchema = checkpointSchema.extend({ formatVersion: z.literal(FORMAT_VERSION) });

/** Returns null if the checkpoint is missing or unreadable, because its pages can be rendered again. */
export async function readCheckpoint(files: FileStorage, directory: string): Promise<Checkpoint | null> {
	try {
		return await readJsonFile(files, getMetadataPath(directory, REVISION), checkpointFileSchema);
	} catch {
		return null;
	}
}

export function commitCheckpoint(files: FileStorage, directory: string, checkpoint: Checkpoint): Promise<void> {
	return commitMetadata(files, directory, REVISION, { formatVersion: FORMAT_VERSION, ...checkpoint });
}
