import { decodeQRBatch } from "qr/decode.js";
import { inflateRect } from "@/domain/annotation/rects";
import type { Page } from "@/domain/document";
import { scaleRect } from "@/domain/geometry";
import type { RedactionCandidate } from "@/domain/redaction/RedactionCandidate";
import { decodeImage, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import type { AppServices } from "@/services/AppServices";
import { PAGE_RENDER_OPTIONS } from "@/services/pdf/pageResolutions";
import { renderDocumentPage } from "@/services/pdf/renderDocumentPage";

const RETRY_TIME_LIMIT_MS = 300;
const PADDING_SHARE = 0.04;

/** Returns the readable QR codes on page. */
export async function findQrCodes(
	services: AppServices,
	page: Page,
	signal?: AbortSignal,
): Promise<RedactionCandidate[]> {
	const { bytes } = await renderDocumentPage(services, page.documentId, page.index, {
		...PAGE_RENDER_OPTIONS.full,
		signal,
	});
	const { pixels, ...imageSize } = runAndDispose(decodeImage(services.platform.skia, bytes), readRgbaImage);
	const codes: RedactionCandidate[] = [];
	await decodeQRBatch([{ ...imageSize, data: pixels }], {
		maxSize: imageSize,
		effort: Number.POSITIVE_INFINITY,
		timeLimit: RETRY_TIME_LIMIT_MS,
		pointsOnDetect: ({ boundingBox: { x, y, width, height } }, text) => {
			if (typeof text !== "string") return;
			const rect = scaleRect({ x, y, w: width, h: height }, page.size.width / imageSize.width);
			codes.push({ kind: "qrCode", text, pageIndex: page.index, rects: [inflateRect(rect, rect.w * PADDING_SHARE)] });
		},
	});
	return codes;
}
