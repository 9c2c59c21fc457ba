import type { PDFDict, PDFObject } from "@cantoo/pdf-lib";
import { PDFBool } from "@cantoo/pdf-lib";
import { AppError } from "@/domain/AppError";
import { getDictionary, getElements, getEntry, getName, getNumber, isPdfString } from "@/pdf/objects/entries";

const MIN_KEY_BITS = 40;

/** The entries of the standard security handler: ISO 32000-2, 7.6.4. */
export type EncryptionParameters = {
	revision: number;
	/** Applies up to revision 4. */
	keyByteCount: number;
	permissions: number;
	isMetadataEncrypted: boolean;
	fileId: Uint8Array;
	ownerEntry: Uint8Array;
	userEntry: Uint8Array;
	ownerWrappedKey: Uint8Array;
	userWrappedKey: Uint8Array;
	streamFilterName: string | undefined;
	stringFilterName: string | undefined;
	/** Returns "None", "V2" (RC4), "AESV2" (AES-128) or "AESV3" (AES-256). */
	getCipherName(filterName: string | undefined): string;
};

function getBytes(value: PDFObject | undefined): Uint8Array {
	return isPdfString(value) ? value.asBytes() : new Uint8Array();
}

function getKeyByteCount(version: number, length = MIN_KEY_BITS): number {
	if (version >= 4) return 16;
	if (version <= 1) return MIN_KEY_BITS / 8;
	// Some writers give /Length in bytes.
	return length < MIN_KEY_BITS ? length : length / 8;
}

export function readEncryptionParameters(trailer: PDFDict): EncryptionParameters {
	const dictionary = getDictionary(trailer, "Encrypt");
	const handlerName = getName(dictionary, "Filter");
	if (!handlerName) throw new Error("The encryption dictionary has no /Filter");
	const revision = getNumber(dictionary, "R") ?? 0;
	if (handlerName !== "Standard" || revision < 2 || revision > 6) {
		throw new AppError(
			"pdfEncryptionUnsupported",
			`Security handler ${handlerName}, revision ${revision}, is unsupported`,
		);
	}
	const version = getNumber(dictionary, "V") ?? 0;
	return {
		revision,
		keyByteCount: getKeyByteCount(version, getNumber(dictionary, "Length")),
		permissions: getNumber(dictionary, "P") ?? 0,
		isMetadataEncrypted: version < 4 || getEntry(dictionary, "EncryptMetadata") !== PDFBool.False,
		fileId: getBytes(trailer.context.lookup(getElements(trailer, "ID")[0])),
		ownerEntry: getBytes(getEntry(dictionary, "O")),
		userEntry: getBytes(getEntry(dictionary, "U")),
		ownerWrappedKey: getBytes(getEntry(dictionary, "OE")),
		userWrappedKey: getBytes(getEntry(dictionary, "UE")),
		streamFilterName: getName(dictionary, "StmF"),
		stringFilterName: getName(dictionary, "StrF"),
		getCipherName: (filterName = "Identity") =>
			version < 4 ? "V2" : (getName(getDictionary(getDictionary(dictionary, "CF"), filterName), "CFM") ?? "None"),
	};
}

/** Returns true if entry, which is /O or /U, starts with hash. */
export function matchesPasswordHash(entry: Uint8Array, hash: Uint8Array): boolean {
	return hash.every((byte, index) => byte === entry[index]);
}

/** Returns /P as a little-endian 32-bit integer. */
export function encodePermissions(permissions: number): Uint8Array {
	return Uint8Array.of(permissions, permissions >> 8, permissions >> 16, permissions >> 24);
}
