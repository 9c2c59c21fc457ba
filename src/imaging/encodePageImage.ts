"worklet";

import type { SkImage } from "@shopify/react-native-skia";
import type { Size } from "@/domain/geometry";
import { packBilevelRows } from "@/domain/scan/bilevelPng";
import type { SkiaApi } from "./SkiaApi";
import { downscaleImage, encodeJpegImage, getImageSize, readRgbaImage, runAndDispose } from "./skiaImages";

/** sizeRatio is the typical size of a page at quality, relative to its size at the first quality of the list. */
type QualityStep = { quality: number; sizeRatio: number };

/** With their text layers, 200 pages of this size take about half of the import limit. */
const TARGET_JPEG_BYTES = 250_000;
/** Text on whitened paper tolerates more compression than photos. */
const QUALITY_STEPS = {
	text: [
		{ quality: 75, sizeRatio: 1 },
		{ quality: 55, sizeRatio: 0.72 },
		{ quality: 40, sizeRatio: 0.6 },
		{ quality: 30, sizeRatio: 0.53 },
		{ quality: 22, sizeRatio: 0.45 },
	],
	photo: [
		{ quality: 85, sizeRatio: 1 },
		{ quality: 60, sizeRatio: 0.55 },
	],
} satisfies Record<string, QualityStep[]>;
const THUMBNAIL_JPEG_QUALITY = 75;
const THUMBNAIL_SIDE_PIXELS = 480;

export type PageEncoding = "bilevel" | "text" | "photo";

export type EncodedPage = {
	/** In pixels. */
	size: Size;
	encoding: PageEncoding;
	/** The result of packBilevelRows for the bilevel encoding, or else a JPEG. */
	imageBytes: Uint8Array;
	/** A JPEG for OCR, if imageBytes is compressed so strongly that tone marks suffer. */
	recognitionBytes?: Uint8Array;
	thumbnailBytes: Uint8Array;
};

/** Lowers the quality until image fits TARGET_JPEG_BYTES, and skips the steps that are predicted to exceed it. */
function encodeWithinTarget(
	image: SkImage,
	[firstStep, ...lowerSteps]: readonly QualityStep[],
): Pick<EncodedPage, "imageBytes" | "recognitionBytes"> {
	const firstBytes = encodeJpegImage(image, firstStep.quality);
	if (firstBytes.length <= TARGET_JPEG_BYTES) return { imageBytes: firstBytes };
	let imageBytes = firstBytes;
	for (const step of lowerSteps) {
		const isCandidate = firstBytes.length * step.sizeRatio <= TARGET_JPEG_BYTES || step === lowerSteps.at(-1);
		if (isCandidate && imageBytes.length > TARGET_JPEG_BYTES) imageBytes = encodeJpegImage(image, step.quality);
	}
	return { imageBytes, recognitionBytes: firstBytes };
}

export function encodePageImage(skia: SkiaApi, image: SkImage, encoding: PageEncoding): EncodedPage {
	const content =
		encoding === "bilevel"
			? { imageBytes: packBilevelRows(readRgbaImage(image)) }
			: encodeWithinTarget(image, QUALITY_STEPS[encoding]);
	const thumbnailBytes = runAndDispose(downscaleImage(skia, image, THUMBNAIL_SIDE_PIXELS), (thumbnail) =>
		encodeJpegImage(thumbnail, THUMBNAIL_JPEG_QUALITY),
	);
	return { ...content, size: getImageSize(image), encoding, thumbnailBytes };
}
