import type { Capture, CaptureMode } from "@/domain/document";
import { FULL_FRAME_CORNERS, type Size } from "@/domain/geometry";
import { getCropRegion, type PageRegion, scaleToPixels } from "@/domain/scan/pageRegions";
import { analyzeLighting, type PageLighting, SMALL_PAGE_SIDE_PIXELS } from "@/imaging/analyzeLighting";
import { type PageOptions, renderPage } from "@/imaging/renderPage";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { createImageFromRgba, decodeImage, encodeJpegDataUri, runAndDispose } from "@/imaging/skiaImages";
import type { AppServices } from "@/services/AppServices";

const PREVIEW_JPEG_QUALITY = 85;

/** uri is a data URI. size is in pixels. */
export type CapturePreview = { uri: string; size: Size };

function analyzeCrop(skia: SkiaApi, photoBytes: Uint8Array, { corners, size }: PageRegion): PageLighting {
	"worklet";
	return runAndDispose(decodeImage(skia, photoBytes), (image) => analyzeLighting(skia, { image, corners }, size));
}

/** Returns a data URI. If photoBytes is null, the source is the small page of options.lighting. */
function renderCrop(skia: SkiaApi, photoBytes: Uint8Array | null, crop: PageRegion, options: PageOptions): string {
	"worklet";
	const region = photoBytes
		? { image: decodeImage(skia, photoBytes), corners: crop.corners }
		: { image: createImageFromRgba(skia, options.lighting.smallPage), corners: FULL_FRAME_CORNERS };
	const preview = runAndDispose(region.image, () => renderPage(skia, region, options));
	return runAndDispose(preview, () => encodeJpegDataUri(preview, PREVIEW_JPEG_QUALITY));
}

/** Renders capture with the crop, rotation and filter that saving applies. A book spread is not split. */
export async function renderCapturePreview(
	{ platform, lightingCache }: AppServices,
	capture: Capture,
	mode: CaptureMode,
	maxSidePixels: number,
): Promise<CapturePreview> {
	const { skia, files, worker } = platform;
	const crop = getCropRegion(capture, mode);
	const size = scaleToPixels(crop.size, maxSidePixels);
	const lighting = await lightingCache.getLighting(JSON.stringify([capture.id, crop]), async () =>
		worker.runWorklet(analyzeCrop, skia, await files.readBytes(capture.photoPath), crop),
	);
	const photoBytes = maxSidePixels > SMALL_PAGE_SIDE_PIXELS ? await files.readBytes(capture.photoPath) : null;
	const options = { size, filter: capture.filter, mode, lighting };
	return { uri: await worker.runWorklet(renderCrop, skia, photoBytes, crop, options), size };
}
