import type { SkImage } from "@shopify/react-native-skia";
import type { Capture, CaptureMode } from "@/domain/document";
import { FULL_FRAME_CORNERS, type Size } from "@/domain/geometry";
import { getCropRegion, scaleToPixels } from "@/domain/scan/pageRegions";
import { analyzeLighting, SMALL_PAGE_SIDE_PIXELS } from "@/imaging/analyzeLighting";
import { renderPage } from "@/imaging/renderPage";
import { createImageFromRgba, decodeImage, encodeJpegDataUri, runWithResources } from "@/imaging/skiaImages";
import type { ImageRegion } from "@/imaging/warpPage";
import type { AppServices } from "@/services/AppServices";

const PREVIEW_JPEG_QUALITY = 85;

/** uri is a data URI. size is in pixels. */
export type CapturePreview = { uri: string; size: Size };

/** Renders capture with the crop, rotation and filter that saving applies. A book spread is not split. */
export async function renderCapturePreview(
	{ platform, lightingCache }: AppServices,
	capture: Capture,
	mode: CaptureMode,
	maxSidePixels: number,
): Promise<CapturePreview> {
	const { skia, files } = platform;
	const crop = getCropRegion(capture, mode);
	const size = scaleToPixels(crop.size, maxSidePixels);
	const photoBytes = await files.readBytes(capture.photoPath);
	return runWithResources((trackResource) => {
		let photo: SkImage | undefined;
		function getPhotoRegion(): ImageRegion {
			photo ??= trackResource(decodeImage(skia, photoBytes));
			return { image: photo, corners: crop.corners };
		}
		const lighting = lightingCache.getLighting(JSON.stringify([capture.id, crop, mode]), () =>
			analyzeLighting(skia, getPhotoRegion(), crop.size),
		);
		const region =
			maxSidePixels > SMALL_PAGE_SIDE_PIXELS
				? getPhotoRegion()
				: { image: trackResource(createImageFromRgba(skia, lighting.smallPage)), corners: FULL_FRAME_CORNERS };
		const preview = trackResource(renderPage(skia, region, { size, filter: capture.filter, mode, lighting }));
		return { uri: encodeJpegDataUri(preview, PREVIEW_JPEG_QUALITY), size };
	});
}
