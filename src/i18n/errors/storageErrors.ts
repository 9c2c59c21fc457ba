export const unexpected = {
	en: "That did not work, and nothing was changed. Please try again.",
	vi: "Thao tác không thành công, chưa có gì thay đổi. Hãy thử lại.",
};

export const lowStorage = {
	en: "This phone has less than 20 MB free. Free up some space, then try again.",
	vi: "Máy còn trống dưới 20 MB. Hãy giải phóng dung lượng rồi thử lại.",
};

export const tooManyPages = {
	en: "A document holds up to {{maxPageCount}} pages. This one would have {{pageCount}}.",
	vi: "Mỗi tài liệu có tối đa {{maxPageCount}} trang. Tài liệu này sẽ có {{pageCount}} trang.",
};

export const documentMissing = {
	en: "This document is no longer in your Library.",
	vi: "Tài liệu này không còn trong Thư viện.",
};

export const timeout = {
	en: "This took too long and was stopped. Please try again.",
	vi: "Tác vụ chạy quá lâu nên đã dừng. Hãy thử lại.",
};
