import type { Capture, CaptureMode } from "@/domain/document";
import type { Corners, Size } from "@/domain/geometry";
import { findGutter } from "@/domain/scan/findGutter";
import { findTextAxis, type TextAxis } from "@/domain/scan/findTextAxis";
import { convertToGray, type GrayImage } from "@/domain/scan/GrayImage";
import { BLUR_SAMPLE_SIDE_PIXELS, isPageBlurred } from "@/domain/scan/isPageBlurred";
import { getCropRegion, getPagePixelSize, scaleToPixels } from "@/domain/scan/pageRegions";
import { SMALL_PAGE_SIDE_PIXELS } from "@/imaging/analyzeLighting";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { decodeImage, runAndDispose } from "@/imaging/skiaImages";
import { readRegionPixels } from "@/imaging/warpPage";
import type { DevicePlatform } from "@/platform/DevicePlatform";

type CaptureMeasurements = Pick<Capture, "isBlurred" | "gutterPosition"> & { textAxis: TextAxis };

/** size is the crop's size in pixels of the photo. */
function measureCrop(skia: SkiaApi, photoBytes: Uint8Array, corners: Corners, size: Size): CaptureMeasurements {
	"worklet";
	return runAndDispose(decodeImage(skia, photoBytes), (image) => {
		const readGrayPage = (sidePixels: number): GrayImage =>
			convertToGray(readRegionPixels(skia, { image, corners }, scaleToPixels(size, sidePixels)));
		const smallPage = readGrayPage(SMALL_PAGE_SIDE_PIXELS);
		return {
			isBlurred: isPageBlurred(readGrayPage(Math.min(BLUR_SAMPLE_SIDE_PIXELS, Math.max(size.width, size.height)))),
			gutterPosition: findGutter(smallPage),
			textAxis: findTextAxis(smallPage),
		};
	});
}

/** Measures the cropped and rotated page of capture from its pixels alone. */
export async function measureCapture(
	{ skia, files, worker }: DevicePlatform,
	capture: Capture,
	mode: CaptureMode,
): Promise<CaptureMeasurements> {
	const crop = getCropRegion(capture, mode);
	const size = getPagePixelSize(crop, { ...capture, filter: "original" });
	const photoBytes = await files.readBytes(capture.photoPath);
	const measurements = await worker.runWorklet(measureCrop, skia, photoBytes, crop.corners, size);
	return mode === "book" ? measurements : { ...measurements, gutterPosition: null };
}
