import { fitSize, type Rect, type Size } from "@/domain/geometry";
import { getPaperSize } from "@/domain/scan/paperSizes";

export const PHOTO_PAGE_FORMATS = ["photo", "a4", "letter"] as const;

/** "photo" gives each page the proportions of its photo, at the largest size that A4 holds. */
export type PhotoPageFormat = (typeof PHOTO_PAGE_FORMATS)[number];

/** Centres the whole photo on a page of the same orientation. The result is in points. */
export function layOutPhoto(photoSize: Size, format: PhotoPageFormat): { pageSize: Size; rect: Rect } {
	const paperSize = getPaperSize(photoSize.width / photoSize.height, format === "photo" ? "a4" : format, "document");
	const { width, height } = fitSize(photoSize, paperSize);
	const pageSize = format === "photo" ? { width, height } : paperSize;
	return {
		pageSize,
		rect: { x: (pageSize.width - width) / 2, y: (pageSize.height - height) / 2, w: width, h: height },
	};
}
