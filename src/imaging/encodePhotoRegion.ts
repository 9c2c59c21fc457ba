"worklet";

import type { PageRegion } from "@/domain/scan/pageRegions";
import { analyzeLighting } from "./analyzeLighting";
import { type EncodedPage, encodePageImage, type PageEncoding } from "./encodePageImage";
import { type PageOptions, renderPage } from "./renderPage";
import type { SkiaApi } from "./SkiaApi";
import { decodeImage, runAndDispose } from "./skiaImages";
import { warpPage } from "./warpPage";

/** Returns the filtered page at region of an encoded photo. The decoded photo is freed before encoding starts. */
export function encodePhotoRegion(
	skia: SkiaApi,
	photoBytes: Uint8Array,
	region: PageRegion,
	options: Omit<PageOptions, "lighting"> & { encoding: PageEncoding },
): EncodedPage {
	const pageImage = runAndDispose(decodeImage(skia, photoBytes), (image) => {
		const imageRegion = { image, corners: region.corners };
		if (options.filter === "original") return warpPage(skia, imageRegion, options.size);
		return renderPage(skia, imageRegion, { ...options, lighting: analyzeLighting(skia, imageRegion, region.size) });
	});
	return runAndDispose(pageImage, () => encodePageImage(skia, pageImage, options.encoding));
}
