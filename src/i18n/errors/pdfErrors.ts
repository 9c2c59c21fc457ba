export const pdfEncryptionUnsupported = {
	en: "This PDF is protected by a certificate or a rights management system, which Trang cannot open.",
	vi: "Tệp PDF này được bảo vệ bằng chứng thư số hoặc hệ thống quản lý bản quyền nên ứng dụng không mở được.",
};

export const pdfPasswordTooLong = {
	en: "That password is too long for a PDF. Please choose a shorter one.",
	vi: "Mật khẩu này quá dài đối với tệp PDF. Hãy chọn mật khẩu ngắn hơn.",
};

export const pdfCharactersUnsupported = {
	en: "These characters cannot be written into a PDF: {{characters}}. Remove them and try again.",
	vi: "Không ghi được các ký tự sau vào PDF: {{characters}}. Hãy xóa đi rồi thử lại.",
};
