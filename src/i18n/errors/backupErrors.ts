export const backupFailed = {
	en: "The backup could not be saved there. Check that the location has enough space, or choose another.",
	vi: "Không sao lưu được vào đó. Hãy kiểm tra dung lượng trống hoặc chọn nơi khác.",
};

export const fileNotBackup = {
	en: "This is not a Trang backup. Choose a ZIP file whose name starts with “Trang”.",
	vi: "Đây không phải bản sao lưu của Trang. Hãy chọn tệp ZIP có tên bắt đầu bằng “Trang”.",
};

export const backupDamaged = {
	en: "This file is damaged, incomplete or not a backup. Nothing was changed. Copy it again or choose another.",
	vi: "Tệp bị hỏng, chưa đầy đủ hoặc không phải bản sao lưu. Chưa có gì thay đổi. Hãy chép lại hoặc chọn tệp khác.",
};

export const backupUnsafe = {
	en: "This file was altered and is not safe to restore. Nothing was changed. Choose another backup.",
	vi: "Tệp đã bị sửa nên không an toàn để khôi phục. Chưa có gì thay đổi. Hãy chọn bản sao lưu khác.",
};

export const backupTooNew = {
	en: "This backup was made by a newer version of Trang. Update the app, then try again.",
	vi: "Bản sao lưu này được tạo bằng phiên bản Trang mới hơn. Hãy cập nhật ứng dụng rồi thử lại.",
};

export const restoreNeedsSpace = {
	en: "Restoring needs {{missingMegabytes}} MB more free space. Free up some space, then try again.",
	vi: "Cần thêm {{missingMegabytes}} MB trống để khôi phục. Hãy giải phóng dung lượng rồi thử lại.",
};
