import { createTestPlatform } from "@test/createTestPlatform";
import { createPolygon, createRectangle, drawScene, SCENE_SIDE_PIXELS } from "@test/drawScene";
import { encodeJpegImage, renderImage } from "@/imaging/skiaImages";
import { createIndexes } from "@/lib/math";
import { detectPage } from "./detectPage";

const DESK_COLOR = "#6B4A2F";
const PAPER_COLOR = "#F2F2EE";
const INK_COLOR = "#202020";
const PAGE = createPolygon(PAPER_COLOR, [270, 160], [730, 180], [790, 850], [210, 830]);

async function detectScene(backgroundColor, shapes, quality = "final") {
	const platform = await createTestPlatform();
	return detectPage(platform, drawScene(platform.skia, backgroundColor, shapes), quality);
}

/** Returns the largest distance, in scene pixels, between a corner and the point of shape with the same index. */
function getCornerError(corners, shape) {
	const distances = shape.points.map(({ x, y }, index) =>
		Math.hypot(corners[index].x * SCENE_SIDE_PIXELS - x, corners[index].y * SCENE_SIDE_PIXELS - y),
	);
	return Math.max(...distances);
}

function createTextLines(left, top, right, lineCount) {
	return createIndexes(lineCount).map((index) =>
		createRectangle(INK_COLOR, left, top + 24 * index, right, top + 24 * index + 4),
	);
}

function createTable(left, top, right, rowCount) {
	const columnRules = [left, (left + right) / 2, right].map((x) =>
		createRectangle(INK_COLOR, x - 2, top, x + 2, top + 24 * rowCount + 4),
	);
	return [...createTextLines(left, top, right, rowCount + 1), ...columnRules];
}

test("final quality locates the corners within 3 pixels, clockwise from the top left", async () => {
	expect(getCornerError(await detectScene(DESK_COLOR, [PAGE]), PAGE)).toBeLessThan(3);
});

test("preview quality locates the corners within 5 pixels", async () => {
	expect(getCornerError(await detectScene(DESK_COLOR, [PAGE], "preview"), PAGE)).toBeLessThan(5);
});

test.each([
	["a page rotated by 35 degrees", createPolygon(PAPER_COLOR, [500, 130], [844, 371], [500, 862], [156, 621])],
	["a long receipt", createPolygon(PAPER_COLOR, [420, 80], [610, 90], [580, 920], [390, 910])],
	["a square note", createPolygon("#F5E663", [300, 280], [720, 300], [700, 720], [280, 700])],
	["a dark cover", createPolygon("#101830", [270, 160], [730, 180], [790, 850], [210, 830])],
	["an off-centre card", createPolygon(PAPER_COLOR, [80, 100], [480, 120], [468, 372], [68, 352])],
	["a page that nearly fills the frame", createPolygon(PAPER_COLOR, [50, 30], [955, 40], [970, 975], [30, 965])],
	["a page with one side out of view", createPolygon(PAPER_COLOR, [230, 250], [760, 270], [790, 1000], [190, 1000])],
])("%s is detected", async (_, page) => {
	expect(getCornerError(await detectScene(DESK_COLOR, [page]), page)).toBeLessThan(5);
});

test("white paper is detected on a light grey desk", async () => {
	const shapes = [PAGE, ...createTextLines(320, 250, 680, 20)];
	expect(getCornerError(await detectScene("#E2E2DE", shapes), PAGE)).toBeLessThan(5);
});

test("paper that differs from the desk only in hue is detected", async () => {
	expect(getCornerError(await detectScene("#FFF2E1", [PAGE]), PAGE)).toBeLessThan(5);
});

test("a covered corner is recovered from its two sides", async () => {
	const hand = createRectangle("#C98F70", 700, 760, 900, 1000);
	expect(getCornerError(await detectScene(DESK_COLOR, [PAGE, hand]), PAGE)).toBeLessThan(5);
});

test("a shadow across the page does not become a side", async () => {
	const shadow = createPolygon("#00000060", [0, 600], [1000, 640], [1000, 1000], [0, 1000]);
	expect(getCornerError(await detectScene(DESK_COLOR, [PAGE, shadow]), PAGE)).toBeLessThan(5);
});

test("the page is preferred to a table printed on it", async () => {
	const shapes = [PAGE, ...createTable(320, 250, 680, 21)];
	expect(getCornerError(await detectScene("#C8C8C8", shapes), PAGE)).toBeLessThan(5);
});

test("a table in an image that is already cropped is not a page", async () => {
	const shapes = [...createTextLines(100, 80, 900, 6), ...createTable(100, 280, 900, 20)];
	expect(await detectScene(PAPER_COLOR, shapes)).toBeNull();
});

test("a figure in an image that is already cropped is not a page", async () => {
	const figure = createRectangle("#3060A0", 250, 330, 750, 680);
	const shapes = [...createTextLines(100, 80, 900, 8), figure, ...createTextLines(100, 740, 900, 8)];
	expect(await detectScene(PAPER_COLOR, shapes)).toBeNull();
});

test("an empty desk has no page", async () => {
	expect(await detectScene(DESK_COLOR, [])).toBeNull();
});

test("the edge of a desk is not a page", async () => {
	const wall = createPolygon(PAPER_COLOR, [0, 0], [1000, 0], [1000, 420], [0, 380]);
	expect(await detectScene(DESK_COLOR, [wall])).toBeNull();
});

test.each([
	[1, 1],
	[2000, 3],
	[3, 2000],
])("an image of %i x %i pixels has no page", async (width, height) => {
	const platform = await createTestPlatform();
	const image = renderImage(platform.skia, { width, height }, (canvas) =>
		canvas.clear(platform.skia.Color(PAPER_COLOR)),
	);
	expect(await detectPage(platform, encodeJpegImage(image, 90), "final")).toBeNull();
});
