import { type IFloating, ImageRun, Paragraph, TextWrappingType } from "docx";
import type { FloatingPicture, InlinePicture } from "@/domain/export/arrangePictures";
import type { Picture } from "@/domain/export/Picture";
import { type Rect, rotateSize, scaleRect } from "@/domain/geometry";
import { getWidth } from "@/domain/layout/bounds";
import type { HorizontalRange } from "@/domain/layout/LayoutElement";
import { createCenteredRect, getRectCenter } from "@/domain/rects";
import { clampNumber } from "@/lib/math";
import { convertToEmus, convertToPixels, convertToTwips } from "./units";

/** Returns the frame before its rotation, which Word applies about the centre. */
function getFrame({ box, rotation = 0 }: Picture): Rect {
	return createCenteredRect(getRectCenter(box), rotateSize({ width: box.w, height: box.h }, rotation));
}

export function createImageRun(picture: Picture, floating?: IFloating): ImageRun {
	const { jpegBytes, rotation, text } = picture;
	const { w, h } = getFrame(picture);
	return new ImageRun({
		type: "jpg",
		data: jpegBytes,
		transformation: { width: convertToPixels(w), height: convertToPixels(h), rotation },
		altText: text ? { name: "", description: text } : undefined,
		floating,
	});
}

/** Lengths are in points. A picture that is wider than textArea shrinks. */
export function createInlinePicture(picture: InlinePicture, gapAbove: number, textArea: HorizontalRange): Paragraph {
	const box = scaleRect(picture.box, Math.min(getWidth(textArea) / picture.box.w, 1));
	const indent = picture.isInTextColumn ? 0 : clampNumber(picture.box.x - textArea.left, 0, getWidth(textArea) - box.w);
	return new Paragraph({
		indent: { left: convertToTwips(indent) },
		spacing: { before: convertToTwips(gapAbove) },
		children: [createImageRun({ ...picture, box })],
	});
}

/** Returns a paragraph without height that carries pictures. It precedes their anchor and the gapAbove that anchor. */
export function createAnchorParagraph(pictures: readonly FloatingPicture[], gapAbove: number): Paragraph {
	const images = pictures.map((picture) => {
		const { x, y } = getFrame(picture);
		return createImageRun(picture, {
			horizontalPosition: { relative: "page", offset: convertToEmus(x) },
			verticalPosition: { relative: "paragraph", offset: convertToEmus(y - picture.anchor.box.y + gapAbove) },
			behindDocument: picture.isBehindText,
			wrap: picture.isBehindText ? { type: TextWrappingType.NONE } : { type: TextWrappingType.SQUARE, side: "largest" },
		});
	});
	return new Paragraph({ keepNext: true, spacing: { line: convertToTwips(1), lineRule: "exact" }, children: images });
}
