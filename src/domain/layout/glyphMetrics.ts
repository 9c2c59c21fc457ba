/** Approximate metrics of an average text typeface, in ems. */
export const FONT_ASCENT_EM = 0.9;
export const FONT_DESCENT_EM = 0.22;
const CAP_HEIGHT_EM = 0.7;
const X_HEIGHT_EM = 0.49;
const NARROW_ADVANCE_EM = 0.29;
const AVERAGE_ADVANCE_EM = 0.52;
const WIDE_ADVANCE_EM = 0.7;
const FIRST_FULL_WIDTH_CODE = 0x3000;

const ASCII_ADVANCES_EM = Array.from({ length: 128 }, (_, code) => {
	const character = String.fromCharCode(code);
	if (/[ fijlrtI.,:;'!|/()[\]-]/.test(character)) return NARROW_ADVANCE_EM;
	return /[A-Zmw%&@]/.test(character) ? WIDE_ADVANCE_EM : AVERAGE_ADVANCE_EM;
});

const ONLY_X_HEIGHT_GLYPHS = /^[acegmnopqrsuvwxyzạẹọụỵ.,:;-]+$/;
const GLYPH_ABOVE_CAP_HEIGHT = /[À-ÅÈ-ÏÑ-ÖÙ-ÝĂĨŨẢẤẦẨẪẬẮẰẲẴẶẺẼẾỀỂỄỆỈỎỐỒỔỖỘỚỜỞỠỦỨỪỬỮỲỶỸấầẩẫắằẳẵếềểễốồổỗ]/;
const DESCENDING_GLYPH = /[gjpqyQç()[\]@_ạậặẹệịọộợụựýỳỵỷỹẠẬẶẸỆỊỌỘỢỤỰỴ]/;

export function estimateTextWidthEm(text: string): number {
	let widthEm = 0;
	for (let index = 0; index < text.length; index++) {
		const code = text.charCodeAt(index);
		if (code < ASCII_ADVANCES_EM.length) widthEm += ASCII_ADVANCES_EM[code];
		else widthEm += code >= FIRST_FULL_WIDTH_CODE ? 1 : AVERAGE_ADVANCE_EM;
	}
	return widthEm;
}

/** Returns how far the ink of Latin text extends above its baseline. */
export function estimateInkAscentEm(text: string): number {
	if (ONLY_X_HEIGHT_GLYPHS.test(text)) return X_HEIGHT_EM;
	return GLYPH_ABOVE_CAP_HEIGHT.test(text) ? FONT_ASCENT_EM : CAP_HEIGHT_EM;
}

/** Returns how far the ink of Latin text extends below its baseline. */
export function estimateInkDescentEm(text: string): number {
	if (DESCENDING_GLYPH.test(text)) return FONT_DESCENT_EM;
	return text.includes(",") ? FONT_DESCENT_EM / 2 : 0;
}
