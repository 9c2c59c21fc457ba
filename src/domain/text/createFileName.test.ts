import { createFileName } from "./createFileName";

test("diacritics, digits and letters are kept", () => {
	expect(createFileName("Hóa đơn 7 fax", "pdf")).toBe("Hóa đơn 7 fax.pdf");
});

test("illegal characters become hyphens", () => {
	expect(createFileName("HĐ 05/01 10:30", "pdf")).toBe("HĐ 05-01 10-30.pdf");
});

test("a title of only dots gets the default name", () => {
	expect(createFileName("..", "pdf")).toBe("Trang.pdf");
});

test("a Windows device name gets a suffix", () => {
	expect(createFileName("Con", "pdf")).toBe("Con_.pdf");
});

test("a Windows device name before a dot gets a suffix", () => {
	expect(createFileName("Con.2027", "pdf")).toBe("Con_.2027.pdf");
});

test("a lone surrogate, which no URI can encode, becomes a hyphen", () => {
	expect(createFileName("📄 Tết \ud83c", "pdf")).toBe("📄 Tết -.pdf");
});

test("a long title is truncated at a character boundary", () => {
	expect(createFileName("ế".repeat(120), "pdf")).toBe(`${"ế".repeat(76)}.pdf`);
});
