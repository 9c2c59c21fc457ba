import type { SkImage } from "@shopify/react-native-skia";
import { BlendMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import type { CaptureMode, PageFilter } from "@/domain/document";
import { FULL_FRAME_CORNERS, type Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import type { PageLighting } from "./analyzeLighting";
import type { SkiaApi } from "./SkiaApi";
import { createImageFromRgba, renderImage, runWithResources } from "./skiaImages";
import { createWarpShader, type ImageRegion, warpPage } from "./warpPage";

/** blackPoint and whitePoint are fractions of the reference brightness. A saturation of 1 leaves colours unchanged. */
type Levels = { blackPoint: number; whitePoint: number; saturation: number };

const FILTER_LEVELS = {
	enhance: { blackPoint: 0.18, whitePoint: 0.93, saturation: 1 },
	gray: { blackPoint: 0.18, whitePoint: 0.93, saturation: 0 },
	// The 1-bit encoder cuts this ramp in the middle. In a reduced preview, the ramp acts as antialiasing.
	bw: { blackPoint: 0.76, whitePoint: 0.92, saturation: 0 },
	whiteboard: { blackPoint: 0.42, whitePoint: 0.93, saturation: 1.3 },
} satisfies Record<string, Levels>;

/** The lowest B/W reference as a fraction of the background. It keeps the inside of large dark areas black. */
const MIN_BILEVEL_REFERENCE = 0.62;
const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

/**
 * Returns the negative of the image that the page is divided by. B/W divides by the local mean, so its threshold is
 * high around faint pencil and low in bold print, where tone marks would merge with their letters.
 */
function createInvertedReference({ background, localMean }: PageLighting, filter: PageFilter): RgbaImage {
	const pixels = background.pixels.map((value, index) => {
		const isAlpha = index % 4 === 3;
		if (isAlpha) return value;
		return 255 - (filter === "bw" ? Math.max(localMean.pixels[index], value * MIN_BILEVEL_REFERENCE) : value);
	});
	return { ...background, pixels };
}

function createColorMatrix({ blackPoint, whitePoint, saturation }: Levels): number[] {
	const gain = 1 / (whitePoint - blackPoint);
	const colorRows = [0, 1, 2].flatMap((row) => [
		...LUMA_WEIGHTS.map((weight, column) => gain * (weight * (1 - saturation) + (row === column ? saturation : 0))),
		0,
		-gain * blackPoint,
	]);
	return [...colorRows, 0, 0, 0, 1, 0];
}

type PageOptions = { size: Size; filter: PageFilter; mode: CaptureMode; lighting: PageLighting };

/** Rectifies region, divides out its lighting and stretches its contrast, in one pass. size is in pixels. */
export function renderPage(skia: SkiaApi, region: ImageRegion, { size, filter, mode, lighting }: PageOptions): SkImage {
	if (filter === "original") return warpPage(skia, region, size);
	const levels = FILTER_LEVELS[filter === "enhance" && mode === "whiteboard" ? mode : filter];
	return runWithResources((trackResource) => {
		const image = trackResource(createImageFromRgba(skia, createInvertedReference(lighting, filter)));
		const referenceShader = trackResource(createWarpShader(skia, { image, corners: FULL_FRAME_CORNERS }, size));
		const pageShader = trackResource(createWarpShader(skia, region, size));
		const paint = trackResource(skia.Paint());
		// ColorDodge computes page / (1 - invertedReference).
		paint.setShader(trackResource(skia.Shader.MakeBlend(BlendMode.ColorDodge, pageShader, referenceShader)));
		paint.setColorFilter(trackResource(skia.ColorFilter.MakeMatrix(createColorMatrix(levels))));
		return renderImage(skia, size, (canvas) => canvas.drawPaint(paint));
	});
}
