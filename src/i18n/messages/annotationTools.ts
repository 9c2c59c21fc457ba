import { defineMessages } from "@/i18n/defineMessages";

export const annotationTools = defineMessages({
	en: {
		sign: {
			label: "Sign",
			title: "Sign a document",
			description: "Place your handwritten signature on any page.",
			keywords: "signature initials autograph",
		},
		text: {
			label: "Add text",
			title: "Add text",
			description: "Type on a page, or add today’s date.",
			keywords: "type write fill form date",
		},
		highlight: {
			label: "Highlight",
			title: "Highlight",
			description: "Mark words or an area in colour.",
			keywords: "marker annotate emphasise",
		},
		note: {
			label: "Note",
			title: "Add a note",
			description: "Pin a comment that other PDF readers show too.",
			keywords: "comment sticky annotate",
		},
		draw: {
			label: "Draw",
			title: "Draw",
			description: "Write or sketch on a page with your finger.",
			keywords: "pen ink freehand annotate",
		},
		redact: {
			label: "Redact",
			title: "Redact",
			description: "Remove private details from a copy for good.",
			keywords: "black out hide censor erase private",
		},
	},
	vi: {
		sign: {
			label: "Ký tên",
			title: "Ký tài liệu",
			description: "Đặt chữ ký tay của bạn lên bất kỳ trang nào.",
			keywords: "chữ ký ký nháy",
		},
		text: {
			label: "Thêm chữ",
			title: "Thêm chữ",
			description: "Gõ chữ lên trang hoặc thêm ngày hôm nay.",
			keywords: "văn bản điền biểu mẫu ngày tháng",
		},
		highlight: {
			label: "Tô sáng",
			title: "Tô sáng",
			description: "Tô màu chữ hoặc một vùng trên trang.",
			keywords: "đánh dấu bút dạ quang chú thích",
		},
		note: {
			label: "Ghi chú",
			title: "Thêm ghi chú",
			description: "Gắn ghi chú mà các trình đọc PDF khác cũng xem được.",
			keywords: "nhận xét bình luận chú thích",
		},
		draw: {
			label: "Vẽ",
			title: "Vẽ tay",
			description: "Viết hoặc vẽ lên trang bằng ngón tay.",
			keywords: "bút mực chú thích",
		},
		redact: {
			label: "Che nội\u00a0dung",
			title: "Che nội dung",
			description: "Xóa vĩnh viễn thông tin riêng tư khỏi bản sao.",
			keywords: "bôi đen ẩn xóa nhạy cảm",
		},
	},
});
