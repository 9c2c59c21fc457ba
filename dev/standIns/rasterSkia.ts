import { Skia } from "@shopify/react-native-skia";
import type { SkiaApi } from "@/imaging/SkiaApi";

/** In a browser each offscreen surface leaks a WebGL context, of which a page has 16, so the preview draws on the CPU. */
export const rasterSkia: SkiaApi = {
	...Skia,
	Surface: Object.assign(Object.create(Skia.Surface), { MakeOffscreen: Skia.Surface.Make }),
};
