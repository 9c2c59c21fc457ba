/** In the order of the format picker. Each is also its file extension. */
export const EXPORT_FORMATS = ["pdf", "docx", "xlsx", "pptx", "jpg", "png", "txt", "csv"] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type ImageFormat = "jpg" | "png";
/** A format that is built from the pages' text. */
export type TextFormat = Exclude<ExportFormat, "pdf" | ImageFormat>;

export function isImageFormat(format: ExportFormat): format is ImageFormat {
	return format === "jpg" || format === "png";
}

export function isTextFormat(format: ExportFormat): format is TextFormat {
	return format !== "pdf" && !isImageFormat(format);
}

/** Returns whether format omits a page without text. The other formats show its image. */
export function omitsImagePages(format: ExportFormat): boolean {
	return format === "xlsx" || format === "csv" || format === "txt";
}

/** The share sheet takes one file, so several images are zipped. */
export function getExportExtension(format: ExportFormat, pageCount: number): ExportFormat | "zip" {
	return isImageFormat(format) && pageCount > 1 ? "zip" : format;
}
