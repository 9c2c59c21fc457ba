import { findRules } from "./findRules";

const SIDE_PIXELS = 200;

function createImage(isInk) {
	const pixels = new Uint8Array(4 * SIDE_PIXELS ** 2).map((_, offset) => {
		const index = Math.floor(offset / 4);
		return isInk(index % SIDE_PIXELS, Math.floor(index / SIDE_PIXELS)) ? 0 : 255;
	});
	return { width: SIDE_PIXELS, height: SIDE_PIXELS, pixels };
}

test("crossing rules are each found whole", () => {
	expect(
		findRules(
			createImage((x, y) => x === 50 || y === 80),
			[],
		),
	).toMatchObject([
		{ y: 79, w: 200 },
		{ x: 49, h: 200 },
	]);
});

test("a rule that is skewed by one degree is one rule", () => {
	expect(
		findRules(
			createImage((x, y) => y === 80 + Math.floor(x / 57)),
			[],
		),
	).toMatchObject([{ w: 200 }]);
});

test("a stroke inside a word is no rule", () => {
	const image = createImage((x, y) => y === 80 && x > 20 && x < 60);
	expect(findRules(image, [{ x: 20, y: 70, w: 40, h: 20 }])).toEqual([]);
});
