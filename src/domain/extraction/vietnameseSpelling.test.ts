import { hasImpossibleDiacritics, isVietnameseSpelling } from "./vietnameseSpelling";

test.each(["NGUYỄN THỊ QUỲNH OANH", "Khuất Gia Huy", "27/4B Nghĩa Thuận, TP. Huế", "Thuỷ Nguyên, Yên Hoà"])(
	"%j is Vietnamese spelling",
	(text) => {
		expect(isVietnameseSpelling(text)).toBe(true);
	},
);

test.each([
	["a stop consonant without its tone", "LÊ QUÔC AN"],
	["a diphthong without its circumflex", "LÊ VĂN TIÉN"],
	["a misread consonant", "LÊ MLNH AMH"],
	["no diacritic", "LE VAN AN"],
])("text with %s is not Vietnamese spelling", (_, text) => {
	expect(isVietnameseSpelling(text)).toBe(false);
});

test("a foreign word has no impossible diacritics", () => {
	expect(hasImpossibleDiacritics("CÔNG TY BLUE LOGISTICS")).toBe(false);
});
