export const photoUnreadable = {
	en: "This photo could not be opened. Choose another one or take it again.",
	vi: "Không mở được ảnh này. Hãy chọn ảnh khác hoặc chụp lại.",
};

export const draftMissing = {
	en: "This scan has already been saved or discarded.",
	vi: "Bản quét này đã được lưu hoặc đã bị bỏ.",
};

export const draftEmpty = {
	en: "Add at least one page before saving.",
	vi: "Hãy thêm ít nhất một trang trước khi lưu.",
};

export const scanNotEditable = {
	en: "This document has no source photos, so its scan cannot be edited.",
	vi: "Tài liệu này không có ảnh gốc nên không thể sửa bản quét.",
};
