import type { SkiaApi } from "@/imaging/SkiaApi";

let skiaPromise: Promise<SkiaApi> | undefined;

/** Returns the Skia API on CanvasKit, for Node. */
export function loadSkia(): Promise<SkiaApi> {
	const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
	const initializeCanvasKit: () => Promise<unknown> = require("canvaskit-wasm/bin/full/canvaskit");
	skiaPromise ??= initializeCanvasKit().then<SkiaApi>(JsiSkApi);
	return skiaPromise;
}
