import type { SkImage } from "@shopify/react-native-skia";
import { BlendMode, TileMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import type { Point, Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { estimateBackground } from "@/domain/scan/estimateBackground";
import { scaleToPixels } from "@/domain/scan/pageRegions";
import type { SkiaApi } from "./SkiaApi";
import { getImageSize, readRgbaImage, renderImage, runAndDispose, runWithResources } from "./skiaImages";
import { type ImageRegion, warpPage } from "./warpPage";

export const SMALL_PAGE_SIDE_PIXELS = 360;
/** About 5 mm on A4. */
const MAX_STROKE_PIXELS = 6;
const LOCAL_MEAN_SIGMA_PIXELS = 1.2;

type MorphologyPass = { blendMode: BlendMode; direction: Point };

/** A separable closing: dilation, which grows the image, then erosion, which shrinks it back. It removes dark strokes. */
const CLOSING_PASSES: MorphologyPass[] = [
	{ blendMode: BlendMode.Lighten, direction: { x: 1, y: 0 } },
	{ blendMode: BlendMode.Lighten, direction: { x: 0, y: 1 } },
	{ blendMode: BlendMode.Darken, direction: { x: -1, y: 0 } },
	{ blendMode: BlendMode.Darken, direction: { x: 0, y: -1 } },
];

/** Three images with a longer side of SMALL_PAGE_SIDE_PIXELS. */
export type PageLighting = {
	/** The unfiltered page. */
	smallPage: RgbaImage;
	/** The colour that blank paper would have. */
	background: RgbaImage;
	/** The mean colour of an area the size of a letter. */
	localMean: RgbaImage;
};

/** Blends shifted copies of image. On the CPU, this is ten times faster than Skia's morphology filters. */
function applyMorphologyPass(skia: SkiaApi, image: SkImage, { blendMode, direction }: MorphologyPass): SkImage {
	const width = image.width() + direction.x * MAX_STROKE_PIXELS;
	const height = image.height() + direction.y * MAX_STROKE_PIXELS;
	return runAndDispose(skia.Paint(), (paint) => {
		paint.setBlendMode(blendMode);
		return renderImage(skia, { width, height }, (canvas) => {
			for (let offset = 0; offset <= MAX_STROKE_PIXELS; offset++) {
				canvas.drawImage(image, direction.x * offset, direction.y * offset, paint);
			}
		});
	});
}

function blurImage(skia: SkiaApi, image: SkImage, sigmaPixels: number): SkImage {
	return runWithResources((trackResource) => {
		const paint = trackResource(skia.Paint());
		paint.setImageFilter(trackResource(skia.ImageFilter.MakeBlur(sigmaPixels, sigmaPixels, TileMode.Clamp)));
		return renderImage(skia, getImageSize(image), (canvas) => canvas.drawImage(image, 0, 0, paint));
	});
}

/** Measures the light on region. Only the aspect ratio of pageSize matters. */
export function analyzeLighting(skia: SkiaApi, region: ImageRegion, pageSize: Size): PageLighting {
	return runWithResources((trackResource) => {
		const smallPage = trackResource(warpPage(skia, region, scaleToPixels(pageSize, SMALL_PAGE_SIDE_PIXELS)));
		let textlessPage = smallPage;
		for (const pass of CLOSING_PASSES) textlessPage = trackResource(applyMorphologyPass(skia, textlessPage, pass));
		return {
			smallPage: readRgbaImage(smallPage),
			background: estimateBackground(readRgbaImage(textlessPage)),
			localMean: readRgbaImage(trackResource(blurImage(skia, smallPage, LOCAL_MEAN_SIGMA_PIXELS))),
		};
	});
}
