import type { Capture, CaptureMode } from "@/domain/document";
import { inferTextRotation } from "@/domain/scan/inferTextRotation";
import { getPagePixelSize, getPageRegions } from "@/domain/scan/pageRegions";
import { encodePhotoRegion } from "@/imaging/encodePhotoRegion";
import { throwIfCancelled } from "@/lib/cancellation";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ScannedPage } from "./checkpointFiles";
import { measureCapture } from "./measureCapture";
import { applyRotation, searchUprightRotation } from "./orientCapture";
import { recognizeEncodedPage, selectPageEncoding, writePageImages } from "./pageImageFiles";

type ScanOptions = { mode: CaptureMode; outputDirectory: string; signal: AbortSignal };

async function scanPages(
	platform: DevicePlatform,
	capture: Capture,
	{ mode, outputDirectory, signal }: ScanOptions,
): Promise<ScannedPage[]> {
	const { skia, files, worker } = platform;
	const encoding = selectPageEncoding([capture], mode);
	const photoBytes = await files.readBytes(capture.photoPath);
	const pages: ScannedPage[] = [];
	for (const region of getPageRegions(capture, mode)) {
		throwIfCancelled(signal);
		const pageOptions = { size: getPagePixelSize(region, capture), filter: capture.filter, mode, encoding };
		const encodedPage = await worker.runWorklet(encodePhotoRegion, skia, photoBytes, region, pageOptions);
		const paths = await writePageImages(files, outputDirectory, encodedPage);
		throwIfCancelled(signal);
		const text = await recognizeEncodedPage(platform, encodedPage, { ...paths, pageSize: region.size });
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
