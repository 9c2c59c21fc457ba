import type { SkImage } from "@shopify/react-native-skia";
import { type DetectionInput, detectCorners, IMAGE_SIDE_PIXELS } from "@/domain/detection/detectCorners";
import type { Corners } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { decodeImage, downscaleImage, readRgbaImage, runWithResources } from "@/imaging/skiaImages";
import type { DevicePlatform } from "@/platform/DevicePlatform";

export type DetectionQuality = DetectionInput["quality"];

export function createDetectionInput(skia: SkiaApi, imageBytes: Uint8Array, quality: DetectionQuality): DetectionInput {
	"worklet";
	return runWithResources((trackResource) => {
		const photo = trackResource(decodeImage(skia, imageBytes));
		const readDownscaledImage = (image: SkImage, sidePixels: number): RgbaImage =>
			readRgbaImage(trackResource(downscaleImage(skia, image, sidePixels)));
		if (quality === "preview") {
			return { quality, images: { coarse: readDownscaledImage(photo, IMAGE_SIDE_PIXELS.coarse) } };
		}
		// The smaller images derive from detailImage, so that the full photo is drawn only once.
		const detailImage = trackResource(downscaleImage(skia, photo, IMAGE_SIDE_PIXELS.detail));
		const coarse = readDownscaledImage(detailImage, IMAGE_SIDE_PIXELS.coarse);
		const fine = readDownscaledImage(detailImage, IMAGE_SIDE_PIXELS.fine);
		return { quality, images: { coarse, fine, detail: readRgbaImage(detailImage) } };
	});
}

function detectEncodedPage(skia: SkiaApi, imageBytes: Uint8Array, quality: DetectionQuality): Corners | null {
	"worklet";
	return detectCorners(createDetectionInput(skia, imageBytes, quality));
}

/** Returns the page's corners, normalized to the range 0 to 1 and clockwise from the top left, or null for no page. */
export async function detectPage(
	{ skia, worker }: Pick<DevicePlatform, "skia" | "worker">,
	imageBytes: Uint8Array,
	quality: DetectionQuality,
): Promise<Corners | null> {
	return worker.runWorklet(detectEncodedPage, skia, imageBytes, quality);
}
