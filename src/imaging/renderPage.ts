"worklet";

import type { SkColorFilter, SkImage } from "@shopify/react-native-skia";
import { BlendMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import type { CaptureMode, PageFilter } from "@/domain/document";
import { FULL_FRAME_CORNERS, type Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { computeThresholds } from "@/domain/scan/bilevelThresholds";
import { convertToGray, LUMA_WEIGHTS } from "@/domain/scan/GrayImage";
import { clampNumber } from "@/lib/math";
import type { PageLighting } from "./analyzeLighting";
import type { SkiaApi } from "./SkiaApi";
import { createImageFromRgba, renderImage, runWithResources, type TrackResource } from "./skiaImages";
import { createWarpShader, type ImageRegion, warpPage } from "./warpPage";

type ToneCurve = {
	/** The fractions of the reference that become black and white. */
	blackPoint: number;
	whitePoint: number;
	/** The weight, from 0 to 1, of a gamma curve that darkens faint strokes. */
	gammaWeight: number;
	/** 0 is grayscale and 1 leaves colours unchanged. */
	saturation: number;
};

/** The page is divided by a reference and then mapped by the curve. offset indexes the background's pixel bytes. */
type FilterRecipe = ToneCurve & { getReference: (offset: number) => number };

const TONE_CURVES = {
	paper: { blackPoint: 0.12, whitePoint: 0.99, gammaWeight: 0.4, saturation: 1 },
	whiteboard: { blackPoint: 0.25, whitePoint: 0.96, gammaWeight: 1, saturation: 1.3 },
	coloredGround: { blackPoint: 0.1, whitePoint: 0.98, gammaWeight: 0, saturation: 1 },
} satisfies Record<string, ToneCurve>;

/** The contrast to which the darkest ink of a faint page is raised, before the gamma curve. */
const TARGET_INK_CONTRASTS = { paper: 0.65, whiteboard: 0.5 };
/** Limits that gain, which also applies to stains and creases. */
const MAX_BLACK_POINT = 0.8;
/** A fraction of the reference. */
const BILEVEL_RAMP_RADIUS = 0.025;

export type PageOptions = { size: Size; filter: PageFilter; mode: CaptureMode; lighting: PageLighting };

/** Centres a short ramp on each threshold. The 1-bit encoder cuts it in the middle; in a preview it is antialiasing. */
function createBilevelRecipe({ background, ink, whiteLevel, hasLightText }: PageLighting): FilterRecipe {
	const paper = convertToGray(background).values;
	const thresholds = computeThresholds(ink, hasLightText ? paper.fill(whiteLevel) : paper);
	const getReference = (offset: number): number => thresholds[offset >> 2] / (1 - BILEVEL_RAMP_RADIUS);
	return { blackPoint: 1 - 2 * BILEVEL_RAMP_RADIUS, whitePoint: 1, gammaWeight: 0, saturation: 0, getReference };
}

function createColorRecipe({ mode, lighting }: PageOptions): FilterRecipe {
	const { background, ink, whiteLevel, hasLightText, hasArtwork } = lighting;
	// Whitening the ground would erase light text, and the security print that makes a copy of an ID card acceptable.
	if (hasLightText || mode === "card") return { ...TONE_CURVES.coloredGround, getReference: () => whiteLevel };
	const surface = mode === "whiteboard" ? "whiteboard" : "paper";
	const curve = TONE_CURVES[surface];
	const inkBlackPoint = clampNumber(
		1 - ink.contrast / TARGET_INK_CONTRASTS[surface],
		curve.blackPoint,
		MAX_BLACK_POINT,
	);
	const getReference = (offset: number): number => background.pixels[offset] - ink.noiseLevels / 2;
	return { ...curve, blackPoint: hasArtwork ? curve.blackPoint : inkBlackPoint, getReference };
}

function createRecipe(options: PageOptions): FilterRecipe {
	if (options.filter === "bw") return createBilevelRecipe(options.lighting);
	const recipe = createColorRecipe(options);
	return options.filter === "gray" ? { ...recipe, saturation: 0 } : recipe;
}

/** Returns the negative of the image that the page is divided by. */
function createInvertedReference({ width, height }: Size, { getReference }: FilterRecipe): RgbaImage {
	const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
	for (let offset = 0; offset < pixels.length; offset++) {
		const isAlpha = offset % 4 === 3;
		if (!isAlpha) pixels[offset] = 255 - getReference(offset);
	}
	return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

function createColorMatrix({ blackPoint, whitePoint, saturation }: ToneCurve): number[] {
	const gain = 1 / (whitePoint - blackPoint);
	const colorRows = [0, 1, 2].flatMap((row) => [
		...LUMA_WEIGHTS.map((weight, column) => gain * (weight * (1 - saturation) + (row === column ? saturation : 0))),
		0,
		-gain * blackPoint,
	]);
	return [...colorRows, 0, 0, 0, 1, 0];
}

function createToneFilter(skia: SkiaApi, curve: ToneCurve, trackResource: TrackResource): SkColorFilter {
	const levels = trackResource(skia.ColorFilter.MakeMatrix(createColorMatrix(curve)));
	if (curve.gammaWeight === 0) return levels;
	// Soft light with black squares a colour, and with middle gray leaves it unchanged.
	const gray = (1 - curve.gammaWeight) / 2;
	const gamma = trackResource(skia.ColorFilter.MakeBlend(Float32Array.of(gray, gray, gray, 1), BlendMode.SoftLight));
	return trackResource(skia.ColorFilter.MakeCompose(gamma, levels));
}

/** Rectifies region, divides out its lighting and stretches its contrast, in one pass. size is in pixels. */
export function renderPage(skia: SkiaApi, region: ImageRegion, options: PageOptions): SkImage {
	const { size, filter, lighting } = options;
	if (filter === "original") return warpPage(skia, region, size);
	const recipe = createRecipe(options);
	return runWithResources((trackResource) => {
		const image = trackResource(createImageFromRgba(skia, createInvertedReference(lighting.background, recipe)));
		const referenceShader = trackResource(createWarpShader(skia, { image, corners: FULL_FRAME_CORNERS }, size));
		let pageShader = trackResource(createWarpShader(skia, region, size));
		if (filter === "bw") {
			// The division clips each channel, which would turn a highlighter black, so colour is removed before it.
			const grayShader = trackResource(skia.Shader.MakeColor(skia.Color("gray")));
			pageShader = trackResource(skia.Shader.MakeBlend(BlendMode.Color, pageShader, grayShader));
		}
		const paint = trackResource(skia.Paint());
		// ColorDodge computes page / (1 - invertedReference).
		paint.setShader(trackResource(skia.Shader.MakeBlend(BlendMode.ColorDodge, pageShader, referenceShader)));
		paint.setColorFilter(createToneFilter(skia, recipe, trackResource));
		paint.setBlendMode(BlendMode.Src);
		return renderImage(skia, size, (canvas) => canvas.drawPaint(paint));
	});
}
