export const annotationDraftDamaged = {
	en: "The marks you had not applied cannot be read. The document itself is not affected.",
	vi: "Không đọc được các mục bạn chưa áp dụng. Tài liệu vẫn nguyên vẹn.",
};

export const annotationDraftLocked = {
	en: "That password opens the PDF but not the draft. Enter its other password.",
	vi: "Mật khẩu này mở được PDF nhưng không mở được bản nháp. Hãy nhập mật khẩu còn lại.",
};

export const redactionCoversMark = {
	en: "A redaction box on page {{pageNumber}} overlaps something you added. Move or delete one of them.",
	vi: "Một vùng che ở trang {{pageNumber}} đè lên nội dung bạn vừa thêm. Hãy di chuyển hoặc xóa một trong hai.",
};

export const redactionFontMissing = {
	en: "Page {{pageNumber}} uses a font that is not in the file, so redacting would lose other text. Use a copy with its fonts embedded, or scan the page.",
	vi: "Trang {{pageNumber}} dùng phông chữ không có trong tệp nên khi che sẽ mất cả chữ khác. Hãy dùng bản có nhúng phông hoặc quét lại trang.",
};

export const redactionUnverified = {
	en: "Trang could not confirm that the content was removed, so nothing was saved. Make the boxes a little larger and try again.",
	vi: "Chưa lưu vì không xác nhận được nội dung đã bị xóa hẳn. Hãy nới rộng vùng che rồi thử lại.",
};
