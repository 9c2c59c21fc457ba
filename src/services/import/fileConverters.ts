import type { JobContext } from "@/domain/job";
import type { AppServices } from "@/services/AppServices";
import type { StagedFile } from "./stageFile";

/** Turns a file that is neither a PDF nor a photo into a PDF, which is then imported like any other. */
export type FileConverter = {
	/** The types that the file picker offers. */
	mimeTypes: readonly string[];
	canConvertFile: (file: StagedFile, firstBytes: Uint8Array) => boolean;
	/** Writes the PDF to outputPath. */
	convertFile: (
		services: AppServices,
		input: { file: StagedFile; outputPath: string },
		context: JobContext,
	) => Promise<void>;
};

export const FILE_CONVERTERS: readonly FileConverter[] = [];
