import { createTestPlatform } from "@test/createTestPlatform";
import { createPolygon, createRectangle, drawScene, SCENE_SIDE_PIXELS } from "@test/drawScene";
import { detectPage } from "./detectPage";

const DESK_COLOR = "#6B4A2F";
const PAPER_COLOR = "#F2F2EE";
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

test.each(["preview", "final"])("%s quality returns the corners clockwise from the top left", async (quality) => {
	expect(getCornerError(await detectScene(DESK_COLOR, [PAGE], quality), PAGE)).toBeLessThan(5);
});

test("a covered corner is recovered from its two sides", async () => {
	const hand = createRectangle("#C98F70", 700, 760, 900, 1000);
	expect(getCornerError(await detectScene(DESK_COLOR, [PAGE, hand]), PAGE)).toBeLessThan(5);
});

test("an empty desk has no page", async () => {
	expect(await detectScene(DESK_COLOR, [])).toBeNull();
});
