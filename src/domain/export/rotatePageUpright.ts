import type { Page } from "@/domain/document";
import type { Rect, Rotation } from "@/domain/geometry";
import { collectWords } from "@/domain/layout/collectWords";
import { createRotationMatrix, transformRect } from "@/domain/matrices";
import { mapOcrBoxes } from "@/domain/ocr";
import type { Picture } from "./Picture";

export type IllustratedPage = Pick<Page, "size" | "ocrBlocks"> & { pictures: Picture[]; rules: Rect[] };

/** Returns page rotated so that most of its text runs left to right. */
export function rotatePageUpright(page: IllustratedPage): IllustratedPage {
	const textRotation = collectWords(page.ocrBlocks)[0]?.[0].textRotation;
	if (!textRotation) return page;
	const rotation = (360 - textRotation) as Rotation;
	const matrix = createRotationMatrix(rotation);
	const pageRect = transformRect({ x: 0, y: 0, w: page.size.width, h: page.size.height }, matrix);
	const rotateBox = (box: Rect): Rect => {
		const { x, y, w, h } = transformRect(box, matrix);
		return { x: x - pageRect.x, y: y - pageRect.y, w, h };
	};
	return {
		size: { width: pageRect.w, height: pageRect.h },
		ocrBlocks: mapOcrBoxes(page.ocrBlocks, rotateBox),
		pictures: page.pictures.map((picture) => ({ ...picture, box: rotateBox(picture.box), rotation })),
		rules: page.rules.map(rotateBox),
	};
}
