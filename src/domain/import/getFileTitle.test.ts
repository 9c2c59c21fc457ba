import { getFileTitle } from "./getFileTitle";

test.each([
	["Hóa đơn.PDF", "Hóa đơn"],
	["Báo cáo 12.2026", "Báo cáo 12.2026"],
	["Chi nhánh TP.HCM", "Chi nhánh TP.HCM"],
	[".pdf", ".pdf"],
])("the title of %s is %s", (fileName, expected) => {
	expect(getFileTitle(fileName)).toBe(expected);
});
