import { fitTitle } from "./fitTitle";

test("a short title is kept whole", () => {
	expect(fitTitle("Hợp đồng", (title) => `${title} (tr. 2)`)).toBe("Hợp đồng (tr. 2)");
});

test("a title of the maximum length is shortened to keep its suffix", () => {
	expect(fitTitle("a".repeat(120), (title) => `${title} (tr. 2)`)).toBe(`${"a".repeat(111)}… (tr. 2)`);
});
