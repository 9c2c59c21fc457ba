import { createTestServices } from "@test/createTestServices";
import { decodeRgbaImage, getPixelColor } from "@test/inspectPdf";
import { addTestDraft, type ColoredRect, createTestPhoto } from "@test/scanDrafts";
import { type Capture, type CaptureMode, pageFilterSchema } from "@/domain/document";
import { createCapture } from "@/domain/scan/captures";
import { createId } from "@/lib/createId";
import { createIndexes } from "@/lib/math";
import { renderCapturePreview } from "./renderCapturePreview";

const PHOTO_SIZE = { width: 400, height: 400 };
/** Darkens gradually from x = 200 and covers everything beyond x = 240 with 40% brightness. */
const SHADOW = createIndexes(20).map((index) => ({ x: 200 + index * 2, y: 0, w: 200, h: 400, color: "#0000000C" }));

/** Previews a page with rects and returns a function that reads the colour at a point. */
async function renderRects(rects: ColoredRect[], edits: Partial<Capture> = {}, mode: CaptureMode = "document") {
	const services = await createTestServices();
	await services.platform.files.writeBytes("photo.jpg", createTestPhoto(services.platform.skia, PHOTO_SIZE, rects));
	const capture = createCapture({
		id: createId(),
		photoPath: "photo.jpg",
		photoSize: PHOTO_SIZE,
		detectedCorners: null,
	});
	const { uri } = await renderCapturePreview(services, { ...capture, ...edits }, mode, 400);
	const image = await decodeRgbaImage(Buffer.from(uri.split(",")[1], "base64"));
	return (x: number, y: number) => getPixelColor(image, x, y);
}

test("Original keeps a shadow", async () => {
	const getColor = await renderRects(SHADOW, { filter: "original" });
	expect(getColor(320, 200)[0]).toBeLessThan(100);
});

test.each(["enhance", "gray", "bw"] as const)("%s turns shadowed paper white", async (filter) => {
	const getColor = await renderRects(SHADOW, { filter });
	expect(getColor(320, 200)).toEqual([255, 255, 255]);
});

test("Enhance keeps a red seal red", async () => {
	const [red, green] = (await renderRects([{ x: 80, y: 80, w: 60, h: 60, color: "#C03030" }]))(110, 110);
	expect(red - green).toBeGreaterThan(150);
});

test("Enhance keeps a gray photo gray", async () => {
	const [red] = (await renderRects([{ x: 80, y: 80, w: 200, h: 160, color: "#808080" }]))(180, 160);
	expect(red).toBeCloseTo(128, -2);
});

test("Enhance keeps a dark band that runs to the edges of the page", async () => {
	const getColor = await renderRects([{ x: 0, y: 0, w: 400, h: 80, color: "#505050" }]);
	expect(getColor(200, 40)[0]).toBeLessThan(100);
});

test("Enhance keeps the ground behind light text", async () => {
	const ground = { x: 0, y: 0, w: 400, h: 400, color: "#305090" };
	const lines = createIndexes(8).map((index) => ({ x: 40, y: 40 + index * 20, w: 320, h: 3, color: "white" }));
	expect((await renderRects([ground, ...lines]))(200, 320)[0]).toBeLessThan(100);
});

test("Enhance keeps the colour of a card", async () => {
	const ground = { x: 0, y: 0, w: 400, h: 400, color: "#90B8C8" };
	const [red, , blue] = (await renderRects([ground], {}, "card"))(100, 100);
	expect(blue - red).toBeGreaterThan(40);
});

test("Whiteboard mode strengthens a pale marker", async () => {
	const stroke = { x: 80, y: 100, w: 200, h: 5, color: "#80C090" };
	const [red, green] = (await renderRects([stroke], {}, "whiteboard"))(180, 102);
	expect(green - red).toBeGreaterThan(128);
});

test("Grayscale removes colour", async () => {
	const seal = { x: 80, y: 80, w: 60, h: 60, color: "#C03030" };
	expect(new Set((await renderRects([seal], { filter: "gray" }))(110, 110)).size).toBe(1);
});

test("B/W turns a faint pencil line in a shadow black", async () => {
	const pencilLine = { x: 260, y: 100, w: 100, h: 1, color: "#989898" };
	expect((await renderRects([pencilLine, ...SHADOW], { filter: "bw" }))(320, 100)[0]).toBeLessThan(128);
});

function createStrokes(top: number, color: string) {
	return createIndexes(20).map((index) => ({ x: 40 + index * 8, y: top, w: 3, h: 12, color }));
}

/** Eight lines of print whose edges are spread over 8 pixels. The first is darkest at y = 48. */
const BLURRED_LINES = createIndexes(8).flatMap((offset) =>
	createIndexes(8).map((index) => ({ x: 40, y: 40 + index * 40 + offset, w: 320, h: 9, color: "#00000006" })),
);

test.each(["enhance", "bw"] as const)("%s darkens the faded print of a receipt", async (filter) => {
	expect((await renderRects(createStrokes(100, "#C4C4C4"), { filter }))(81, 106)[0]).toBeLessThan(190);
});

test.each(["enhance", "bw"] as const)("%s keeps blurred text", async (filter) => {
	expect((await renderRects(BLURRED_LINES, { filter }))(200, 48)[0]).toBeLessThan(128);
});

test("Enhance keeps very light pencil beside black print", async () => {
	const getColor = await renderRects([...createStrokes(60, "black"), ...createStrokes(100, "#D0D0D0")]);
	expect(getColor(81, 106)[0]).toBeLessThan(245);
});

test("B/W drops print that shows through from the back of the sheet", async () => {
	const rects = [...createStrokes(60, "black"), ...createStrokes(100, "#D2D2D2")];
	expect((await renderRects(rects, { filter: "bw" }))(81, 106)).toEqual([255, 255, 255]);
});

test.each(["#DCDC50", "#C03030"])("B/W separates black text from a fill of %s", async (color) => {
	const rects = [{ x: 20, y: 80, w: 300, h: 50, color }, ...createStrokes(100, "black")];
	const getColor = await renderRects(rects, { filter: "bw" });
	expect([81, 85].map((x) => getColor(x, 106)[0] < 128)).toEqual([true, false]);
});

test("a rotation of 90 degrees moves the top left corner to the top right", async () => {
	const getColor = await renderRects([{ x: 20, y: 20, w: 40, h: 40, color: "black" }], { rotation: 90 });
	expect(getColor(360, 40)).toEqual([0, 0, 0]);
});

test("four filter thumbnails decode the photo once", async () => {
	const services = await createTestServices();
	const [capture] = (await addTestDraft(services)).captures;
	const decodePhoto = jest.spyOn(services.platform.skia.Image, "MakeImageFromEncoded");
	for (const filter of pageFilterSchema.options) {
		await renderCapturePreview(services, { ...capture, filter }, "document", 200);
	}
	expect(decodePhoto).toHaveBeenCalledTimes(1);
});
