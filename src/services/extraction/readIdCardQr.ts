import type { Capture, Page } from "@/domain/document";
import type { RgbaImage } from "@/domain/RgbaImage";
import { getCropRegion, scaleToPixels } from "@/domain/scan/pageRegions";
import { decodeQrCodes } from "@/imaging/decodeQrCodes";
import { decodeImage, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import { warpPage } from "@/imaging/warpPage";
import type { AppServices } from "@/services/AppServices";
import { renderPagePixels } from "@/services/pdf/renderPagePixels";

/** Gives each module of the card's code about four pixels. */
const CARD_SIDE_PIXELS = 1600;
const MAX_CARD_PAGE_COUNT = 2;

/** Uses the source photo, because a filter or the A4 layout of both sides blurs the code's modules. */
async function readCardSide({ platform: { files, skia } }: AppServices, capture: Capture): Promise<RgbaImage> {
	const { corners, size } = getCropRegion(capture, "card");
	return runAndDispose(decodeImage(skia, await files.readBytes(capture.photoPath)), (image) =>
		runAndDispose(warpPage(skia, { image, corners }, scaleToPixels(size, CARD_SIDE_PIXELS)), readRgbaImage),
	);
}

/** Returns the text of the first readable QR code on either side of a card. */
export async function readIdCardQr(services: AppServices, pages: readonly Page[]): Promise<string | undefined> {
	const imageReaders = pages
		.slice(0, MAX_CARD_PAGE_COUNT)
		.flatMap((page) =>
			page.captures.length > 0
				? page.captures.map((capture) => () => readCardSide(services, capture))
				: [() => renderPagePixels(services, page)],
		);
	for (const readImage of imageReaders) {
		const qrText = (await decodeQrCodes(await readImage())).at(0)?.text;
		if (qrText) return qrText;
	}
	return undefined;
}
