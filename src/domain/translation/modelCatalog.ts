import { z } from "zod";
import { sumNumbers } from "@/lib/math";
import { getModelLanguage, LANGUAGES, languageSchema } from "./languages";
import type { DownloadSizes } from "./modelManifest";
import mozillaCatalog from "./mozillaCatalog.json";

/** An upper bound. The list is the whole download for English. */
const ABBREVIATION_FILE_BYTES = 1000;

/** Published models. path is relative to baseUrl, and sha256 is the hash of the decompressed file. */
export const modelCatalogSchema = z.object({
	baseUrl: z.string(),
	directions: z.array(
		z.object({
			from: languageSchema,
			to: languageSchema,
			files: z.array(z.object({ path: z.string(), gzipBytes: z.int(), sha256: z.string() })),
		}),
	),
});
export type ModelCatalog = z.infer<typeof modelCatalogSchema>;

/** Returns the sizes on a host that mirrors Mozilla's files. */
export function getMozillaDownloadSizes(): DownloadSizes {
	const { directions } = modelCatalogSchema.parse(mozillaCatalog);
	return Object.fromEntries(
		LANGUAGES.map((language) => {
			const files = directions.filter((pair) => getModelLanguage(pair) === language).flatMap(({ files }) => files);
			return [language, ABBREVIATION_FILE_BYTES + sumNumbers(files.map((file) => file.gzipBytes))];
		}),
	);
}
