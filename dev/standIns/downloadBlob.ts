/** Returns the object URL of the downloaded blob. */
export function downloadBlob(blob: Blob, fileName: string): string {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(blob);
	link.download = fileName;
	link.click();
	return link.href;
}
