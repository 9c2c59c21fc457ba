"worklet";

import { FilterMode, MipmapMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import { type Rect, type Size, scaleRect } from "@/domain/geometry";
import { scaleToPixels } from "@/domain/scan/pageRegions";
import { type EncodedPage, encodePageImage, type PageEncoding } from "./encodePageImage";
import type { SkiaApi } from "./SkiaApi";
import { decodeImage, renderImage, runAndDispose } from "./skiaImages";

/** Draws each encoded image on a white page. rect and pageSize are in PDF points. */
export function encodeImagesOnPage(
	skia: SkiaApi,
	images: readonly { imageBytes: Uint8Array; rect: Rect }[],
	{ pageSize, pixelsPerPoint, encoding }: { pageSize: Size; pixelsPerPoint: number; encoding: PageEncoding },
): EncodedPage {
	const pixelSize = scaleToPixels(pageSize, Math.max(pageSize.width, pageSize.height) * pixelsPerPoint);
	const pageImage = renderImage(skia, pixelSize, (canvas) => {
		canvas.clear(skia.Color("white"));
		for (const { imageBytes, rect } of images) {
			const { x, y, w, h } = scaleRect(rect, pixelsPerPoint);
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
	return runAndDispose(pageImage, () => encodePageImage(skia, pageImage, encoding));
}
