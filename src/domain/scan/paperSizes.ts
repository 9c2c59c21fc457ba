import type { CaptureMode, PaperFormat } from "@/domain/document";
import { fitSize, type Size } from "@/domain/geometry";

export const POINTS_PER_INCH = 72;
const POINTS_PER_MM = POINTS_PER_INCH / 25.4;

function convertMillimetres(widthMm: number, heightMm: number): Size {
	return { width: widthMm * POINTS_PER_MM, height: heightMm * POINTS_PER_MM };
}

/** Portrait sizes in PDF points. card is ISO/IEC 7810 ID-1. */
export const PAPER_SIZES: Record<Exclude<PaperFormat, "auto">, Size> = {
	a4: convertMillimetres(210, 297),
	a5: convertMillimetres(148, 210),
	letter: convertMillimetres(215.9, 279.4),
	card: convertMillimetres(53.98, 85.6),
};

/** The relative difference in aspect ratio up to which a page snaps to a standard size. A 4:3 photo stays outside it. */
const SNAP_TOLERANCE = 0.05;
const BUSINESS_CARD_LENGTH_MM = 90;
const RECEIPT_WIDTH_MM = 80;
const MIN_RECEIPT_ELONGATION = 2;

/** elongation is the longer side divided by the shorter side. */
function inferPortraitSize(elongation: number, mode: CaptureMode): Size {
	const standardSize = mode === "card" ? PAPER_SIZES.card : PAPER_SIZES.a4;
	if (Math.abs((elongation * standardSize.width) / standardSize.height - 1) <= SNAP_TOLERANCE) return standardSize;
	if (mode === "card") return convertMillimetres(BUSINESS_CARD_LENGTH_MM / elongation, BUSINESS_CARD_LENGTH_MM);
	const isReceipt = (mode === "document" || mode === "invoice") && elongation >= MIN_RECEIPT_ELONGATION;
	if (isReceipt) return convertMillimetres(RECEIPT_WIDTH_MM, RECEIPT_WIDTH_MM * elongation);
	return fitSize({ width: 1, height: elongation }, PAPER_SIZES.a4);
}

/** Returns the physical size in PDF points of a page whose measured width / height is aspectRatio. */
export function getPaperSize(aspectRatio: number, format: PaperFormat, mode: CaptureMode): Size {
	const size =
		format === "auto" ? inferPortraitSize(Math.max(aspectRatio, 1 / aspectRatio), mode) : PAPER_SIZES[format];
	return aspectRatio > 1 ? { width: size.height, height: size.width } : size;
}
