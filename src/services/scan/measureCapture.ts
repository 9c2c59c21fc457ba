import type { Capture, CaptureMode } from "@/domain/document";
import { findGutter } from "@/domain/scan/findGutter";
import { findTextAxis, type TextAxis } from "@/domain/scan/findTextAxis";
import { convertToGray, type GrayImage } from "@/domain/scan/GrayImage";
import { BLUR_SAMPLE_SIDE_PIXELS, isPageBlurred } from "@/domain/scan/isPageBlurred";
import { getCropRegion, getPagePixelSize, scaleToPixels } from "@/domain/scan/pageRegions";
import { SMALL_PAGE_SIDE_PIXELS } from "@/imaging/analyzeLighting";
import { decodeImage, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import { warpPage } from "@/imaging/warpPage";
import type { DevicePlatform } from "@/platform/DevicePlatform";

type CaptureMeasurements = Pick<Capture, "isBlurred" | "gutterPosition"> & { textAxis: TextAxis };

/** Measures the cropped and rotated page of capture from its pixels alone. */
export async function measureCapture(
	{ skia, files }: DevicePlatform,
	capture: Capture,
	mode: CaptureMode,
): Promise<CaptureMeasurements> {
	const crop = getCropRegion(capture, mode);
	const { width, height } = getPagePixelSize(crop, { ...capture, filter: "original" });
	return runAndDispose(decodeImage(skia, await files.readBytes(capture.photoPath)), (image) => {
		function renderGrayPage(sidePixels: number): GrayImage {
			const page = warpPage(skia, { image, corners: crop.corners }, scaleToPixels(crop.size, sidePixels));
			return convertToGray(runAndDispose(page, readRgbaImage));
		}
		const smallPage = renderGrayPage(SMALL_PAGE_SIDE_PIXELS);
		return {
			isBlurred: isPageBlurred(renderGrayPage(Math.min(BLUR_SAMPLE_SIDE_PIXELS, Math.max(width, height)))),
			gutterPosition: mode === "book" ? findGutter(smallPage) : null,
			textAxis: findTextAxis(smallPage),
		};
	});
}
