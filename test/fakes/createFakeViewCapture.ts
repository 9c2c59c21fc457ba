import type { SkiaApi } from "@/imaging/SkiaApi";
import { renderImage, runAndDispose } from "@/imaging/skiaImages";
import type { ViewCapture } from "@/platform/ViewCapture";

/** Returns one transparent pixel for a mounted view and, like the phone, rejects for an unmounted one. */
export function createFakeViewCapture(skia: SkiaApi): ViewCapture {
	return {
		capturePng: async (viewRef) => {
			if (!viewRef.current) throw new Error("viewRef must refer to a mounted view");
			const image = renderImage(skia, { width: 1, height: 1 }, () => {});
			return runAndDispose(image, () => image.encodeToBytes());
		},
	};
}
