import type { DirectoryEntry, FileStorage } from "@/platform/FileStorage";

// Overwriting a file is not atomic on the phone, so each revision of a directory's metadata has its own file name.
const METADATA_FILE_NAME = /^metadata-(\d+)\.json$/;

export function getMetadataPath(directory: string, revision: number): string {
	return `${directory}/metadata-${revision}.json`;
}

/** Returns the committed revisions in directory, newest first. */
export async function listRevisions(files: FileStorage, directory: string): Promise<number[]> {
	return parseRevisions(await files.listDirectory(directory));
}

export function parseRevisions(entries: readonly DirectoryEntry[]): number[] {
	return entries
		.flatMap((entry) => METADATA_FILE_NAME.exec(entry.name)?.[1] ?? [])
		.map(Number)
		.sort((left, right) => right - left);
}

/** Atomically stores metadata as revision, then deletes older revisions. Rejects only if the commit did not happen. */
export async function commitMetadata(
	files: FileStorage,
	directory: string,
	revision: number,
	metadata: { formatVersion: number },
): Promise<void> {
	const stagingPath = `${directory}/metadata.partial`;
	await files.writeText(stagingPath, JSON.stringify(metadata));
	await files.moveFile(stagingPath, getMetadataPath(directory, revision));
	await deleteOlderRevisions(files, directory, revision).catch(() => undefined);
}

async function deleteOlderRevisions(files: FileStorage, directory: string, currentRevision: number): Promise<void> {
	for (const revision of await listRevisions(files, directory)) {
		if (revision < currentRevision) await files.deletePath(getMetadataPath(directory, revision));
	}
}

/** Deletes the metadata before the content, so that an interrupted deletion never leaves a partial committed directory. */
export async function deleteCommittedDirectory(files: FileStorage, directory: string): Promise<void> {
	const revisions = await listRevisions(files, directory);
	for (const revision of revisions.reverse()) await files.deletePath(getMetadataPath(directory, revision));
	await files.deletePath(directory);
}
