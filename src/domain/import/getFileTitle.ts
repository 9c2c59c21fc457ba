/** Returns fileName without its extension. A number after a dot, as in "Báo cáo 12.2026", is no extension. */
export function getFileTitle(fileName: string): string {
	return fileName.replace(/\.[a-z]{3,4}$/i, "").trim() || fileName;
}
