import { PDFArray, PDFDict, PDFHexString, PDFName, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import { strToU8 } from "fflate";
import { AppError } from "@/domain/AppError";
import { concatBytes } from "@/lib/concatBytes";
import type { YieldIfDue } from "@/lib/createTimeSlicer";
import type { IndirectObject } from "@/pdf/load/ObjectReader";
import { getDictionaries, getElements, getName, isPdfString, setEntry } from "@/pdf/objects/entries";
import { findAes256FileKey, MAX_PASSWORD_BYTES } from "./aes256Keys";
import { applyRc4, decryptAes } from "./ciphers";
import { type EncryptionParameters, readEncryptionParameters } from "./EncryptionParameters";
import { isSignatureValue } from "./isSignatureValue";
import { findLegacyFileKey } from "./legacyKeys";
import type { PdfSecurityOptions } from "./PdfSecurityOptions";

type DecryptObject = (entry: IndirectObject, yieldIfDue: YieldIfDue) => Promise<PDFObject>;

/** Writers differ in how they normalize and encode a password. The empty one opens a file with only an owner password. */
export function findFileKey(
	parameters: EncryptionParameters,
	{ crypto, password = "" }: PdfSecurityOptions,
): Uint8Array {
	const isLegacy = parameters.revision <= 4;
	const findKey = isLegacy ? findLegacyFileKey : findAes256FileKey;
	for (const candidate of new Set([password, password.normalize("NFKC"), password.normalize("NFD"), ""])) {
		for (const isLatin1 of isLegacy ? [true, false] : [false]) {
			const fileKey = findKey(crypto, parameters, strToU8(candidate, isLatin1).subarray(0, MAX_PASSWORD_BYTES));
			if (fileKey) return fileKey;
		}
	}
	const message = `password matches neither /U nor /O of revision ${parameters.revision}`;
	throw new AppError(password === "" ? "pdfPasswordRequired" : "pdfPasswordIncorrect", message);
}

function decryptStrings(object: PDFObject, decryptString: (bytes: Uint8Array) => Uint8Array): PDFObject {
	if (isPdfString(object)) return PDFHexString.fromBytes(decryptString(object.asBytes()));
	if (object instanceof PDFStream) decryptStrings(object.dict, decryptString);
	if (object instanceof PDFArray) {
		for (const [index, element] of object.asArray().entries())
			object.set(index, decryptStrings(element, decryptString));
	}
	if (object instanceof PDFDict) {
		for (const [key, value] of object.entries()) {
			if (!isSignatureValue(object, key)) object.set(key, decryptStrings(value, decryptString));
		}
	}
	return object;
}

/** Returns the name of the crypt filter that applies to a stream, and removes /Crypt from its filters. */
function takeCryptFilter({ dict }: PDFStream, parameters: EncryptionParameters): string | undefined {
	const [firstFilter, ...otherFilters] = getElements(dict, "Filter");
	if (firstFilter !== PDFName.of("Crypt")) {
		const isPlaintext = getName(dict, "Type") === "Metadata" && !parameters.isMetadataEncrypted;
		return isPlaintext ? "Identity" : parameters.streamFilterName;
	}
	const filterName = getName(getDictionaries(dict, "DecodeParms")[0], "Name");
	setEntry(dict, "Filter", otherFilters);
	setEntry(dict, "DecodeParms", getElements(dict, "DecodeParms").slice(1));
	return filterName;
}

/** Checks options.password against the /Encrypt entry of trailer. */
export function createDecryptor(trailer: PDFDict, options: PdfSecurityOptions): DecryptObject {
	const { crypto } = options;
	const parameters = readEncryptionParameters(trailer);
	const fileKey = findFileKey(parameters, options);

	/** Algorithm 1 in ISO 32000-2, 7.6.3. */
	function deriveObjectKey({ objectNumber, generationNumber }: IndirectObject, salt: string): Uint8Array {
		const objectBytes = Uint8Array.of(objectNumber, objectNumber >> 8, objectNumber >> 16);
		const generationBytes = Uint8Array.of(generationNumber, generationNumber >> 8);
		const hash = crypto.computeHash("md5", concatBytes([fileKey, objectBytes, generationBytes, strToU8(salt)]));
		return hash.subarray(0, fileKey.length + objectBytes.length + generationBytes.length);
	}

	function decryptBytes(
		entry: IndirectObject,
		filterName: string | undefined,
		bytes: Uint8Array,
	): Iterable<Uint8Array> {
		switch (parameters.getCipherName(filterName)) {
			case "V2":
				return applyRc4(deriveObjectKey(entry, ""), bytes);
			case "AESV2":
				return decryptAes(crypto, deriveObjectKey(entry, "sAlT"), bytes);
			case "AESV3":
				return decryptAes(crypto, fileKey, bytes);
			default:
				return [bytes];
		}
	}

	return async (entry, yieldIfDue) => {
		const { object } = entry;
		if (object instanceof PDFStream) {
			const chunks: Uint8Array[] = [];
			for (const chunk of decryptBytes(entry, takeCryptFilter(object, parameters), object.getContents())) {
				chunks.push(chunk);
				await yieldIfDue();
			}
			object.updateContents(chunks.length === 1 ? chunks[0] : concatBytes(chunks));
		}
		return decryptStrings(object, (bytes) => concatBytes([...decryptBytes(entry, parameters.stringFilterName, bytes)]));
	};
}
