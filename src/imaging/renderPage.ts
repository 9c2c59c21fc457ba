import type { SkImage } from "@shopify/react-native-skia";
import type { CaptureMode, PageFilter } from "@/domain/document";
import { FULL_FRAME_CORNERS, type Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import type { SkiaApi } from "./SkiaApi";
import { createImageFromRgba, runWithResources } from "./skiaImages";
import { createWarpShader, type ImageRegion, renderShader, warpPage } from "./warpPage";

/** Dividing by the background gives reflectance: 1 for paper, whatever the light. A tone curve follows. */
const FILTER_SHADER = `
uniform shader page;
uniform shader background;
uniform float blackPoint;
uniform float whitePoint;
uniform float midtoneDarkening;
uniform float saturation;

half4 main(float2 position) {
	float3 reflectance = page.eval(position).rgb / max(background.eval(position).rgb, 0.04);
	float luma = dot(reflectance, float3(0.299, 0.587, 0.114));
	float3 color = mix(float3(luma), reflectance, saturation);
	color = saturate((color - blackPoint) / (whitePoint - blackPoint));
	return half4(mix(color, color * color, midtoneDarkening), 1);
}`;

/** The uniforms of FILTER_SHADER. blackPoint and whitePoint are reflectances. */
type ToneCurve = { blackPoint: number; whitePoint: number; midtoneDarkening: number; saturation: number };

const TONE_CURVES = {
	enhance: { blackPoint: 0.1, whitePoint: 0.92, midtoneDarkening: 0.4, saturation: 1 },
	gray: { blackPoint: 0.1, whitePoint: 0.92, midtoneDarkening: 0.4, saturation: 0 },
	// The 1-bit encoder cuts this ramp in the middle. In a reduced preview, the ramp acts as antialiasing.
	bw: { blackPoint: 0.6, whitePoint: 0.84, midtoneDarkening: 0, saturation: 0 },
	whiteboard: { blackPoint: 0.25, whitePoint: 0.92, midtoneDarkening: 0.8, saturation: 1.5 },
} satisfies Record<string, ToneCurve>;

type PageOptions = { size: Size; filter: PageFilter; mode: CaptureMode; background: RgbaImage };

/** Rectifies and filters region in one pass. size is in pixels; background comes from analyzeLighting. */
export function renderPage(skia: SkiaApi, region: ImageRegion, options: PageOptions): SkImage {
	const { size, filter, mode, background } = options;
	if (filter === "original") return warpPage(skia, region, size);
	const curve = TONE_CURVES[filter === "enhance" && mode === "whiteboard" ? mode : filter];
	return runWithResources((trackResource) => {
		const effect = skia.RuntimeEffect.Make(FILTER_SHADER);
		if (!effect) throw new Error("FILTER_SHADER does not compile");
		const backgroundImage = trackResource(createImageFromRgba(skia, background));
		const shader = trackResource(effect).makeShaderWithChildren(
			[curve.blackPoint, curve.whitePoint, curve.midtoneDarkening, curve.saturation],
			[
				trackResource(createWarpShader(skia, region, size)),
				trackResource(createWarpShader(skia, { image: backgroundImage, corners: FULL_FRAME_CORNERS }, size)),
			],
		);
		return renderShader(skia, trackResource(shader), size);
	});
}
