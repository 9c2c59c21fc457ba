export const exportFontMissing = {
	en: "Page {{pageNumber}} uses a font that is not in the file, so its picture would lack letters. Export it as PDF instead.",
	vi: "Trang {{pageNumber}} dùng phông chữ không có trong tệp nên ảnh sẽ bị mất chữ. Hãy xuất dưới dạng PDF.",
};

export const exportSaveFailed = {
	en: "The file could not be saved there. Choose another folder, or free up some space.",
	vi: "Không lưu được tệp vào đó. Hãy chọn thư mục khác hoặc giải phóng dung lượng.",
};
