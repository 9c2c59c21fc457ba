import {
	adjustDimsForRotation,
	layoutMultilineText,
	type PDFField,
	type PDFFont,
	PDFOptionList,
	PDFTextField,
	type PDFWidgetAnnotation,
	TextAlignment,
} from "@cantoo/pdf-lib";
import type { Size } from "@/domain/geometry";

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

/** The width is along the text, which the widget can rotate. */
export function getWidgetSize(widget: PDFWidgetAnnotation): Size {
	return adjustDimsForRotation(widget.getRectangle(), widget.getAppearanceCharacteristics()?.getRotation());
}

/** Reduces the font size until text is inside field. Inter is wider than most forms' fonts, and has taller lines. */
export function fitFieldText(field: PDFField, text: string, font: PDFFont): void {
	const isMultiline = field instanceof PDFOptionList || (field instanceof PDFTextField && field.isMultiline());

	function isOverflowing({ width, height }: Size, fontSize: number): boolean {
		const bounds = { x: 0, y: 0, width: width - INSET_POINTS, height: height - INSET_POINTS };
		if (!isMultiline) return font.widthOfTextAtSize(text, fontSize) > bounds.width;
		const { lines, lineHeight } = layoutMultilineText(text, { alignment: TextAlignment.Left, fontSize, font, bounds });
		return (
			lines.length * lineHeight + DESCENT * fontSize > bounds.height || lines.some((line) => line.width > bounds.width)
		);
	}

	for (const widget of field.acroField.getWidgets()) {
		const appearance = widget.getDefaultAppearance() ?? field.acroField.getDefaultAppearance() ?? "";
		const widgetSize = getWidgetSize(widget);
		let fontSize = Number([...appearance.matchAll(FONT_SIZE_PATTERN)].at(-1)?.[1] ?? 0);
		while (fontSize > MIN_FONT_SIZE && isOverflowing(widgetSize, fontSize)) {
			fontSize = Math.min(fontSize - 1, widgetSize.height);
			setFieldFontSize(field, fontSize);
		}
	}
}
