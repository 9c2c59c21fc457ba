export const categoryNameTaken = {
	en: "You already have a folder with this name.",
	vi: "Đã có thư mục mang tên này.",
};
