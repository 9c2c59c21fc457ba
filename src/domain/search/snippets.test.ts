import { parseSearchQuery } from "./searchQuery";
import { createSnippet, findMatchingPageIndex } from "./snippets";

function getHighlightedTexts(pageText: string, input: string) {
	const { text, ranges } = createSnippet(pageText, parseSearchQuery(input));
	return ranges.map(({ start, end }) => text.slice(start, end));
}

function findPageIndex(foldedText: string, input: string, foldedTitle = "") {
	return findMatchingPageIndex({ foldedTitle, foldedText }, parseSearchQuery(input));
}

test("a snippet highlights the original spelling across a line break", () => {
	expect(getHighlightedTexts("Kèm HÓA\nĐƠN đỏ", "hoa don")).toEqual(["HÓA ĐƠN"]);
});

test("separate terms are highlighted separately", () => {
	expect(getHighlightedTexts("Hóa đơn giá trị gia tăng", "tang hoa")).toEqual(["Hóa", "tăng"]);
});

test("an uncomposed diacritic does not shift the highlight", () => {
	expect(getHighlightedTexts("x\u0301 Hóa đơn đỏ", "don")).toEqual(["đơn"]);
});

test("a snippet from the middle of a page starts at a word", () => {
	const pageText = "Bên A đồng ý thuê dịch vụ thiết kế và thanh toán";
	expect(createSnippet(pageText, parseSearchQuery("toan")).text).toBe("…thiết kế và thanh toán");
});

test("the page with the phrase is preferred to an earlier page with its terms", () => {
	expect(findPageIndex("don vi hoa\fhoa don", "hoa don")).toBe(1);
});

test("without the phrase, the page with the most terms is chosen", () => {
	expect(findPageIndex("hoa\f\fdon vi hoa", "hoa don")).toBe(2);
});

test("text without any term has no matching page", () => {
	expect(findPageIndex("bien ban", "hoa don")).toBeNull();
});

test("a title match does not open at a page that has its words only separately", () => {
	expect(findPageIndex("muc luc\fquy trinh giao hang", "giao trinh", "giao trinh toan")).toBeNull();
});
