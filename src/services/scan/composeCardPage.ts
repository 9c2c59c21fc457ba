import { scaleRect } from "@/domain/geometry";
import { mapOcrBoxes } from "@/domain/ocr";
import { listCaptures } from "@/domain/scan/captures";
import { layOutCardSides } from "@/domain/scan/layOutCardSides";
import { PAPER_SIZES, POINTS_PER_INCH } from "@/domain/scan/paperSizes";
import { encodeImagesOnPage } from "@/imaging/encodeImagesOnPage";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ScannedPage } from "./checkpointFiles";
import { selectPageEncoding, writePageImages } from "./pageImageFiles";

/** Cards have smaller print than documents, so their page has 300 dpi. */
const CARD_PAGE = { pageSize: PAPER_SIZES.a4, pixelsPerPoint: 300 / POINTS_PER_INCH };

/** Combines the separately scanned sides of a card, and their text, on one A4 page at true size. */
export async function composeCardPage(
	{ files, skia, worker }: DevicePlatform,
	sides: readonly ScannedPage[],
	outputDirectory: string,
): Promise<ScannedPage> {
	const rects = layOutCardSides(sides.map((side) => side.size));
	const sideImages = await Promise.all(
		sides.map(async (side, index) => ({ imageBytes: await files.readBytes(side.imagePath), rect: rects[index] })),
	);
	const captures = listCaptures(sides);
	const encoding = selectPageEncoding(captures, "card");
	const encodedPage = await worker.runWorklet(encodeImagesOnPage, skia, sideImages, { ...CARD_PAGE, encoding });
	const ocrBlocks = sides.flatMap((side, index) =>
		mapOcrBoxes(side.ocrBlocks, (sideBox) => {
			const box = scaleRect(sideBox, rects[index].w / side.size.width);
			return { ...box, x: rects[index].x + box.x, y: rects[index].y + box.y };
		}),
	);
	const ocrText = sides
		.map((side) => side.ocrText)
		.join("\n\n")
		.trim();
	const paths = await writePageImages(files, outputDirectory, encodedPage);
	return { ...paths, size: PAPER_SIZES.a4, captures, ocrBlocks, ocrText };
}
