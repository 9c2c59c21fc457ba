import { foldText } from "@/domain/text/foldText";
import { rankDocuments } from "./rankDocuments";
import { parseSearchQuery } from "./searchQuery";

function searchTitles(textsByTitle: Record<string, string>, input: string) {
	const entries = Object.entries(textsByTitle).map(([title, text]) => ({
		title,
		foldedTitle: foldText(title),
		foldedText: foldText(text),
	}));
	return rankDocuments(entries, parseSearchQuery(input)).map((entry) => entry.title);
}

test.each([
	["hoa don", "Hóa đơn"],
	["hóa đơn", "HOÁ ĐƠN"],
	["hóa đơn".normalize("NFD"), "Hóa đơn"],
	["toi duoc di hoc", "tôi được đi học"],
	["  don,  hoa ", "Hóa đơn"],
	["thanh to", "thanh toán"],
	["313", "Số 0000313"],
	["合同", "服务合同书"],
])("the query %j finds the text %j", (input, text) => {
	expect(searchTitles({ X: text }, input)).toEqual(["X"]);
});

test("a term does not match inside a word", () => {
	expect(searchTitles({ X: "thanh toán", Y: "dự án" }, "an")).toEqual(["Y"]);
});

test("a document must contain every term", () => {
	expect(searchTitles({ X: "hóa học" }, "hoa don")).toEqual([]);
});

test("terms may be split between the title and the text", () => {
	expect(searchTitles({ "Hợp đồng": "thuê nhà" }, "hop dong nha")).toEqual(["Hợp đồng"]);
});

test("title matches precede phrase matches, which precede separate terms", () => {
	const textsByTitle = { X: "Cộng hòa, hợp đồng", Y: "kèm hóa đơn", "Hóa đơn": "" };
	expect(searchTitles(textsByTitle, "hoa don")).toEqual(["Hóa đơn", "Y", "X"]);
});
