import type { Size } from "@/domain/geometry";

const JPEG_QUALITY = 0.9;

/** Decodes the image at uri with its EXIF orientation and encodes it within maxSidePixels. */
export async function encodeJpeg(uri: string, maxSidePixels: number): Promise<{ bytes: Uint8Array; size: Size }> {
	const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
	const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
	const size = { width: Math.ceil(bitmap.width * scale), height: Math.ceil(bitmap.height * scale) };
	const canvas = new OffscreenCanvas(size.width, size.height);
	const context = canvas.getContext("2d", { willReadFrequently: true });
	if (!context) throw new Error("OffscreenCanvas has no 2d context");
	context.fillStyle = "white";
	context.fillRect(0, 0, size.width, size.height);
	context.imageSmoothingQuality = "high";
	context.drawImage(bitmap, 0, 0, size.width, size.height);
	bitmap.close();
	const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
	return { bytes: new Uint8Array(await blob.arrayBuffer()), size };
}
