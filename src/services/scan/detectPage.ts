import { detectCorners } from "@/domain/detection/detectCorners";
import type { Corners } from "@/domain/geometry";
import { decodeImage, downscaleImage, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import type { DevicePlatform } from "@/platform/DevicePlatform";

export type DetectionQuality = "preview" | "final";

const SEARCH_LIMITS = {
	preview: { sidePixels: 240, lineCount: 20 },
	final: { sidePixels: 400, lineCount: 40 },
};

/** Returns the page's corners, normalized to the range 0 to 1 and clockwise from the top left, or null for no page. */
export async function detectPage(
	{ skia, worker }: Pick<DevicePlatform, "skia" | "worker">,
	imageBytes: Uint8Array,
	quality: DetectionQuality,
): Promise<Corners | null> {
	const { sidePixels, lineCount } = SEARCH_LIMITS[quality];
	const image = runAndDispose(decodeImage(skia, imageBytes), (photo) =>
		runAndDispose(downscaleImage(skia, photo, sidePixels), readRgbaImage),
	);
	return worker.runWorklet(detectCorners, image, lineCount);
}
