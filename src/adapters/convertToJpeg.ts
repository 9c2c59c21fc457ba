import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.9;

/** Writes an upright JPEG without metadata to the system cache. Neither side exceeds maxSidePixels. */
export async function convertToJpeg(sourceUri: string, maxSidePixels: number): Promise<ImageResult> {
	// context and image both hold the decoded bitmap, which the garbage collector frees too late during a batch import.
	const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxSidePixels, maxHeight: maxSidePixels });
	try {
		const image = await context.renderAsync();
		return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }).finally(() => image.release());
	} finally {
		context.release();
	}
}
