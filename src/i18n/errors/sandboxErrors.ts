export const sandboxStopped = {
	en: "The work was interrupted, possibly because memory ran low. Nothing was changed. Please try again.",
	vi: "Tác vụ bị gián đoạn, có thể do thiếu bộ nhớ. Chưa có gì thay đổi. Hãy thử lại.",
};

export const sandboxUnsupported = {
	en: "This feature cannot run on this phone yet. Update Android System WebView or, on iPhone, exclude Trang from Lockdown Mode.",
	vi: "Tính năng này chưa chạy được trên máy. Hãy cập nhật Android System WebView, hoặc trên iPhone, loại trừ Trang khỏi Chế độ phong tỏa.",
};

export const pdfPasswordRequired = {
	en: "This PDF is protected. Enter its password to open it.",
	vi: "Hãy nhập mật khẩu để mở tệp PDF này.",
};

export const pdfPasswordIncorrect = {
	en: "That password is not correct. Please try again.",
	vi: "Mật khẩu không đúng. Hãy thử lại.",
};

export const pdfDamaged = {
	en: "This PDF is damaged and cannot be read. Try downloading or exporting it again.",
	vi: "Tệp PDF này bị hỏng nên không đọc được. Hãy thử tải xuống hoặc xuất lại tệp.",
};
