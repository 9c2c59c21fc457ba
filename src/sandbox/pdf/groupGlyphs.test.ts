import { groupGlyphs } from "./groupGlyphs";

/** Each glyph is [text, start, end, inkCenter] in a 10-point font. */
function readLine(glyphs) {
	const [block] = groupGlyphs(
		glyphs.map(([text, start, end, inkCenter = (start + end) / 2]) => {
			const box = { x: start, y: 0, w: end - start, h: 10 };
			return { text, start, end, inkCenter, box, angleDegrees: 0, baseline: 8, fontSize: 10 };
		}),
	);
	return block.lines[0].text;
}

test("a combining mark is composed with its letter", () => {
	expect(
		readLine([
			["a", 0, 5],
			["\u0323", 5, 5, 2.5],
			["i", 5, 8],
		]),
	).toBe("\u1EA1i");
});

test("a combining mark ordered after the next letter belongs to the letter at its ink", () => {
	expect(
		readLine([
			["a", 0, 5],
			["i", 5, 8],
			["\u0323", 6, 6, 2.5],
		]),
	).toBe("\u1EA1i");
});

test("a letter drawn twice to simulate bold is read once", () => {
	expect(
		readLine([
			["S", 0, 5],
			["S", 0.8, 5.8],
			["ố", 5, 10],
		]),
	).toBe("Số");
});

test("both letters of a ligature are kept", () => {
	expect(
		readLine([
			["o", 0, 5],
			["f", 5, 11],
			["f", 5, 11],
		]),
	).toBe("off");
});
