import { createPageFingerprint, FINGERPRINT_SIZE, isSamePage } from "./pageFingerprint";

const { width, height } = FINGERPRINT_SIZE;

/** Returns a reproducible pseudorandom number in the range 0 to 1. */
function hashPosition(x, y, seed) {
	return Math.abs(Math.sin(x * 12.9898 + y * 78.233 + seed * 37.719) * 43758.5453) % 1;
}

/** Returns the brightness of a page whose text lines have pseudorandom strokes. */
function createText(seed) {
	return (x, y) => (y % 8 < 4 && hashPosition(x >> 1, y >> 3, seed) < 0.5 ? 120 : 220);
}

function createFingerprint(getBrightness) {
	const pixels = new Uint8Array(width * height * 4);
	for (let index = 0; index < width * height; index++) {
		pixels.fill(getBrightness(index % width, Math.floor(index / width)), index * 4, index * 4 + 4);
	}
	return createPageFingerprint({ width, height, pixels });
}

const getText = createText(1);
const getOtherText = createText(2);
const PAGE = createFingerprint(getText);

test("a page matches itself after a shift of 4 pixels", () => {
	expect(
		isSamePage(
			PAGE,
			createFingerprint((x, y) => getText(x + 4, y + 4)),
		),
	).toBe(true);
});

test("a page matches itself under a shadow", () => {
	expect(
		isSamePage(
			PAGE,
			createFingerprint((x, y) => getText(x, y) * (1 - x / width / 2)),
		),
	).toBe(true);
});

test("sensor noise does not make a blank page different", () => {
	const [first, second] = [1, 2].map((seed) => createFingerprint((x, y) => 200 + 20 * hashPosition(x, y, seed)));
	expect(isSamePage(first, second)).toBe(true);
});

test("a page with the same line spacing and other words is different", () => {
	expect(isSamePage(PAGE, createFingerprint(getOtherText))).toBe(false);
});

test("a page in which only three amounts changed is different", () => {
	const isInAmounts = (x, y) => x >= 180 && x < 216 && y >= 200 && y < 224;
	const similarPage = createFingerprint((x, y) => (isInAmounts(x, y) ? getOtherText(x, y) : getText(x, y)));
	expect(isSamePage(PAGE, similarPage)).toBe(false);
});

test("a blank page is different from a printed page", () => {
	expect(
		isSamePage(
			createFingerprint(() => 220),
			PAGE,
		),
	).toBe(false);
});
