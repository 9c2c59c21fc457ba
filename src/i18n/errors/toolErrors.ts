export const pageRangeInvalid = {
	en: "“{{token}}” is not a page or a range. Type pages like 1-3, 5.",
	vi: "“{{token}}” không phải số trang hay khoảng trang. Ví dụ đúng: 1-3, 5.",
};

export const pageOutOfRange = {
	en: "There is no page {{pageNumber}}. This document ends at page {{pageCount}}.",
	vi: "Không có trang {{pageNumber}}. Tài liệu này có {{pageCount}} trang.",
};

export const pageRangeReversed = {
	en: "{{firstNumber}}-{{lastNumber}} runs backwards. Put the lower page first.",
	vi: "Khoảng {{firstNumber}}-{{lastNumber}} bị ngược. Hãy nhập số nhỏ trước.",
};

export const sourcesTooLarge = {
	en: "These documents add up to {{sizeMegabytes}} MB and the limit is {{maxMegabytes}} MB. Compress them first.",
	vi: "Các tài liệu này nặng tổng cộng {{sizeMegabytes}} MB, vượt giới hạn {{maxMegabytes}} MB. Hãy nén trước.",
};

export const noTextRecognized = {
	en: "No text was found. The pages may be blank, blurred or handwritten.",
	vi: "Không tìm thấy văn bản. Có thể trang để trống, bị mờ hoặc viết tay.",
};

export const cropFontMissing = {
	en: "Page {{pageNumber}} uses a font that is not in the file, so letters would be lost. Turn on “Only hide the margins” to crop it.",
	vi: "Trang {{pageNumber}} dùng phông chữ không có trong tệp nên sẽ bị mất chữ. Hãy bật “Chỉ ẩn phần lề” để cắt.",
};
