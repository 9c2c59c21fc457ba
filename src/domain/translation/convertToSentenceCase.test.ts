import { convertToSentenceCase } from "./convertToSentenceCase";

test("only the first letter stays a capital", () => {
	expect(convertToSentenceCase("(HỢP ĐỒNG DỊCH VỤ)")).toBe("(Hợp đồng dịch vụ)");
});

test("acronyms, codes and addresses keep their capitals", () => {
	expect(convertToSentenceCase("SEND VAT FORM A4 AS PDF TO WWW.EXAMPLE.COM")).toBe(
		"Send VAT form A4 as PDF to WWW.EXAMPLE.COM",
	);
});

test("VI keeps its capitals only as a Roman numeral", () => {
	expect(convertToSentenceCase("CHƯƠNG VI PHẠM VI XỬ LÝ VI PHẠM")).toBe("Chương VI phạm vi xử lý vi phạm");
});
