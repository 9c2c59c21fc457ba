import { defineMessages } from "@/i18n/defineMessages";

export const settings = defineMessages({
	en: {
		language: "Language",
		theme: "Theme",
		themes: { system: "System", light: "Light", dark: "Dark", amoled: "AMOLED" },
		dynamicColor: "Dynamic colour",
		dynamicColorHint: "Use your wallpaper’s colours",
		dynamicColorUnavailable: "Needs Android 12 or later",
		scanning: "Scanning",
		defaultMode: "Default scan mode",
		about: "About",
		appName: "Trang",
		version: "Version {{version}}",
		tagline: "No account, no cloud, no tracking.",
		privacy: {
			title: "Privacy",
			summary: "A document leaves this phone only when you share or export it.",
			device: {
				title: "Everything runs here",
				description: "Scanning, text recognition, translation and every PDF tool work on this phone.",
			},
			tracking: {
				title: "No account or tracking",
				description:
					"Trang has no sign-in, ads or analytics. It reads text with Google ML Kit on the device, and is set up to block that library’s usage reports.",
			},
			cloud: {
				title: "No cloud backup",
				description: "Your documents are left out of iCloud and Google backups. Removing the app deletes them.",
			},
			network: {
				title: "Only languages are downloaded",
				description: "Trang goes online only to download a translation language that you ask for.",
			},
			camera: {
				title: "Camera and photos",
				description:
					"The camera is used only to scan. Trang sees only the photos you pick, and removes their location data.",
			},
		},
	},
	vi: {
		language: "Ngôn ngữ",
		theme: "Giao diện",
		themes: { system: "Theo máy", light: "Sáng", dark: "Tối", amoled: "AMOLED" },
		dynamicColor: "Màu theo hình nền",
		dynamicColorHint: "Dùng bảng màu của máy",
		dynamicColorUnavailable: "Cần Android 12 trở lên",
		scanning: "Quét",
		defaultMode: "Chế độ mặc định",
		about: "Giới thiệu",
		appName: "Trang",
		version: "Phiên bản {{version}}",
		tagline: "Không tài khoản, không đám mây, không theo dõi.",
		privacy: {
			title: "Quyền riêng tư",
			summary: "Tài liệu chỉ rời khỏi điện thoại khi bạn chia sẻ hoặc xuất tệp.",
			device: {
				title: "Xử lý ngay trên máy",
				description: "Việc quét, nhận dạng chữ, dịch và mọi công cụ PDF đều chạy trên máy này.",
			},
			tracking: {
				title: "Không tài khoản, không theo dõi",
				description:
					"Không đăng nhập, không quảng cáo, không thu thập dữ liệu sử dụng. Ứng dụng đọc chữ bằng Google ML Kit ngay trên máy và được cấu hình để chặn báo cáo sử dụng của thư viện này.",
			},
			cloud: {
				title: "Không sao lưu lên đám mây",
				description: "Tài liệu không nằm trong bản sao lưu iCloud hay Google. Gỡ ứng dụng sẽ xóa hết tài liệu.",
			},
			network: {
				title: "Chỉ tải ngôn ngữ dịch",
				description: "Ứng dụng chỉ kết nối mạng khi bạn tải ngôn ngữ để dịch.",
			},
			camera: {
				title: "Máy ảnh và thư viện ảnh",
				description:
					"Máy ảnh chỉ dùng để quét. Ứng dụng chỉ thấy những ảnh bạn chọn và xóa thông tin vị trí trong ảnh.",
			},
		},
	},
});
