import type { PDFDict, PDFPage } from "@cantoo/pdf-lib";
import type { Rotation } from "@/domain/geometry";
import type { PageGeometry, PdfBox } from "@/domain/pageCoordinates";
import { getNumber, getNumbers } from "@/pdf/objects/entries";

/** US Letter, which viewers assume for a page without a valid /MediaBox. */
const DEFAULT_MEDIA_BOX: PdfBox = [0, 0, 612, 792];

function hasArea([left, bottom, right, top]: PdfBox): boolean {
	return left < right && bottom < top;
}

/** Returns a rectangle entry with ordered corners, or undefined if it is missing or empty. */
export function getBox(dictionary: PDFDict, key: string): PdfBox | undefined {
	const [x1, y1, x2, y2] = getNumbers(dictionary, key);
	const box: PdfBox = [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
	return hasArea(box) ? box : undefined;
}

/** page is new or comes from loadPdf, which copies inherited attributes to each page. */
export function getPageGeometry({ node }: PDFPage): PageGeometry {
	const mediaBox = getBox(node, "MediaBox") ?? DEFAULT_MEDIA_BOX;
	const cropBox = getBox(node, "CropBox") ?? mediaBox;
	const intersection: PdfBox = [
		Math.max(mediaBox[0], cropBox[0]),
		Math.max(mediaBox[1], cropBox[1]),
		Math.min(mediaBox[2], cropBox[2]),
		Math.min(mediaBox[3], cropBox[3]),
	];
	const quarterTurnCount = Math.trunc((getNumber(node, "Rotate") ?? 0) / 90) % 4;
	return {
		visibleBox: hasArea(intersection) ? intersection : mediaBox,
		rotation: (((quarterTurnCount + 4) % 4) * 90) as Rotation,
	};
}
