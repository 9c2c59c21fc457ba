import { createExtractionTitle } from "./createExtractionTitle";

test.each([
	["TRẦN THU HÀ", "Trần Thu Hà"],
	["Anna McDonald", "Anna McDonald"],
])("the card of %s is titled %s", (value, expected) => {
	expect(createExtractionTitle({ name: { value, confidence: 1, region: null } })).toBe(expected);
});
