import type { SkImage } from "@shopify/react-native-skia";
import { FilterMode, MipmapMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import { type Rect, scaleRect } from "@/domain/geometry";
import { scaleToPixels } from "@/domain/scan/pageRegions";
import { PAPER_SIZES, POINTS_PER_INCH } from "@/domain/scan/paperSizes";
import type { SkiaApi } from "./SkiaApi";
import { decodeImage, renderImage, runAndDispose } from "./skiaImages";

/** Cards have smaller print than documents, so their page has 300 dpi. */
const PIXELS_PER_POINT = 300 / POINTS_PER_INCH;

/** Draws each encoded side on a white A4 page. rect is in PDF points. */
export function renderCardPage(skia: SkiaApi, sides: readonly { imageBytes: Uint8Array; rect: Rect }[]): SkImage {
	return renderImage(skia, scaleToPixels(PAPER_SIZES.a4, PAPER_SIZES.a4.height * PIXELS_PER_POINT), (canvas) => {
		canvas.clear(skia.Color("white"));
		for (const { imageBytes, rect } of sides) {
			const { x, y, w, h } = scaleRect(rect, PIXELS_PER_POINT);
			runAndDispose(decodeImage(skia, imageBytes), (image) => {
				const sourceRect = skia.XYWHRect(0, 0, image.width(), image.height());
				canvas.drawImageRectOptions(
					image,
					sourceRect,
					skia.XYWHRect(x, y, w, h),
					FilterMode.Linear,
					MipmapMode.Nearest,
				);
			});
		}
	});
}
