import { joinSentences, splitSentences } from "./splitSentences";

function getTexts(paragraph: string, abbreviations: string[] = []) {
	return splitSentences(paragraph, new Set(abbreviations)).map(({ text }) => text);
}

test.each([
	["Latin terminators", "It rose 2.5%. Why? “Demand.” Yes", ["It rose 2.5%.", "Why?", "“Demand.”", "Yes"]],
	["Chinese terminators", "他说：“好。”“请签字！”谢谢", ["他说：“好。”", "“请签字！”", "谢谢"]],
	["Japanese terminators", "署名してください。返送しますか？", ["署名してください。", "返送しますか？"]],
	["Korean terminators", "네. 서명해 주세요. 감사합니다.", ["네.", "서명해 주세요.", "감사합니다."]],
])("%s end sentences", (_, paragraph, expected) => {
	expect(getTexts(paragraph)).toEqual(expected);
});

test("a listed abbreviation does not end a sentence", () => {
	expect(getTexts("Tôi ở TP. Hồ Chí Minh. Cảm ơn.", ["TP"])).toEqual(["Tôi ở TP. Hồ Chí Minh.", "Cảm ơn."]);
});

test("an initial does not end a sentence", () => {
	expect(getTexts("Ask J. Smith of the U.S. Navy.")).toHaveLength(1);
});

test("decomposed text is normalized to NFC", () => {
	expect(getTexts("Hợp đồng".normalize("NFD"))).toEqual(["Hợp đồng"]);
});

test("a list marker becomes the prefix", () => {
	expect(splitSentences("a) Sign here", new Set())).toEqual([{ prefix: "a) ", text: "Sign here" }]);
});

test("private-use characters become a bullet or a space", () => {
	expect(splitSentences("\uf0b7Sign\ue020here", new Set())).toEqual([{ prefix: "• ", text: "Sign here" }]);
});

test("a sentence past the engine's limit is cut at a clause end", () => {
	const clause = "word ".repeat(50).trim();
	expect(getTexts(`${clause}, ${clause}.`)).toEqual([`${clause},`, `${clause}.`]);
});

test("joining restores a table with empty cells", () => {
	const table = "\tName. Age\t\nAn\t\t30";
	expect(joinSentences(splitSentences(table, new Set()))).toBe(table);
});

test("Chinese sentences are joined without a space", () => {
	expect(joinSentences(splitSentences("你好。 谢谢。", new Set()))).toBe("你好。谢谢。");
});
