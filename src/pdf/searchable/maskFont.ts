import { PDFArray, type PDFDict, PDFHexString, type PDFObject, type PDFRef, typedArrayFor } from "@cantoo/pdf-lib";
import { ObjectReader } from "@/pdf/load/ObjectReader";
import { getDictionaries, getDictionary, getEntry, getName, isPdfString, setEntry } from "@/pdf/objects/entries";

function isCompositeFont(font: PDFDict): boolean {
	return getName(font, "Subtype") === "Type0";
}

/** Returns false if viewers may need the Unicode map of font to find its glyphs in a substitute font. */
export function canMaskFont(font: PDFDict): boolean {
	const descriptor = getDictionary(getDictionaries(font, "DescendantFonts")[0] ?? font, "FontDescriptor");
	const isEmbedded = ["FontFile", "FontFile2", "FontFile3"].some((key) => getEntry(descriptor, key));
	const encoding = getName(font, "Encoding") ?? "";
	if (isCompositeFont(font)) return isEmbedded && encoding.startsWith("Identity");
	return isEmbedded || getName(font, "Subtype") === "Type3" || encoding === "WinAnsiEncoding";
}

function getHexStrings(operand: PDFObject): string[] {
	if (operand instanceof PDFArray) return operand.asArray().flatMap(getHexStrings);
	return isPdfString(operand) ? [PDFHexString.fromBytes(operand.asBytes()).asString()] : [];
}

/** Returns a copy of font that draws the same glyphs, but whose codes in textOperands are extracted as spaces. */
export function maskFont(font: PDFDict, textOperands: readonly string[]): PDFRef {
	const { context } = font;
	const digitCount = isCompositeFont(font) ? 4 : 2;
	const codePattern = new RegExp(`.{${digitCount}}`, "g");
	const operands = new ObjectReader(typedArrayFor(`[${textOperands.join("\n")}\n]`), context).parseObject();
	const codes = new Set(getHexStrings(operands).flatMap((text) => text.match(codePattern) ?? []));
	const unicodeMap = [
		"/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapName /Blank def /CMapType 2 def",
		`1 begincodespacerange <${"0".repeat(digitCount)}> <${"f".repeat(digitCount)}> endcodespacerange`,
		...[...codes].map((code) => `1 beginbfchar <${code}> <0020> endbfchar`),
		"endcmap CMapName currentdict /CMap defineresource pop end end",
	];
	const maskedFont = font.clone();
	setEntry(maskedFont, "ToUnicode", context.register(context.flateStream(unicodeMap.join("\n"))));
	return context.register(maskedFont);
}
