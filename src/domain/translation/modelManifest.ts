import { z } from "zod";
import { sumNumbers } from "@/lib/math";
import { type Language, languageSchema } from "./languages";

export const MANIFEST_FILE_NAME = "manifest.json";

export const modelFileSchema = z.object({
	/** A direction without a targetVocabulary uses its vocabulary for both sides. */
	role: z.enum(["abbreviations", "weights", "shortlist", "vocabulary", "targetVocabulary"]),
	/** The source language of the direction that uses the file. */
	from: languageSchema,
	/** Relative to the host's address. */
	path: z.string(),
	sizeBytes: z.int().nonnegative(),
	sha256: z.string().length(64),
});
export type ModelFile = z.infer<typeof modelFileSchema>;

/** The index of a model host. Sizes and hashes are those of the files as served. */
export const modelManifestSchema = z.object({
	formatVersion: z.literal(1),
	languages: z.partialRecord(languageSchema, z.array(modelFileSchema)),
});
export type ModelManifest = z.infer<typeof modelManifestSchema>;

/** In bytes. */
export type DownloadSizes = Partial<Record<Language, number>>;

export function getTotalBytes(modelFiles: readonly ModelFile[]): number {
	return sumNumbers(modelFiles.map((file) => file.sizeBytes));
}
