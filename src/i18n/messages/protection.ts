import { defineMessages } from "@/i18n/defineMessages";

export const protection = defineMessages({
	en: {
		title: "Enter the password",
		description: "“{{name}}” is protected. Trang never saves its password.",
		password: "Password",
		showPassword: "Show password",
		hidePassword: "Hide password",
		open: "Open",
		outputTitle: "Continue without a password?",
		outputDescription: "The original is protected, but this copy will not be. Anyone who has the copy can read it.",
		outputConfirm: "Continue without password",
	},
	vi: {
		title: "Nhập mật khẩu",
		description: "“{{name}}” có mật khẩu. Ứng dụng không lưu mật khẩu này.",
		password: "Mật khẩu",
		showPassword: "Hiện mật khẩu",
		hidePassword: "Ẩn mật khẩu",
		open: "Mở",
		outputTitle: "Tạo bản không có mật khẩu?",
		outputDescription: "Bản gốc có mật khẩu, còn bản sao này thì không. Ai có bản sao cũng đọc được.",
		outputConfirm: "Vẫn tiếp tục",
	},
});
