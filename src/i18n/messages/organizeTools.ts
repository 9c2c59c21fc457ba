import { defineMessages } from "@/i18n/defineMessages";

export const organizeTools = defineMessages({
	en: {
		extract: {
			label: "Extract",
			title: "Extract pages",
			description: "Copy the pages you choose into a new document.",
			keywords: "select keep pick",
			action: "Extract {{count}} pages",
			action_one: "Extract {{count}} page",
			done: "Pages extracted",
			documentTitle: "{{title}} (p. {{pages}})",
		},
	},
	vi: {
		extract: {
			label: "Trích trang",
			title: "Trích trang",
			description: "Chép các trang bạn chọn sang tài liệu mới.",
			keywords: "trích xuất lấy giữ",
			action: "Trích {{count}} trang",
			done: "Đã trích trang",
			documentTitle: "{{title}} (tr. {{pages}})",
		},
	},
});
