"worklet";

import type { SkImage, SkShader } from "@shopify/react-native-skia";
import { FilterMode, MipmapMode, TileMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import type { Corners, Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { createHomography, invertHomography } from "@/domain/scan/homography";
import { getPhotoResolution } from "@/domain/scan/pageRegions";
import type { SkiaApi } from "./SkiaApi";
import {
	downscaleImage,
	getImageSize,
	readRgbaImage,
	renderImage,
	runAndDispose,
	runWithResources,
} from "./skiaImages";

/** A quadrilateral of image, in coordinates normalized to the range 0 to 1. */
export type ImageRegion = { image: SkImage; corners: Corners };

/** Bilinear sampling skips pixels beyond this reduction. */
const MAX_BILINEAR_REDUCTION = 2;

function createBilinearShader(skia: SkiaApi, { image, corners }: ImageRegion, size: Size): SkShader {
	const pixelCorners = corners.map(({ x, y }) => ({ x: x * image.width(), y: y * image.height() })) as Corners;
	const rowScales = [size.width, size.height, 1];
	const imageToOutput = invertHomography(createHomography(pixelCorners)).map(
		(value, index) => value * rowScales[Math.floor(index / 3)],
	);
	return runAndDispose(skia.Matrix(imageToOutput), (matrix) =>
		image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, matrix),
	);
}

/** Returns a shader that stretches region over a rectangle of size pixels. */
export function createWarpShader(skia: SkiaApi, region: ImageRegion, size: Size): SkShader {
	const imageSize = getImageSize(region.image);
	const reduction = getPhotoResolution(region.corners, imageSize, size);
	if (reduction < MAX_BILINEAR_REDUCTION) return createBilinearShader(skia, region, size);
	// Skia's CPU backend ignores mipmaps under perspective, so the image is first reduced to the matching level.
	const sidePixels = Math.max(imageSize.width, imageSize.height) / 2 ** Math.floor(Math.log2(reduction));
	return runAndDispose(downscaleImage(skia, region.image, sidePixels), (image) =>
		createBilinearShader(skia, { ...region, image }, size),
	);
}

/** Returns region without perspective, as an image of size pixels. */
export function warpPage(skia: SkiaApi, region: ImageRegion, size: Size): SkImage {
	return runWithResources((trackResource) => {
		const paint = trackResource(skia.Paint());
		paint.setShader(trackResource(createWarpShader(skia, region, size)));
		return renderImage(skia, size, (canvas) => canvas.drawPaint(paint));
	});
}

export function readRegionPixels(skia: SkiaApi, region: ImageRegion, size: Size): RgbaImage {
	return runAndDispose(warpPage(skia, region, size), readRgbaImage);
}
