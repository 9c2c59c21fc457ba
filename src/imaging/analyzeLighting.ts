"worklet";

import type { SkImage } from "@shopify/react-native-skia";
import { BlendMode, TileMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import type { Point, Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { estimateBackground } from "@/domain/scan/estimateBackground";
import { findPaper } from "@/domain/scan/findPaper";
import { convertToGray, getQuantile } from "@/domain/scan/GrayImage";
import { hasLightText } from "@/domain/scan/hasLightText";
import { isPageBlurred } from "@/domain/scan/isPageBlurred";
import { measureInk, type PageInk } from "@/domain/scan/measureInk";
import { getPhotoResolution, scaleToPixels } from "@/domain/scan/pageRegions";
import { clampNumber } from "@/lib/math";
import type { SkiaApi } from "./SkiaApi";
import { getImageSize, readRgbaImage, renderImage, runAndDispose, runWithResources } from "./skiaImages";
import { type ImageRegion, readRegionPixels, warpPage } from "./warpPage";

export const SMALL_PAGE_SIDE_PIXELS = 360;
/** Ink is measured at up to this multiple of the small page's size, where a pencil stroke keeps its contrast. */
const MAX_DETAIL_SCALE = 3;
/** At one pixel per step, the closing removes strokes of up to about 5 mm on A4. */
const CLOSING_STEP_COUNT = 6;
/** Blur merges the letters of a word into one wide stroke. */
const BLURRED_STEP_PIXELS = 3;
const LOCAL_MEAN_SIGMA_PIXELS = 1.2;
const HIGHLIGHT_QUANTILE = 0.995;
/** Limits the gain on a page that has nothing white. */
const MIN_WHITE_LEVEL = 160;
const MIN_ARTWORK_FRACTION = 0.08;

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
	ink: PageInk;
	/** The brightness of the page's highlights, from 0 to 255. */
	whiteLevel: number;
	hasLightText: boolean;
	/** True if photos and colour fills cover MIN_ARTWORK_FRACTION of the page. */
	hasArtwork: boolean;
};

/** Blends shifted copies of image. On the CPU, this is several times faster than Skia's morphology filters. */
function applyMorphologyPass(skia: SkiaApi, image: SkImage, pass: MorphologyPass, stepPixels: number): SkImage {
	const step = { x: pass.direction.x * stepPixels, y: pass.direction.y * stepPixels };
	const width = image.width() + step.x * CLOSING_STEP_COUNT;
	const height = image.height() + step.y * CLOSING_STEP_COUNT;
	return runAndDispose(skia.Paint(), (paint) => {
		paint.setBlendMode(pass.blendMode);
		return renderImage(skia, { width, height }, (canvas) => {
			for (let index = 0; index <= CLOSING_STEP_COUNT; index++) {
				canvas.drawImage(image, step.x * index, step.y * index, paint);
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

/** Measures the light and the ink on region. Only the aspect ratio of pageSize matters. */
export function analyzeLighting(skia: SkiaApi, region: ImageRegion, pageSize: Size): PageLighting {
	const smallSize = scaleToPixels(pageSize, SMALL_PAGE_SIDE_PIXELS);
	const photoScale = getPhotoResolution(region.corners, getImageSize(region.image), smallSize);
	const detailScale = clampNumber(Math.round(photoScale), 1, MAX_DETAIL_SCALE);
	const detailSize = { width: smallSize.width * detailScale, height: smallSize.height * detailScale };
	const detailPage = convertToGray(readRegionPixels(skia, region, detailSize));
	const stepPixels = isPageBlurred(detailPage) ? BLURRED_STEP_PIXELS : 1;
	return runWithResources((trackResource) => {
		const smallImage = trackResource(warpPage(skia, region, smallSize));
		let textlessImage = smallImage;
		for (const pass of CLOSING_PASSES) {
			textlessImage = trackResource(applyMorphologyPass(skia, textlessImage, pass, stepPixels));
		}
		const textlessPage = readRgbaImage(textlessImage);
		const paper = findPaper(textlessPage);
		const background = estimateBackground(textlessPage, paper);
		const smallPage = readRgbaImage(smallImage);
		const localMean = readRgbaImage(trackResource(blurImage(skia, smallImage, LOCAL_MEAN_SIGMA_PIXELS)));
		return {
			smallPage,
			background,
			ink: measureInk(detailPage, convertToGray(background)),
			whiteLevel: Math.max(MIN_WHITE_LEVEL, getQuantile(convertToGray(smallPage).values, HIGHLIGHT_QUANTILE)),
			hasLightText: hasLightText(smallPage, localMean),
			hasArtwork: getQuantile(paper.mask, MIN_ARTWORK_FRACTION) === 0,
		};
	});
}
