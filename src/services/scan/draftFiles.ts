import { z } from "zod";
import { type ScanDraft, scanDraftSchema } from "@/domain/scan/ScanDraft";
import type { FileStorage } from "@/platform/FileStorage";
import { commitMetadata, getMetadataPath, listRevisions } from "@/services/storage/metadataFiles";
import { readJsonFile } from "@/services/storage/readJsonFile";

export const DRAFTS_DIRECTORY = "drafts";
const FORMAT_VERSION = 1;

const draftFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), draft: scanDraftSchema });

export function getDraftDirectory(draftId: string): string {
	return `${DRAFTS_DIRECTORY}/${draftId}`;
}

/** Returns null if the draft's directory has no metadata. */
export async function readDraft(files: FileStorage, draftId: string): Promise<ScanDraft | null> {
	const directory = getDraftDirectory(draftId);
	const [revision] = await listRevisions(files, directory);
	if (revision === undefined) return null;
	return (await readJsonFile(files, getMetadataPath(directory, revision), draftFileSchema)).draft;
}

export function commitDraft(files: FileStorage, draft: ScanDraft): Promise<void> {
	const metadata = draftFileSchema.parse({ formatVersion: FORMAT_VERSION, draft });
	return commitMetadata(files, getDraftDirectory(draft.id), draft.revision, metadata);
}
