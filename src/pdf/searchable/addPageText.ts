import type { PDFPage } from "@cantoo/pdf-lib";
import { addRotations, type Rotation } from "@/domain/geometry";
import { listOcrLines, mapOcrBoxes, type OcrBlock } from "@/domain/ocr";
import { getDisplayToPageMatrix, mapDisplayRectToPage, mapPageBoxToDisplay } from "@/domain/pageCoordinates";
import { sumNumbers } from "@/lib/math";
import { getPageGeometry } from "@/pdf/pages/getPageGeometry";
import { addTextLayer } from "@/pdf/text/addTextLayer";
import type { InterFont } from "@/pdf/text/embedInterFont";

/** A shorter line can be taller than wide although it is horizontal. */
const MIN_ORIENTED_LINE_LENGTH = 4;

/** Returns the rotation after which most lines of blocks are horizontal. */
function findUprightRotation(blocks: readonly OcrBlock[]): Rotation {
	const lines = listOcrLines(blocks).filter((line) => line.text.length >= MIN_ORIENTED_LINE_LENGTH);
	if (sumNumbers(lines.map(({ box }) => box.w - box.h)) >= 0) return 0;
	const downwardAdvances = lines.map(({ words }) => (words.at(-1)?.box.y ?? 0) - (words.at(0)?.box.y ?? 0));
	return sumNumbers(downwardAdvances) > 0 ? 270 : 90;
}

/** Adds blocks, which are in display space, as invisible text. On a sideways page, the text runs sideways too. */
export function addPageText(page: PDFPage, font: InterFont, blocks: readonly OcrBlock[]): void {
	const geometry = getPageGeometry(page);
	const uprightGeometry = { ...geometry, rotation: addRotations(geometry.rotation, findUprightRotation(blocks)) };
	const uprightBlocks = mapOcrBoxes(blocks, (box) =>
		mapPageBoxToDisplay(mapDisplayRectToPage(box, geometry), uprightGeometry),
	);
	addTextLayer(page, font, uprightBlocks, getDisplayToPageMatrix(uprightGeometry));
}
