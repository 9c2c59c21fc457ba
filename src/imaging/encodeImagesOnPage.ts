"worklet";

import type { SkImage } from "@shopify/react-native-skia";
import { FilterMode, MipmapMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import { type Rect, type Size, scaleRect } from "@/domain/geometry";
import { scaleToPixels } from "@/domain/scan/pageRegions";
import type { SkiaApi } from "./SkiaApi";
import { decodeImage, renderImage, runAndDispose } from "./skiaImages";

/** Draws each encoded image on a white page. rect and pageSize are in PDF points. */
export function renderImagesOnPage(
	skia: SkiaApi,
	images: readonly { imageBytes: Uint8Array; rect: Rect }[],
	{ pageSize, pixelsPerPoint }: { pageSize: Size; pixelsPerPoint: number },
): SkImage {
	const pixelSize = scaleToPixels(pageSize, Math.max(pageSize.width, pageSize.height) * pixelsPerPoint);
	return renderImage(skia, pixelSize, (canvas) => {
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
}
