import { createTestServices, type TestServices } from "@test/createTestServices";
import { getPixelColor, renderPdfPage } from "@test/inspectPdf";
import { addTestDraft, addTestPhoto, createTestPhoto, saveTestDraft, updateTestCapture } from "@test/scanDrafts";
import { FULL_FRAME_CORNERS } from "@/domain/geometry";

async function addCardDraft(services: TestServices, sides: ("front" | "back")[]) {
	const { id } = await addTestDraft(services, { mode: "card", photoCount: 0 });
	const face = { x: 0, y: 0, w: 160, h: 100, color: "black" };
	const photo = createTestPhoto(services.platform.skia, { width: 160, height: 100 }, [face]);
	for (const side of sides) await addTestPhoto(services, id, { isBackSide: side === "back" }, photo);
	return id;
}

/** The gutter is at 55% of the width, and the left page has a black square. */
async function addSpreadDraft(services: TestServices) {
	const { id } = await addTestDraft(services, { mode: "book", photoCount: 0 });
	const shadow = [8, 7, 6, 5, 4, 3, 2, 1].map((reach) => ({
		x: 220 - reach * 2,
		y: 0,
		w: reach * 4,
		h: 280,
		color: "#00000014",
	}));
	const square = { x: 90, y: 120, w: 40, h: 40, color: "black" };
	await addTestPhoto(
		services,
		id,
		{},
		createTestPhoto(services.platform.skia, { width: 400, height: 280 }, [...shadow, square]),
	);
	await updateTestCapture(services, id, 0, { corners: FULL_FRAME_CORNERS, rotation: 0, gutterPosition: 0.55 });
	return id;
}

test("both sides of a card share one A4 page at 85.6 × 54 mm each", async () => {
	const services = await createTestServices();
	const [record] = await saveTestDraft(services, await addCardDraft(services, ["front", "back"]));
	const { width, height, pixels } = await renderPdfPage(await services.platform.files.readBytes(record.pdfPath), 0);
	const darkPixelCount = pixels.filter((value, offset) => offset % 4 === 0 && value < 128).length;
	const darkAreaMm2 = (darkPixelCount / (width * height)) * 210 * 297;
	expect(darkAreaMm2 / (85.6 * 54)).toBeCloseTo(2, 1);
});

test("each card of a batch becomes one document, also when saving is interrupted between cards", async () => {
	const services = await createTestServices();
	const draftId = await addCardDraft(services, ["front", "front"]);
	const controller = new AbortController();
	services.documents.store.subscribe(() => controller.abort());
	await expect(saveTestDraft(services, draftId, { signal: controller.signal })).rejects.toThrow("cancelled");
	await saveTestDraft(services, draftId);
	const titles = services.documents.store.getState().documents.map((record) => record.title);
	expect(titles.sort()).toEqual(["Bản quét (1)", "Bản quét (2)"]);
});

test("a spread becomes its left page and then its right page", async () => {
	const services = await createTestServices();
	const [record] = await saveTestDraft(services, await addSpreadDraft(services));
	const pdfBytes = await services.platform.files.readBytes(record.pdfPath);
	const pages = [await renderPdfPage(pdfBytes, 0), await renderPdfPage(pdfBytes, 1)];
	expect(pages.map((page) => getPixelColor(page, page.width / 2, page.height / 2)[0] < 128)).toEqual([true, false]);
});

test("the gutter shadow is removed", async () => {
	const services = await createTestServices();
	const [record] = await saveTestDraft(services, await addSpreadDraft(services));
	const rightPage = await renderPdfPage(await services.platform.files.readBytes(record.pdfPath), 1);
	expect(Math.min(...[1, 8, 16, 32].flatMap((x) => getPixelColor(rightPage, x, 300)))).toBeGreaterThan(245);
});
