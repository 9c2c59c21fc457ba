export const OFFICE_MIME_TYPES = {
	word: ["application/vnd.openxmlformats-officedocument.wordprocessingml.document", "application/msword"],
	excel: ["application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", "application/vnd.ms-excel"],
	powerPoint: [
		"application/vnd.openxmlformats-officedocument.presentationml.presentation",
		"application/vnd.ms-powerpoint",
	],
};

export type OfficeFormat = keyof typeof OFFICE_MIME_TYPES;

const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const OFFICE_EXTENSION = /\.(doc|xls|ppt)[xm]?$/i;
const OFFICE_ARCHIVE_HEADER = /^PK.*(\[Content_Types\]\.xml|_rels\/|docProps\/|word\/|xl\/|ppt\/)/s;

/** The Compound File Binary format holds both Office 97-2003 files and encrypted newer ones. */
export function isCompoundFile(firstBytes: Uint8Array): boolean {
	return COMPOUND_FILE_SIGNATURE.every((byte, index) => firstBytes[index] === byte);
}

/** Also true for files that conversion refuses with a specific cause, such as a web page named report.xls. */
export function resemblesOfficeFile(fileName: string, firstBytes: Uint8Array): boolean {
	return (
		OFFICE_EXTENSION.test(fileName) ||
		isCompoundFile(firstBytes) ||
		OFFICE_ARCHIVE_HEADER.test(String.fromCharCode(...firstBytes))
	);
}
