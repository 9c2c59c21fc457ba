"worklet";

import type { SkCanvas, SkImage } from "@shopify/react-native-skia";
// The package root loads the native module, which Node lacks. This module holds only the enums.
import {
	AlphaType,
	ColorType,
	FilterMode,
	ImageFormat,
	MipmapMode,
} from "@shopify/react-native-skia/lib/commonjs/skia/types";
import { fitSize, type Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import type { SkiaApi } from "./SkiaApi";

/** Passes resource to operation and then frees its native memory, which the garbage collector does not count. */
export function runAndDispose<Resource extends { dispose(): void }, Result>(
	resource: Resource,
	operation: (resource: Resource) => Result,
): Result {
	try {
		return operation(resource);
	} finally {
		resource.dispose();
	}
}

export type TrackResource = <Resource extends { dispose(): void }>(resource: Resource) => Resource;

/** Runs operation and then frees every resource that it passed to trackResource. */
export function runWithResources<Result>(operation: (trackResource: TrackResource) => Result): Result {
	const resources: { dispose(): void }[] = [];
	try {
		return operation((resource) => {
			resources.push(resource);
			return resource;
		});
	} finally {
		for (const resource of resources.reverse()) resource.dispose();
	}
}

export function getImageSize(image: SkImage): Size {
	return { width: image.width(), height: image.height() };
}

export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
	// Data.fromBytes ignores a view's offset and length, so it receives a copy.
	const image = runAndDispose(skia.Data.fromBytes(new Uint8Array(bytes)), (data) =>
		skia.Image.MakeImageFromEncoded(data),
	);
	if (!image) throw new Error(`bytes of length ${bytes.length} are not a decodable image`);
	return image;
}

/**
 * Returns a raster image of what drawContent draws. size is in pixels.
 * The surface is on the CPU: iOS rejects GPU work in the background, and a native canvas keeps its surface until the
 * garbage collector frees it, possibly on a thread that must not use the GPU context.
 */
export function renderImage(skia: SkiaApi, size: Size, drawContent: (canvas: SkCanvas) => void): SkImage {
	const surface = skia.Surface.Make(size.width, size.height);
	if (!surface) throw new Error(`Cannot create a surface of width ${size.width} and height ${size.height}`);
	return runAndDispose(surface, () => {
		drawContent(surface.getCanvas());
		return surface.makeImageSnapshot();
	});
}

/** Returns a copy of image whose longer side is at most maxSidePixels. */
export function downscaleImage(skia: SkiaApi, image: SkImage, maxSidePixels: number): SkImage {
	const sidePixels = Math.min(maxSidePixels, Math.max(image.width(), image.height()));
	const fittedSize = fitSize(getImageSize(image), { width: sidePixels, height: sidePixels });
	const width = Math.max(1, Math.round(fittedSize.width));
	const height = Math.max(1, Math.round(fittedSize.height));
	const sourceRect = skia.XYWHRect(0, 0, image.width(), image.height());
	return renderImage(skia, { width, height }, (canvas) =>
		canvas.drawImageRectOptions(
			image,
			sourceRect,
			skia.XYWHRect(0, 0, width, height),
			FilterMode.Linear,
			MipmapMode.Nearest,
		),
	);
}

export function readRgbaImage(image: SkImage): RgbaImage {
	const size = getImageSize(image);
	const pixels = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
	if (!pixels) throw new Error(`Cannot read the pixels of an image of width ${size.width} and height ${size.height}`);
	return { ...size, pixels: pixels as Uint8Array };
}

export function createImageFromRgba(skia: SkiaApi, { width, height, pixels }: RgbaImage): SkImage {
	const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
	const image = runAndDispose(skia.Data.fromBytes(new Uint8Array(pixels)), (data) =>
		skia.Image.MakeImage(imageInfo, data, width * 4),
	);
	if (!image) throw new Error(`pixels of length ${pixels.length} do not match width ${width} and height ${height}`);
	return image;
}

/** quality is in the range 0 to 100. */
export function encodeJpegImage(image: SkImage, quality: number): Uint8Array {
	return image.encodeToBytes(ImageFormat.JPEG, quality);
}

export function encodeJpegDataUri(image: SkImage, quality: number): string {
	return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, quality)}`;
}
