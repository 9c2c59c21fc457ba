import type { Capture, CaptureMode } from "@/domain/document";
import type { PageRegion } from "@/domain/scan/pageRegions";
import { getPagePixelSize, getPageRegions } from "@/domain/scan/pageRegions";
import { analyzeLighting } from "@/imaging/analyzeLighting";
import { renderPage } from "@/imaging/renderPage";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { decodeImage, runAndDispose } from "@/imaging/skiaImages";
import { yieldToEventLoop } from "@/lib/cancellation";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ScannedPage } from "./checkpointFiles";
import { type EncodedPage, encodePage, writePageImages } from "./pageImageFiles";
import { type PageText, recognizePageText } from "./recognizePageText";

export type ScanOptions = { mode: CaptureMode; outputDirectory: string; signal: AbortSignal };

const NO_TEXT: PageText = { ocrText: "", ocrBlocks: [] };

type PageSource = { photoBytes: Uint8Array; capture: Capture; region: PageRegion; mode: CaptureMode };

function renderEncodedPage(skia: SkiaApi, { photoBytes, capture, region, mode }: PageSource): EncodedPage {
	const { filter } = capture;
	const pageImage = runAndDispose(decodeImage(skia, photoBytes), (image) => {
		const photoRegion = { image, corners: region.corners };
		const lighting = analyzeLighting(skia, photoRegion, region.size);
		return renderPage(skia, photoRegion, { size: getPagePixelSize(region, capture), filter, mode, lighting });
	});
	const jpegEncoding = mode === "card" ? "card" : "page";
	return runAndDispose(pageImage, () => encodePage(skia, pageImage, filter === "bw" ? "bilevel" : jpegEncoding));
}

/** Renders, stores and recognizes the one or two pages of capture. A page whose recognition fails has no text. */
export async function scanCapture(
	platform: DevicePlatform,
	capture: Capture,
	{ mode, outputDirectory, signal }: ScanOptions,
): Promise<ScannedPage[]> {
	const photoBytes = await platform.files.readBytes(capture.photoPath);
	const pages: ScannedPage[] = [];
	for (const region of getPageRegions(capture, mode)) {
		await yieldToEventLoop(signal);
		const encodedPage = renderEncodedPage(platform.skia, { photoBytes, capture, region, mode });
		const paths = await writePageImages(platform.files, outputDirectory, encodedPage);
		await yieldToEventLoop(signal);
		const imageFile = { imagePath: paths.imagePath, imageSize: encodedPage.imageSize, pageSize: region.size };
		const text = await recognizePageText(platform, imageFile).catch(() => NO_TEXT);
		pages.push({ ...paths, ...text, size: region.size, captures: [capture] });
	}
	return pages;
}
