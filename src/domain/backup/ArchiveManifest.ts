import { z } from "zod";
import { AppError } from "@/domain/AppError";
import { annotationDraftFileSchema } from "@/domain/annotation/AnnotationDraftFile";
import { signatureSchema } from "@/domain/annotation/Signature";
import { categorySchema } from "@/domain/DocumentCategory";
import { documentSchema } from "@/domain/document";

export const MANIFEST_ENTRY_NAME = "trang-backup.json";
const MAX_FORMAT_VERSION = 2;

function hasUniqueIds(items: readonly { id: string }[]): boolean {
	return new Set(items.map(({ id }) => id)).size === items.length;
}

const manifestSchema = z.object({
	formatVersion: z.literal([1, 2]),
	createdAt: z.iso.datetime(),
	categories: z.array(categorySchema).refine(hasUniqueIds),
	documents: z.array(documentSchema).refine(hasUniqueIds),
	signatures: z.array(signatureSchema).refine(hasUniqueIds),
	/** By document ID. */
	annotationDrafts: z.record(z.uuid(), annotationDraftFileSchema).default({}),
});
export type ArchiveManifest = z.infer<typeof manifestSchema>;

/** Returns the lowest version that can hold draftFiles, so that the most releases can restore the backup. */
export function getManifestVersion(draftFiles: ArchiveManifest["annotationDrafts"]): ArchiveManifest["formatVersion"] {
	return Object.values(draftFiles).some(({ formatVersion }) => formatVersion === 2) ? 2 : 1;
}

export function parseArchiveManifest(json: string): ArchiveManifest {
	const manifest = z.looseObject({ formatVersion: z.int() }).parse(JSON.parse(json));
	if (manifest.formatVersion > MAX_FORMAT_VERSION) {
		throw new AppError("backupTooNew", `formatVersion ${manifest.formatVersion} exceeds ${MAX_FORMAT_VERSION}`);
	}
	return manifestSchema.parse(manifest);
}
