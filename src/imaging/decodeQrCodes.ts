import { decodeQRBatch } from "qr/decode.js";
import type { Rect } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";

const RETRY_TIME_LIMIT_MS = 300;

/** rect is in pixels of the image. */
type QrCode = { text: string; rect: Rect };

/** Returns the readable QR codes of an image, in the order of detection. */
export async function decodeQrCodes({ width, height, pixels }: RgbaImage): Promise<QrCode[]> {
	const codes: QrCode[] = [];
	await decodeQRBatch([{ width, height, data: pixels }], {
		maxSize: { width, height },
		effort: Number.POSITIVE_INFINITY,
		timeLimit: RETRY_TIME_LIMIT_MS,
		pointsOnDetect: ({ boundingBox: box }, text) => {
			if (typeof text === "string") codes.push({ text, rect: { x: box.x, y: box.y, w: box.width, h: box.height } });
		},
	});
	return codes;
}
