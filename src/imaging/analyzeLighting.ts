import type { SkImage } from "@shopify/react-native-skia";
import { FULL_FRAME_CORNERS, type Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { estimateBackground } from "@/domain/scan/estimateBackground";
import { scaleToPixels } from "@/domain/scan/pageRegions";
import type { SkiaApi } from "./SkiaApi";
import { getImageSize, readRgbaImage, renderImage, runWithResources } from "./skiaImages";
import { createWarpShader, type ImageRegion, warpPage } from "./warpPage";

export const SMALL_PAGE_SIDE_PIXELS = 360;
/** Removes strokes up to about 5 mm wide on A4. */
const CLOSING_RADIUS_PIXELS = 3;

export type PageLighting = {
	/** The unfiltered page with a longer side of SMALL_PAGE_SIDE_PIXELS. */
	smallPage: RgbaImage;
	/** The colour of blank paper at each pixel of smallPage. */
	background: RgbaImage;
};

/** Morphological closing, which removes dark strokes and leaves the edges of shadows in position. */
function removeStrokes(skia: SkiaApi, image: SkImage): SkImage {
	return runWithResources((trackResource) => {
		const size = getImageSize(image);
		const radius = CLOSING_RADIUS_PIXELS;
		const dilation = trackResource(skia.ImageFilter.MakeDilate(radius, radius));
		const paint = trackResource(skia.Paint());
		paint.setImageFilter(trackResource(skia.ImageFilter.MakeErode(radius, radius, dilation)));
		paint.setShader(trackResource(createWarpShader(skia, { image, corners: FULL_FRAME_CORNERS }, size)));
		return renderImage(skia, size, (canvas) => canvas.drawPaint(paint));
	});
}

/** Measures the light on region. Only the aspect ratio of pageSize matters. */
export function analyzeLighting(skia: SkiaApi, region: ImageRegion, pageSize: Size): PageLighting {
	return runWithResources((trackResource) => {
		const smallPage = trackResource(warpPage(skia, region, scaleToPixels(pageSize, SMALL_PAGE_SIDE_PIXELS)));
		const textlessPage = readRgbaImage(trackResource(removeStrokes(skia, smallPage)));
		return { smallPage: readRgbaImage(smallPage), background: estimateBackground(textlessPage) };
	});
}
