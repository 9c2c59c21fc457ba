import { restoreLetterCase } from "./restoreLetterCase";

test("a heading of common phrases needs no body text", () => {
	expect(restoreLetterCase("BIÊN BẢN THANH LÝ HỢP ĐỒNG SỐ 42/HĐDV", "")).toBe("Biên bản thanh lý hợp đồng số 42/HĐDV");
});

test.each([
	["HỢP ĐỒNG THUÊ NHÀ TẠI HÀ NỘI", "Hà Nội, ngày 5 tháng 1. Xem nội dung sau.", "Hợp đồng thuê nhà tại Hà Nội"],
	["BÁO CÁO HỢP TÁC ASEAN", "Các nước ASEAN đã họp.", "Báo cáo hợp tác ASEAN"],
	["HƯỚNG DẪN SỬ DỤNG IPHONE", "Hãy sạc iPhone trước.", "Hướng dẫn sử dụng iPhone"],
	["KINH TẾ VI MÔ", "Môn kinh tế vi mô có ba phần.", "Kinh tế vi mô"],
])("%s is spelled as in the body text", (heading, bodyText, expected) => {
	expect(restoreLetterCase(heading, bodyText)).toBe(expected);
});

test("the longest shared phrase decides between a name and ordinary words", () => {
	const bodyText = "Dự án đã thành công. Bên bán là công ty Thành Công.";
	expect(restoreLetterCase("ĐIỀU LỆ CÔNG TY THÀNH CÔNG", bodyText)).toBe("Điều lệ công ty Thành Công");
});

test.each([
	["a name that the body lacks", "GIẤY ỦY QUYỀN CHO LÊ VĂN AN", ""],
	["an abbreviation that the body lacks", "CHỨNG CHỈ IELTS", ""],
	["a name whose syllables occur only separately", "BÁO CÁO SAO MAI", "Gửi bản sao vào ngày mai."],
	["a word that occurs only at the start of a sentence", "HÓA ĐƠN VIETTEL", "Viettel cảm ơn quý khách."],
])("a heading with %s stays in capitals", (_description, heading, bodyText) => {
	expect(restoreLetterCase(heading, bodyText)).toBe(heading);
});
