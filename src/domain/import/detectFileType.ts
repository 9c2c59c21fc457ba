/** PDF readers accept a header that starts within the first 1024 bytes. */
export const SIGNATURE_SEARCH_BYTES = 1029;

/** JPEG, PNG, GIF, WebP, then HEIF and AVIF. */
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(hei|hev|mif1|msf1|avif))/s;

export type FileType = "pdf" | "photo" | "other";

/** Identifies a file by its first bytes, because its name and MIME type can be wrong or missing. */
export function detectFileType(firstBytes: Uint8Array): FileType {
	const header = String.fromCharCode(...firstBytes);
	if (PHOTO_SIGNATURE.test(header)) return "photo";
	// A zip archive can hold an uncompressed PDF.
	return header.includes("%PDF-") && !header.startsWith("PK") ? "pdf" : "other";
}
