import type { Page } from "@/domain/document";
import { collectWords } from "@/domain/layout/collectWords";
import { createRotationMatrix, transformRect } from "@/domain/matrices";
import { mapOcrBoxes } from "@/domain/ocr";

export type TextPage = Pick<Page, "size" | "ocrBlocks">;

/** Returns page rotated so that most of its text runs left to right. */
export function rotatePageUpright(page: TextPage): TextPage {
	const textRotation = collectWords(page.ocrBlocks)[0]?.[0].textRotation;
	if (!textRotation) return page;
	const matrix = createRotationMatrix(-textRotation);
	const pageRect = transformRect({ x: 0, y: 0, w: page.size.width, h: page.size.height }, matrix);
	return {
		size: { width: pageRect.w, height: pageRect.h },
		ocrBlocks: mapOcrBoxes(page.ocrBlocks, (box) => {
			const { x, y, w, h } = transformRect(box, matrix);
			return { x: x - pageRect.x, y: y - pageRect.y, w, h };
		}),
	};
}
