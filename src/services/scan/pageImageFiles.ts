import type { SkImage } from "@shopify/react-native-skia";
import type { Capture, CaptureMode } from "@/domain/document";
import { encodeBilevelPng } from "@/domain/scan/bilevelPng";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { downscaleImage, encodeJpegImage, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import { createId } from "@/lib/createId";
import type { FileStorage } from "@/platform/FileStorage";

/** With their text layers, 200 pages of this size take about half of the import limit. */
const TARGET_JPEG_BYTES = 250_000;
/** Tried in order until a page fits TARGET_JPEG_BYTES. Text on whitened paper tolerates more compression than photos. */
const JPEG_QUALITIES = { text: [75, 55, 40, 30, 22], photo: [85, 60] };
const THUMBNAIL_JPEG_QUALITY = 75;
const THUMBNAIL_SIDE_PIXELS = 480;

type EncodedPage = { imageBytes: Uint8Array; extension: string; thumbnailBytes: Uint8Array };

function encodeWithinTarget(image: SkImage, [quality, ...lowerQualities]: readonly number[]): Uint8Array {
	const bytes = encodeJpegImage(image, quality);
	const isFinal = bytes.length <= TARGET_JPEG_BYTES || lowerQualities.length === 0;
	return isFinal ? bytes : encodeWithinTarget(image, lowerQualities);
}

/** Encodes the page image of captures: at 1 bit if all of them use the B/W filter, or else as a JPEG. */
export function encodePage(
	skia: SkiaApi,
	image: SkImage,
	captures: readonly Capture[],
	mode: CaptureMode,
): EncodedPage {
	const isBilevel = captures.every((capture) => capture.filter === "bw");
	const isPhoto = mode === "card" || captures[0].filter === "original";
	const qualities = isPhoto ? JPEG_QUALITIES.photo : JPEG_QUALITIES.text;
	return {
		imageBytes: isBilevel ? encodeBilevelPng(readRgbaImage(image)) : encodeWithinTarget(image, qualities),
		extension: isBilevel ? "png" : "jpg",
		thumbnailBytes: runAndDispose(downscaleImage(skia, image, THUMBNAIL_SIDE_PIXELS), (thumbnail) =>
			encodeJpegImage(thumbnail, THUMBNAIL_JPEG_QUALITY),
		),
	};
}

export async function writePageImages(
	files: FileStorage,
	directory: string,
	page: EncodedPage,
): Promise<{ imagePath: string; thumbnailPath: string }> {
	const imagePath = `${directory}/${createId()}.${page.extension}`;
	const thumbnailPath = `${directory}/${createId()}.jpg`;
	await files.writeBytes(imagePath, page.imageBytes);
	await files.writeBytes(thumbnailPath, page.thumbnailBytes);
	return { imagePath, thumbnailPath };
}
