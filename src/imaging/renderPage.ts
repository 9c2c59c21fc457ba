import type { SkColorFilter, SkImage } from "@shopify/react-native-skia";
import { BlendMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import type { CaptureMode, PageFilter } from "@/domain/document";
import { FULL_FRAME_CORNERS, type Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { clampNumber } from "@/lib/math";
import type { PageLighting } from "./analyzeLighting";
import type { SkiaApi } from "./SkiaApi";
import { createImageFromRgba, renderImage, runWithResources, type TrackResource } from "./skiaImages";
import { createWarpShader, type ImageRegion, warpPage } from "./warpPage";

type FilterRecipe = {
	/** What the page is divided by: the background, which whitens paper, or one level, which keeps the ground's colour. */
	reference: "background" | "whiteLevel";
	/** The fractions of the reference that become black and white. */
	blackPoint: number;
	whitePoint: number;
	/** The weight, from 0 to 1, of a gamma curve that darkens faint strokes. */
	gammaWeight: number;
	/** 0 is grayscale and 1 leaves colours unchanged. */
	saturation: number;
};

const RECIPES = {
	paper: { reference: "background", blackPoint: 0.12, whitePoint: 0.95, gammaWeight: 0.4, saturation: 1 },
	whiteboard: { reference: "background", blackPoint: 0.25, whitePoint: 0.94, gammaWeight: 1, saturation: 1.3 },
	coloredGround: { reference: "whiteLevel", blackPoint: 0.1, whitePoint: 1, gammaWeight: 0, saturation: 1 },
} satisfies Record<string, FilterRecipe>;

/** The 1-bit encoder cuts this ramp in the middle. In a reduced preview, the ramp acts as antialiasing. */
const BILEVEL_LEVELS = { blackPoint: 0.8, whitePoint: 0.96, gammaWeight: 0, saturation: 0 };
/** The lowest B/W reference as a fraction of white. It keeps the inside of large dark areas black. */
const MIN_BILEVEL_REFERENCE = 0.62;
/** Lowering the reference by this many levels keeps noise from becoming speckle in deep shadows. */
const SENSOR_NOISE_LEVELS = 4;
const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

export type PageOptions = { size: Size; filter: PageFilter; mode: CaptureMode; lighting: PageLighting };

function selectRecipe({ filter, mode, lighting }: PageOptions): FilterRecipe {
	// Whitening the ground would erase light text, and the security print that makes a copy of an ID card acceptable.
	const keepsGround = lighting.hasLightText || (mode === "card" && filter !== "bw");
	const whiteningRecipe = mode === "whiteboard" ? RECIPES.whiteboard : RECIPES.paper;
	const recipe = keepsGround ? RECIPES.coloredGround : whiteningRecipe;
	if (filter === "bw") return { ...recipe, ...BILEVEL_LEVELS };
	return filter === "gray" ? { ...recipe, saturation: 0 } : recipe;
}

/** Follows localMean, so the threshold is high around faint pencil and low in bold print, where tone marks could merge. */
function getBilevelReference(white: number, localMean: number): number {
	return clampNumber(localMean, white * MIN_BILEVEL_REFERENCE, white);
}

/** Returns the negative of the image that the page is divided by. */
function createInvertedReference({ filter, lighting }: PageOptions, { reference }: FilterRecipe): RgbaImage {
	const { background, localMean, whiteLevel } = lighting;
	const pixels = new Uint8Array(background.pixels);
	for (let pixelOffset = 0; pixelOffset < pixels.length; pixelOffset += 4) {
		for (let offset = pixelOffset; offset < pixelOffset + 3; offset++) {
			const white = reference === "background" ? pixels[offset] : whiteLevel;
			const divisor = filter === "bw" ? getBilevelReference(white, localMean.pixels[offset]) : white;
			pixels[offset] = 255 - Math.max(1, divisor - SENSOR_NOISE_LEVELS);
		}
	}
	return { ...background, pixels };
}

function createColorMatrix({ blackPoint, whitePoint, saturation }: FilterRecipe): number[] {
	const gain = 1 / (whitePoint - blackPoint);
	const colorRows = [0, 1, 2].flatMap((row) => [
		...LUMA_WEIGHTS.map((weight, column) => gain * (weight * (1 - saturation) + (row === column ? saturation : 0))),
		0,
		-gain * blackPoint,
	]);
	return [...colorRows, 0, 0, 0, 1, 0];
}

function createToneFilter(skia: SkiaApi, recipe: FilterRecipe, trackResource: TrackResource): SkColorFilter {
	const levels = trackResource(skia.ColorFilter.MakeMatrix(createColorMatrix(recipe)));
	// Soft light with black squares a colour, and with middle gray leaves it unchanged.
	const gray = (1 - recipe.gammaWeight) / 2;
	const gamma = trackResource(skia.ColorFilter.MakeBlend(Float32Array.of(gray, gray, gray, 1), BlendMode.SoftLight));
	return trackResource(skia.ColorFilter.MakeCompose(gamma, levels));
}

/** Rectifies region, divides out its lighting and stretches its contrast, in one pass. size is in pixels. */
export function renderPage(skia: SkiaApi, region: ImageRegion, options: PageOptions): SkImage {
	const { size, filter } = options;
	if (filter === "original") return warpPage(skia, region, size);
	const recipe = selectRecipe(options);
	return runWithResources((trackResource) => {
		const image = trackResource(createImageFromRgba(skia, createInvertedReference(options, recipe)));
		const referenceShader = trackResource(createWarpShader(skia, { image, corners: FULL_FRAME_CORNERS }, size));
		const pageShader = trackResource(createWarpShader(skia, region, size));
		const paint = trackResource(skia.Paint());
		// ColorDodge computes page / (1 - invertedReference).
		paint.setShader(trackResource(skia.Shader.MakeBlend(BlendMode.ColorDodge, pageShader, referenceShader)));
		paint.setColorFilter(createToneFilter(skia, recipe, trackResource));
		return renderImage(skia, size, (canvas) => canvas.drawPaint(paint));
	});
}
