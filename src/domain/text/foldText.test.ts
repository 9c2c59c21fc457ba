import { foldText } from "./foldText";

test.each(["Hóa đơn", "Hoá đơn", "HÓA ĐƠN", "Hóa đơn".normalize("NFD")])("%s folds to plain lowercase", (text) => {
	expect(foldText(text)).toBe("hoa don");
});

test("the look-alike letter eth folds to d", () => {
	expect(foldText("Ðà Nẵng")).toBe("da nang");
});

test("Hangul stays composed", () => {
	expect(foldText("계약서")).toBe("계약서");
});
