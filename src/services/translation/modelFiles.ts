import { z } from "zod";
import type { Language } from "@/domain/translation/languages";
import { type ModelFile, modelFileSchema } from "@/domain/translation/modelManifest";
import type { FileStorage } from "@/platform/FileStorage";
import { commitMetadata, getMetadataPath } from "@/services/storage/metadataFiles";
import { readJsonFile } from "@/services/storage/readJsonFile";

export const MODELS_DIRECTORY = "models";
const FORMAT_VERSION = 1;
/** A model is never changed, only deleted. */
const REVISION = 1;

const metadataFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), files: z.array(modelFileSchema) });

export function getModelDirectory(language: Language): string {
	return `${MODELS_DIRECTORY}/${language}`;
}

export function getModelFilePath(language: Language, { from, role }: Pick<ModelFile, "from" | "role">): string {
	return `${getModelDirectory(language)}/${from}-${role}`;
}

export function commitModel(files: FileStorage, language: Language, modelFiles: ModelFile[]): Promise<void> {
	const metadata: z.infer<typeof metadataFileSchema> = { formatVersion: FORMAT_VERSION, files: modelFiles };
	return commitMetadata(files, getModelDirectory(language), REVISION, metadata);
}

/** Returns null unless the language's download was committed. */
export async function readCommittedFiles(files: FileStorage, language: Language): Promise<ModelFile[] | null> {
	const path = getMetadataPath(getModelDirectory(language), REVISION);
	if ((await files.getFileSize(path)) === null) return null;
	return (await readJsonFile(files, path, metadataFileSchema)).files;
}
