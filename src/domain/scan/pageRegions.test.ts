import type { Capture, CaptureMode } from "@/domain/document";
import type { Corners, Size } from "@/domain/geometry";
import { createCapture, rotateCapture } from "./captures";
import { getCropRegion, getPagePixelSize } from "./pageRegions";

const PHOTO_SIZE = { width: 2400, height: 3200 };

function createFlatCapture(photoSize: Size) {
	return createCapture({ id: "capture", photoPath: "photo.jpg", photoSize, detectedCorners: null });
}

/** Projects a sheet through a pinhole camera 400 mm away that is tilted by 40 degrees. */
function createTiltedCapture(widthMm: number, heightMm: number): Capture {
	const tilt = (40 * Math.PI) / 180;
	const capture = createFlatCapture(PHOTO_SIZE);
	const corners = capture.corners.map((corner) => {
		const [xMm, yMm] = [(corner.x - 0.5) * widthMm, (corner.y - 0.5) * heightMm];
		const pixelsPerMm = 2500 / (400 - yMm * Math.sin(tilt));
		return { x: 0.5 + (xMm * pixelsPerMm) / 2400, y: 0.5 + (yMm * Math.cos(tilt) * pixelsPerMm) / 3200 };
	});
	return { ...capture, corners: corners as Corners };
}

function getMillimetres(capture: Capture, mode: CaptureMode = "document") {
	const { width, height } = getCropRegion(capture, mode).size;
	return [width, height].map((points) => Math.round((points * 25.4) / 72));
}

test("an A4 page shot at an angle becomes exactly A4", () => {
	expect(getMillimetres(createTiltedCapture(210, 297))).toEqual([210, 297]);
});

test("a long receipt shot at an angle stays long", () => {
	expect(getMillimetres(createTiltedCapture(80, 240))).toEqual([80, expect.closeTo(240, -1)]);
});

test("a 3:4 photo keeps its proportions within A4", () => {
	expect(getMillimetres(createFlatCapture(PHOTO_SIZE))).toEqual([210, 280]);
});

test("a paper format overrides the measured proportions", () => {
	expect(getMillimetres({ ...createTiltedCapture(80, 240), paperFormat: "letter" })).toEqual([216, 279]);
});

test("rotating a page swaps its sides", () => {
	expect(getMillimetres(rotateCapture(createTiltedCapture(210, 297)))).toEqual([297, 210]);
});

test("a business card that is not ID-1 keeps its proportions", () => {
	expect(getMillimetres(createFlatCapture({ width: 900, height: 500 }), "card")).toEqual([90, 50]);
});

test("two rotations mirror the gutter", () => {
	const spread = { ...createFlatCapture(PHOTO_SIZE), gutterPosition: 0.4 };
	expect(rotateCapture(rotateCapture(spread)).gutterPosition).toBe(0.6);
});

test("an A4 page is stored at 200 dpi", () => {
	const capture = createFlatCapture({ width: 2263, height: 3200 });
	expect(getPagePixelSize(getCropRegion(capture, "document"), capture)).toEqual({ width: 1654, height: 2339 });
});
