import type { SkImage } from "@shopify/react-native-skia";
import { BlendMode, TileMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import type { Point, Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { estimateBackground } from "@/domain/scan/estimateBackground";
import { convertToGray, getQuantile } from "@/domain/scan/GrayImage";
import { hasLightText } from "@/domain/scan/hasLightText";
import { scaleToPixels } from "@/domain/scan/pageRegions";
import type { SkiaApi } from "./SkiaApi";
import { getImageSize, readRgbaImage, renderImage, runAndDispose, runWithResources } from "./skiaImages";
import { type ImageRegion, warpPage } from "./warpPage";

export const SMALL_PAGE_SIDE_PIXELS = 360;
/** About 5 mm on A4. */
const MAX_STROKE_PIXELS = 6;
const LOCAL_MEAN_SIGMA_PIXELS = 1.2;
const HIGHLIGHT_QUANTILE = 0.995;
/** Limits the gain on a page that has nothing white. */
const MIN_WHITE_LEVEL = 160;

type MorphologyPass = { blendMode: BlendMode; direction: Point };

/** A separable closing: dilation, which grows the image, then erosion, which shrinks it back. It removes dark strokes. */
const CLOSING_PASSES: MorphologyPass[] = [
	{ blendMode: BlendMode.Lighten, direction: { x: 1, y: 0 } },
	{ blendMode: BlendMode.Lighten, direction: { x: 0, y: 1 } },
	{ blendMode: BlendMode.Darken, direction: { x: -1, y: 0 } },
	{ blendMode: BlendMode.Darken, direction: { x: 0, y: -1 } },
];

/** The images have a longer side of SMALL_PAGE_SIDE_PIXELS. */
export type PageLighting = {
	/** The unfiltered page. */
	smallPage: RgbaImage;
	/** The colour that blank paper would have. */
	background: RgbaImage;
	/** The mean colour of an area the size of a letter. */
	localMean: RgbaImage;
	/** The brightness of the page's highlights, from 0 to 255. */
	whiteLevel: number;
	hasLightText: boolean;
};

/** Blends shifted copies of image. On the CPU, this is several times faster than Skia's morphology filters. */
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
		const smallImage = trackResource(warpPage(skia, region, scaleToPixels(pageSize, SMALL_PAGE_SIDE_PIXELS)));
		let textlessImage = smallImage;
		for (const pass of CLOSING_PASSES) textlessImage = trackResource(applyMorphologyPass(skia, textlessImage, pass));
		const smallPage = readRgbaImage(smallImage);
		const localMean = readRgbaImage(trackResource(blurImage(skia, smallImage, LOCAL_MEAN_SIGMA_PIXELS)));
		return {
			smallPage,
			background: estimateBackground(readRgbaImage(textlessImage)),
			localMean,
			whiteLevel: Math.max(MIN_WHITE_LEVEL, getQuantile(convertToGray(smallPage).values, HIGHLIGHT_QUANTILE)),
			hasLightText: hasLightText(smallPage, localMean),
		};
	});
}
