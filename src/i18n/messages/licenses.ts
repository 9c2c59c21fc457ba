import { defineMessages } from "@/i18n/defineMessages";

export const licenses = defineMessages({
	en: { title: "Open-source licences", description: "Trang is built with these libraries, models and fonts." },
	vi: { title: "Giấy phép nguồn\u00a0mở", description: "Ứng dụng dùng các thư viện, mô hình và phông\u00a0chữ sau." },
});
