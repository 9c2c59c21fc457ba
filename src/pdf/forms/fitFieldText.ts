import { layoutMultilineText, type PDFField, type PDFFont, TextAlignment } from "@cantoo/pdf-lib";

const MIN_FONT_SIZE = 4;
/** The border and the padding of two opposite sides. */
const INSET_POINTS = 4;
/** pdf-lib puts the last baseline at the bottom of its line. This is a fraction of the font size. */
const DESCENT = 0.25;
const FONT_SIZE_PATTERN = /([\d.]+)\s+Tf/g;

/** Font size 0 makes pdf-lib choose the size. */
export function setFieldFontSize({ acroField }: PDFField, fontSize: number): void {
	for (const owner of [acroField, ...acroField.getWidgets()]) {
		const appearance = owner.getDefaultAppearance();
		if (appearance) owner.setDefaultAppearance(appearance.replace(FONT_SIZE_PATTERN, `${fontSize} Tf`));
	}
}

/** Reduces the font size until every line of text is inside field. pdf-lib spaces lines wider than viewers do. */
export function fitFieldText(field: PDFField, text: string, font: PDFFont): void {
	for (const widget of field.acroField.getWidgets()) {
		const appearance = widget.getDefaultAppearance() ?? field.acroField.getDefaultAppearance() ?? "";
		const { width, height } = widget.getRectangle();
		const bounds = { x: 0, y: 0, width: width - INSET_POINTS, height: height - INSET_POINTS };
		let fontSize = Number([...appearance.matchAll(FONT_SIZE_PATTERN)].at(-1)?.[1] ?? 0);
		for (; fontSize > MIN_FONT_SIZE; fontSize = Math.min(fontSize - 1, height)) {
			const { lines, lineHeight } = layoutMultilineText(text, {
				alignment: TextAlignment.Left,
				fontSize,
				font,
				bounds,
			});
			if (lines.length * lineHeight + DESCENT * fontSize <= bounds.height) break;
		}
		setFieldFontSize(field, fontSize);
	}
}
