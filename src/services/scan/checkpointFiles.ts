import { z } from "zod";
import { pageSchema } from "@/domain/document";
import type { FileStorage } from "@/platform/FileStorage";
import { commitMetadata, getMetadataPath } from "@/services/storage/metadataFiles";

// A checkpoint is a directory of a draft that holds the finished pages of one capture group.
const FORMAT_VERSION = 1;
/** An outdated checkpoint is deleted, never revised. */
const REVISION = 1;

export const scannedPageSchema = pageSchema
	.omit({ id: true, documentId: true, index: true })
	.extend({ imagePath: z.string(), thumbnailPath: z.string() });
export type ScannedPage = z.infer<typeof scannedPageSchema>;

const checkpointFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), pages: z.array(scannedPageSchema) });

/** Returns no pages if the checkpoint is missing or unreadable, because they can be rendered again. */
export async function readCheckpoint(files: FileStorage, directory: string): Promise<ScannedPage[]> {
	try {
		return checkpointFileSchema.parse(JSON.parse(await files.readText(getMetadataPath(directory, REVISION)))).pages;
	} catch {
		return [];
	}
}

export function commitCheckpoint(files: FileStorage, directory: string, pages: ScannedPage[]): Promise<void> {
	const metadata: z.infer<typeof checkpointFileSchema> = { formatVersion: FORMAT_VERSION, pages };
	return commitMetadata(files, directory, REVISION, metadata);
}
