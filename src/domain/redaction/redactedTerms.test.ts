import { createRedactedTerms, maskRedactedTerms } from "./redactedTerms";

test.each([
	["without diacritics", "Nguyễn Văn An", "cv_nguyen_van_an_2026", "cv_•••_2026"],
	["without separators", "Nguyễn Văn An", "CVNguyenVanAn", "CV•••"],
	["with other digit groups", "0912345678", "Gọi 0912 345 678", "Gọi •••"],
	["with a country code", "0912345678", "tel:+84912345678", "tel:+84•••"],
	["without its country code", "+84912345678", "Gọi 0912 345 678", "Gọi •••"],
	["although OCR misread a digit", "001099012845", "CCCD 001099012345", "CCCD •••"],
	["without its attached label", "MST:0312345678", "Hóa đơn 0312345678", "Hóa đơn •••"],
	["in a script without spaces", "王伟", "关于王伟的合同", "关于•••的合同"],
])("a value is masked %s", (_, phrase, text, expectedText) => {
	expect(maskRedactedTerms(text, createRedactedTerms([phrase.split(" ")], ""))).toBe(expectedText);
});

test("a short word is not masked inside another word", () => {
	expect(maskRedactedTerms("Thanh toán", createRedactedTerms([["An"]], ""))).toBe("Thanh toán");
});

test("a word of a phrase is not masked alone if the pages still show it", () => {
	expect(maskRedactedTerms("About the firm", createRedactedTerms([["the", "buyer"]], "the seller"))).toBe(
		"About the firm",
	);
});
