import type { SkImage } from "@shopify/react-native-skia";
import type { Size } from "@/domain/geometry";
import { encodeBilevelPng } from "@/domain/scan/bilevelPng";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { downscaleImage, encodeJpegImage, getImageSize, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import { createId } from "@/lib/createId";
import type { FileStorage } from "@/platform/FileStorage";

/** Card sides are encoded twice and hold portraits and fine print, so they get a higher quality. */
const JPEG_QUALITIES = { page: 50, card: 85, thumbnail: 75 };
const THUMBNAIL_SIDE_PIXELS = 480;

export type EncodedPage = { imageBytes: Uint8Array; extension: string; imageSize: Size; thumbnailBytes: Uint8Array };

export function encodePage(skia: SkiaApi, image: SkImage, encoding: "bilevel" | "page" | "card"): EncodedPage {
	const isBilevel = encoding === "bilevel";
	return {
		imageBytes: isBilevel ? encodeBilevelPng(readRgbaImage(image)) : encodeJpegImage(image, JPEG_QUALITIES[encoding]),
		extension: isBilevel ? "png" : "jpg",
		imageSize: getImageSize(image),
		thumbnailBytes: runAndDispose(downscaleImage(skia, image, THUMBNAIL_SIDE_PIXELS), (thumbnail) =>
			encodeJpegImage(thumbnail, JPEG_QUALITIES.thumbnail),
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
