export const officeDamaged = {
	en: "This file is damaged. Download it again, or open it in Word, Excel or PowerPoint and save a new copy.",
	vi: "Tệp này bị hỏng. Hãy tải lại tệp, hoặc mở bằng Word, Excel hay PowerPoint rồi lưu thành bản mới.",
};

export const officeEmpty = {
	en: "This file has no visible cells or slides to convert.",
	vi: "Không có gì để chuyển đổi: tệp trống, hoặc mọi ô và trang chiếu đều bị ẩn.",
};

export const officeEncrypted = {
	en: "This file is protected with a password. Remove the password in Word, Excel or PowerPoint, then try again.",
	vi: "Tệp này có mật khẩu. Hãy gỡ mật khẩu trong Word, Excel hoặc PowerPoint rồi thử lại.",
};

export const officeLegacyFormat = {
	en: "This file is in an old Office format (.doc, .xls or .ppt). Save it as .docx, .xlsx or .pptx, then try again.",
	vi: "Tệp này có định dạng Office cũ (.doc, .xls hoặc .ppt). Hãy lưu thành .docx, .xlsx hoặc .pptx rồi thử lại.",
};

export const officeMislabelled = {
	en: "The content of this file is not a .docx, .xlsx or .pptx document. Open it and save a copy in one of these formats.",
	vi: "Nội dung tệp này không phải .docx, .xlsx hay .pptx. Hãy mở tệp rồi lưu lại theo một trong các định dạng đó.",
};

export const officeSheetTooLarge = {
	en: "A sheet in this file has more than {{maxThousands}},000 cells. Set a smaller print area in Excel, then try again.",
	vi: "Một trang tính trong tệp có hơn {{maxThousands}}.000 ô. Hãy đặt vùng in nhỏ hơn trong Excel rồi thử lại.",
};

export const officeTooLong = {
	en: "This file would make more than {{maxPageCount}} pages. Split it into smaller files, then try again.",
	vi: "Tệp này sẽ tạo ra hơn {{maxPageCount}} trang. Hãy chia thành các tệp nhỏ hơn rồi thử lại.",
};

export const officeUnpackedTooLarge = {
	en: "This file unpacks to more than {{maxMegabytes}} MB, which is too much to convert on a phone.",
	vi: "Tệp này nặng hơn {{maxMegabytes}} MB sau khi giải nén, quá lớn để chuyển đổi trên điện thoại.",
};
