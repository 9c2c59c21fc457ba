import type { Capture, CaptureMode } from "@/domain/document";
import { inferTextRotation } from "@/domain/scan/inferTextRotation";
import { getPagePixelSize, getPageRegions } from "@/domain/scan/pageRegions";
import { renderPhotoRegion } from "@/imaging/renderPhotoRegion";
import { runAndDispose } from "@/imaging/skiaImages";
import { yieldToEventLoop } from "@/lib/cancellation";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ScannedPage } from "./checkpointFiles";
import { measureCapture } from "./measureCapture";
import { applyRotation, searchUprightRotation } from "./orientCapture";
import { encodePage, writePageImages } from "./pageImageFiles";
import { EMPTY_PAGE_TEXT, recognizePageText } from "./recognizePageText";

type ScanOptions = { mode: CaptureMode; outputDirectory: string; signal: AbortSignal };

async function scanPages(
	platform: DevicePlatform,
	capture: Capture,
	{ mode, outputDirectory, signal }: ScanOptions,
): Promise<ScannedPage[]> {
	const { skia, files } = platform;
	const photoBytes = await files.readBytes(capture.photoPath);
	const pages: ScannedPage[] = [];
	for (const region of getPageRegions(capture, mode)) {
		await yieldToEventLoop(signal);
		const size = getPagePixelSize(region, capture);
		const image = renderPhotoRegion(skia, photoBytes, region, { size, filter: capture.filter, mode });
		const encodedPage = runAndDispose(image, () => encodePage(skia, image, [capture], mode));
		const paths = await writePageImages(files, outputDirectory, encodedPage);
		await yieldToEventLoop(signal);
		const imageFile = { imagePath: paths.imagePath, imageSize: size, pageSize: region.size };
		const text = await recognizePageText(platform, imageFile).catch(() => EMPTY_PAGE_TEXT);
		pages.push({ ...paths, ...text, size: region.size, captures: [capture] });
	}
	return pages;
}

/**
 * Renders, stores and recognizes the one or two pages of capture. A page whose recognition fails has no text.
 * Unless the user rotated capture, pages that are not upright are scanned again, and hold the rotated capture.
 */
export async function scanCapture(
	platform: DevicePlatform,
	capture: Capture,
	options: ScanOptions,
): Promise<ScannedPage[]> {
	const { mode, signal } = options;
	const pages = await scanPages(platform, capture, options);
	if (capture.isRotationManual) return pages;
	let rotation = inferTextRotation(pages.flatMap((page) => page.ocrBlocks));
	if (rotation === null) {
		const { textAxis } = await measureCapture(platform, capture, mode);
		rotation = await searchUprightRotation(platform, capture, { mode, textAxis, signal });
	}
	return rotation === 0 ? pages : scanPages(platform, await applyRotation(platform, capture, mode, rotation), options);
}
