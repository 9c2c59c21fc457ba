import { createTestPlatform } from "@test/createTestPlatform";
import { type ColoredRect, createTestPhoto } from "@test/scanDrafts";
import { createCapture } from "@/domain/scan/captures";
import { createId } from "@/lib/createId";
import { createIndexes } from "@/lib/math";
import { measureCapture } from "./measureCapture";

function createTextLines(x: number, w: number, color = "black") {
	return createIndexes(10).map((index) => ({ x, y: 30 + index * 20, w, h: 4, color }));
}

async function measureRects(rects: ColoredRect[], photoSize = { width: 360, height: 260 }) {
	const platform = await createTestPlatform();
	await platform.files.writeBytes("photo.jpg", createTestPhoto(platform.skia, photoSize, rects));
	const capture = createCapture({ id: createId(), photoPath: "photo.jpg", photoSize, detectedCorners: null });
	return measureCapture(platform, capture, "book");
}

test("sharp text is not blurred", async () => {
	expect(await measureRects(createTextLines(30, 300))).toMatchObject({ isBlurred: false });
});

test("a blank page is not blurred", async () => {
	expect(await measureRects([])).toMatchObject({ isBlurred: false });
});

test("text that is smeared along one axis is blurred", async () => {
	const exposures = createIndexes(10).flatMap((offset) => createTextLines(100 + offset, 40, "#00000020"));
	expect(await measureRects(exposures)).toMatchObject({ isBlurred: true });
});

test("the gutter is found at its shadow", async () => {
	const shadow = { x: 150, y: 0, w: 3, h: 260, color: "#A0A0A0" };
	const { gutterPosition } = await measureRects([...createTextLines(15, 115), shadow]);
	expect(gutterPosition).toBeCloseTo(0.42);
});

test("without a shadow, the gutter lies between the two blocks of text", async () => {
	const { gutterPosition } = await measureRects([...createTextLines(15, 190), ...createTextLines(225, 120)]);
	expect(gutterPosition).toBeGreaterThan(205 / 360);
	expect(gutterPosition).toBeLessThan(225 / 360);
});

test("a portrait page has no gutter", async () => {
	expect(await measureRects([], { width: 260, height: 360 })).toMatchObject({ gutterPosition: null });
});
