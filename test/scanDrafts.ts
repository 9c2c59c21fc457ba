import type { SkCanvas } from "@shopify/react-native-skia";
import type { Capture, CaptureMode } from "@/domain/document";
import type { Rect, Size } from "@/domain/geometry";
import type { JobContext } from "@/domain/job";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { encodeJpegImage, renderImage, runAndDispose } from "@/imaging/skiaImages";
import { addPhoto } from "@/services/scan/addPhoto";
import { saveScan } from "@/services/scan/saveScan";
import type { TestServices } from "./createTestServices";

export type ColoredRect = Rect & { color: string };

function drawRects(skia: SkiaApi, canvas: SkCanvas, rects: ColoredRect[]) {
	const paint = skia.Paint();
	for (const { x, y, w, h, color } of rects) {
		paint.setColor(skia.Color(color));
		canvas.drawRect(skia.XYWHRect(x, y, w, h), paint);
	}
}

/** Returns a JPEG of light gray paper that fills the frame, with rects drawn on it. The default has A4 proportions. */
export function createTestPhoto(skia: SkiaApi, size: Size = { width: 210, height: 297 }, rects: ColoredRect[] = []) {
	const paper = { x: 0, y: 0, w: size.width, h: size.height, color: "#DCDCDC" };
	const image = renderImage(skia, size, (canvas) => drawRects(skia, canvas, [paper, ...rects]));
	return runAndDispose(image, () => encodeJpegImage(image, 95));
}

export function addTestPhoto(
	services: TestServices,
	draftId: string,
	options: Parameters<typeof addPhoto>[3] = {},
	photoBytes = createTestPhoto(services.platform.skia),
) {
	const { uri } = services.platform.fileTransfer.addExternalFile("photo.jpg", photoBytes);
	return addPhoto(services, draftId, uri, options);
}

export async function addTestDraft(services: TestServices, { mode = "document" as CaptureMode, photoCount = 1 } = {}) {
	const { id } = await services.drafts.createDraft({ mode, title: "Bản quét" });
	for (let index = 0; index < photoCount; index++) await addTestPhoto(services, id);
	return services.drafts.getDraft(id);
}

export function updateTestCapture(services: TestServices, draftId: string, index: number, changes: Partial<Capture>) {
	return services.drafts.updateDraft(draftId, ({ captures }) => ({
		captures: captures.map((capture, captureIndex) => (captureIndex === index ? { ...capture, ...changes } : capture)),
	}));
}

export function saveTestDraft(services: TestServices, draftId: string, context: Partial<JobContext> = {}) {
	return saveScan(services, draftId, { signal: new AbortController().signal, reportProgress: () => {}, ...context });
}
