/** \p{Cs} is a lone surrogate, which remains of a truncated emoji. */
const ILLEGAL_CHARACTERS = /[\\/:*?"<>|\p{Cc}\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?= *\.|$)/i;
/** Leaves room for a suffix and an extension within the 255-byte limit of ext4 and APFS. */
const MAX_STEM_BYTES = 230;
const DEFAULT_STEM = "Trang";

/** Returns a portable file name for title. Diacritics are kept and each illegal character becomes "-". */
export function createFileName(title: string, extension: string): string {
	const characters = [...title.normalize("NFC").replace(ILLEGAL_CHARACTERS, "-")].slice(0, MAX_STEM_BYTES);
	while (new TextEncoder().encode(characters.join("")).length > MAX_STEM_BYTES) characters.pop();
	const stem = characters.join("").replace(/^[\s.]+|[\s.]+$/g, "") || DEFAULT_STEM;
	return `${stem.replace(WINDOWS_DEVICE_NAME, "$&_")}.${extension}`;
}
