import { Skia } from "@shopify/react-native-skia";
import { File, FileMode } from "expo-file-system";
import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";
import { flattenImage } from "@/imaging/flattenImage";
import { runWithHandle } from "./runWithHandle";

const JPEG_QUALITY_PERCENT = 90;
/** PNG, GIF and WebP, which can be transparent. A picker's file extension is unreliable. */
const ALPHA_FORMAT_SIGNATURES = ["\x89PNG", "GIF8", "RIFF"];
const SIGNATURE_BYTES = 4;

async function hasAlphaFormat(uri: string): Promise<boolean> {
	const signature = await runWithHandle(new File(uri), FileMode.ReadOnly, (handle) =>
		handle.readBytes(SIGNATURE_BYTES),
	);
	return ALPHA_FORMAT_SIGNATURES.includes(String.fromCharCode(...signature));
}

async function saveUprightImage(sourceUri: string, maxSidePixels: number, format: SaveFormat): Promise<ImageResult> {
	// context and image both hold the decoded bitmap, which the garbage collector frees too late during a batch import.
	const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxSidePixels, maxHeight: maxSidePixels });
	try {
		const image = await context.renderAsync();
		return await image.saveAsync({ format, compress: JPEG_QUALITY_PERCENT / 100 }).finally(() => image.release());
	} finally {
		context.release();
	}
}

/** Writes an upright JPEG without metadata to the system cache. Neither side exceeds maxSidePixels. */
export async function convertToJpeg(sourceUri: string, maxSidePixels: number): Promise<ImageResult> {
	// A content provider can refuse a file handle for an image that it still streams to the decoder.
	const needsFlattening = await hasAlphaFormat(sourceUri).catch(() => false);
	if (!needsFlattening) return saveUprightImage(sourceUri, maxSidePixels, SaveFormat.JPEG);

	// Android's JPEG encoder turns transparent pixels black.
	const result = await saveUprightImage(sourceUri, maxSidePixels, SaveFormat.PNG);
	const file = new File(result.uri);
	await file.write(flattenImage(Skia, await file.bytes(), JPEG_QUALITY_PERCENT));
	return result;
}
