export const vaultPinWrong = {
	en: "Wrong PIN. Attempts left: {{attemptCount}}",
	vi: "Sai mã PIN. Còn {{attemptCount}} lần thử",
};

export const vaultLockedOut = {
	en: "Too many wrong PINs. Wait for the countdown to end.",
	vi: "Nhập sai mã PIN quá nhiều lần. Hãy chờ hết thời gian đếm ngược.",
};

export const vaultBiometricsFailed = {
	en: "Your fingerprint or face was not recognised. Enter your PIN.",
	vi: "Không nhận diện được. Hãy nhập mã PIN.",
};

export const vaultBiometricsChanged = {
	en: "This phone’s biometrics changed. Enter your PIN, then turn them on again in Settings.",
	vi: "Sinh trắc học trên máy đã thay đổi. Hãy nhập mã PIN rồi bật lại trong Cài đặt.",
};

export const vaultKeyUnavailable = {
	en: "The vault’s key could not be read. Your encrypted files are untouched. Try again, or restart the phone.",
	vi: "Không lấy được khóa của két sắt. Các tệp mã hóa vẫn còn nguyên. Hãy thử lại hoặc khởi động lại máy.",
};

export const vaultScreenUnprotected = {
	en: "Screenshots could not be blocked, so the vault stayed locked. Please try again.",
	vi: "Không chặn được chụp màn hình nên két sắt vẫn khóa. Hãy thử lại.",
};

export const vaultFileDamaged = {
	en: "An encrypted file of this document is damaged and cannot be read. Other documents are not affected.",
	vi: "Một tệp mã hóa của tài liệu này bị hỏng nên không đọc được. Các tài liệu khác không bị ảnh hưởng.",
};

export const vaultCopyMismatch = {
	en: "The copy did not match the document, so it was not moved. Please try again.",
	vi: "Bản sao không khớp với tài liệu nên chưa chuyển. Hãy thử lại.",
};
