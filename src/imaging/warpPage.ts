import type { SkImage, SkShader } from "@shopify/react-native-skia";
import { FilterMode, MipmapMode, TileMode } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import type { Corners, Size } from "@/domain/geometry";
import { createHomography, invertHomography } from "@/domain/scan/homography";
import type { SkiaApi } from "./SkiaApi";
import { renderImage, runAndDispose, runWithResources } from "./skiaImages";

/** A quadrilateral of image, in coordinates normalized to the range 0 to 1. */
export type ImageRegion = { image: SkImage; corners: Corners };

/** Returns a shader that stretches region over a rectangle of size pixels. */
export function createWarpShader(skia: SkiaApi, { image, corners }: ImageRegion, size: Size): SkShader {
	const pixelCorners = corners.map(({ x, y }) => ({ x: x * image.width(), y: y * image.height() })) as Corners;
	const rowScales = [size.width, size.height, 1];
	const imageToOutput = invertHomography(createHomography(pixelCorners)).map(
		(value, index) => value * rowScales[Math.floor(index / 3)],
	);
	return runAndDispose(skia.Matrix(imageToOutput), (matrix) =>
		image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Nearest, matrix),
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
