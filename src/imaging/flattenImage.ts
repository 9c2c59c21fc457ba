import type { SkiaApi } from "./SkiaApi";
import { decodeImage, encodeJpegImage, getImageSize, renderImage, runAndDispose } from "./skiaImages";

/** Returns a JPEG of the encoded image on a white background. quality is in the range 0 to 100. */
export function flattenImage(skia: SkiaApi, imageBytes: Uint8Array, quality: number): Uint8Array {
	const opaqueImage = runAndDispose(decodeImage(skia, imageBytes), (image) =>
		renderImage(skia, getImageSize(image), (canvas) => {
			canvas.clear(skia.Color("white"));
			canvas.drawImage(image, 0, 0);
		}),
	);
	return runAndDispose(opaqueImage, (image) => encodeJpegImage(image, quality));
}
