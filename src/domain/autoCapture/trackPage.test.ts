import { FULL_FRAME_CORNERS } from "@/domain/geometry";
import { INITIAL_TRACKER_STATE, trackPage } from "./trackPage";

function createCorners({ left = 0.1, width = 0.7, height = 0.7 } = {}) {
	return FULL_FRAME_CORNERS.map(({ x, y }) => ({ x: left + x * width, y: 0.1 + y * height }));
}

function createSample(corners = createCorners(), content = {}) {
	return { corners, content: { isSharp: true, matchesPreviousSample: true, matchesCapturedPage: false, ...content } };
}

const PAGE = createSample();
const NO_PAGE = { corners: null, content: null };
const BLURRED_PAGE = createSample(PAGE.corners, { isSharp: false });
const CAPTURED_PAGE = createSample(PAGE.corners, { matchesCapturedPage: true });
const TURNED_PAGE = createSample(PAGE.corners, { matchesPreviousSample: false });
const DISTANT_PAGE = createSample(createCorners({ left: 0.3 }));

function trackSamples(samples, intervalMs = 1000) {
	return samples.reduce(
		(state, sample, index) => trackPage(state, { ...sample, timeMs: index * intervalMs }),
		INITIAL_TRACKER_STATE,
	);
}

describe("hint", () => {
	test("an empty frame is searched for a page", () => {
		expect(trackSamples([NO_PAGE]).hint).toBe("searching");
	});

	test("a small page needs a closer camera", () => {
		const smallPage = createSample(createCorners({ width: 0.3, height: 0.3 }));
		expect(trackSamples([smallPage, smallPage]).hint).toBe("moveCloser");
	});

	test("a narrow receipt that spans the frame is close enough", () => {
		const receipt = createSample(createCorners({ width: 0.2, height: 0.8 }));
		expect(trackSamples([receipt, receipt]).hint).toBe("ready");
	});

	test("one sample is not ready", () => {
		expect(trackSamples([PAGE]).hint).toBe("holdSteady");
	});

	test("two steady samples a second apart are ready", () => {
		expect(trackSamples([PAGE, PAGE]).hint).toBe("ready");
	});

	test("three steady samples within 400 ms are not ready", () => {
		expect(trackSamples([PAGE, PAGE, PAGE], 200).hint).toBe("holdSteady");
	});

	test("a page that drifts slowly is not ready", () => {
		const samples = [0.1, 0.12, 0.14, 0.16].map((left) => createSample(createCorners({ left })));
		expect(trackSamples(samples, 200).hint).toBe("holdSteady");
	});

	test("a blurred page is not ready", () => {
		expect(trackSamples([BLURRED_PAGE, BLURRED_PAGE, BLURRED_PAGE]).hint).toBe("holdSteady");
	});

	test("a page that is being turned inside a steady outline is not ready", () => {
		expect(trackSamples([PAGE, TURNED_PAGE]).hint).toBe("holdSteady");
	});

	test("a ready page that disappears is no longer ready", () => {
		expect(trackSamples([PAGE, PAGE, NO_PAGE]).hint).toBe("holdSteady");
	});

	test("a captured page that stays in view is not ready again", () => {
		expect(trackSamples([PAGE, PAGE, CAPTURED_PAGE, CAPTURED_PAGE]).hint).toBe("captured");
	});

	test("a captured page that leaves the frame and returns is reported as a duplicate", () => {
		const returnedPage = createSample(PAGE.corners, { matchesCapturedPage: true, matchesPreviousSample: false });
		expect(trackSamples([CAPTURED_PAGE, NO_PAGE, NO_PAGE, returnedPage, CAPTURED_PAGE]).hint).toBe("duplicate");
	});

	test("one sample that fails to match the captured page is not ready", () => {
		expect(trackSamples([CAPTURED_PAGE, CAPTURED_PAGE, PAGE]).hint).toBe("holdSteady");
	});

	test("a new page in the position of the captured page is ready", () => {
		expect(trackSamples([CAPTURED_PAGE, TURNED_PAGE, PAGE]).hint).toBe("ready");
	});
});

describe("outline", () => {
	test("jitter does not move it", () => {
		const jitteredPage = createSample(createCorners({ left: 0.105 }));
		expect(trackSamples([PAGE, jitteredPage]).outline.corners).toBe(PAGE.corners);
	});

	test("it follows a moving page", () => {
		const movedPage = createSample(createCorners({ left: 0.15 }));
		expect(trackSamples([PAGE, movedPage]).outline.corners).toBe(movedPage.corners);
	});

	test("one missed detection does not hide it", () => {
		expect(trackSamples([PAGE, NO_PAGE]).outline.corners).toBe(PAGE.corners);
	});

	test("two missed detections hide it", () => {
		expect(trackSamples([PAGE, NO_PAGE, NO_PAGE]).outline).toBeNull();
	});

	test("one distant detection does not move it", () => {
		expect(trackSamples([PAGE, DISTANT_PAGE]).outline.corners).toBe(PAGE.corners);
	});

	test("two distant detections move it", () => {
		expect(trackSamples([PAGE, DISTANT_PAGE, DISTANT_PAGE]).outline.corners).toBe(DISTANT_PAGE.corners);
	});
});
