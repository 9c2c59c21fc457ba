import type { Page } from "@/domain/document";
import { scaleRect } from "@/domain/geometry";
import { inflateRect } from "@/domain/rects";
import type { RedactionCandidate } from "@/domain/redaction/RedactionCandidate";
import { decodeQrCodes } from "@/imaging/decodeQrCodes";
import type { AppServices } from "@/services/AppServices";
import { renderPagePixels } from "@/services/pdf/renderPagePixels";

const PADDING_SHARE = 0.04;

/** Returns the readable QR codes on page. */
export async function findQrCodes(
	services: AppServices,
	page: Page,
	signal?: AbortSignal,
): Promise<RedactionCandidate[]> {
	const image = await renderPagePixels(services, page, signal);
	return (await decodeQrCodes(image)).map(({ text, rect: pixelRect }) => {
		const rect = scaleRect(pixelRect, page.size.width / image.width);
		return { kind: "qrCode", text, pageIndex: page.index, rects: [inflateRect(rect, rect.w * PADDING_SHARE)] };
	});
}
