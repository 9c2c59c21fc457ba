/** The formats that are imported or exported, and "bin", which Android gives a download of an unknown type. */
const EXTENSION =
	/\.(pdf|(doc|dot|xls|ppt|pps)[xm]?|jpe?g|jfif|png|gif|webp|hei[cf]|avif|bmp|tiff?|dng|txt|csv|zip|bin)$/i;

/** Returns fileName without its extension. A name that has none can have a dot, as in "Báo cáo 12.2026" or "TP.HCM". */
export function getFileTitle(fileName: string): string {
	return fileName.replace(EXTENSION, "").trim() || fileName;
}
