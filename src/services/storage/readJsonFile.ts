import type { z } from "zod";
import type { FileStorage } from "@/platform/FileStorage";

/** Rejects if the file at path is missing, is not JSON or does not match schema. */
export async function readJsonFile<Content>(
	files: Pick<FileStorage, "readText">,
	path: string,
	schema: z.ZodType<Content>,
): Promise<Content> {
	return schema.parse(JSON.parse(await files.readText(path)));
}
