import { defineMessages } from "@/i18n/defineMessages";

export const qa = defineMessages({
	en: {
		label: "Q&A",
		title: "Ask this document",
		description: "Trang finds the passages that best match your question. Nothing leaves this phone.",
		keywords: "question answer ask find passage",
		placeholder: "Type a question",
		ask: "Ask",
		answerCount: "{{count}} best passages",
		answerCount_one: "Best passage",
		openPage: "Opens the page with this passage marked",
		noMatchTitle: "No matching passage",
		noMatchDescription: "Try words that the document itself would use. You do not need to type accents.",
	},
	vi: {
		label: "Hỏi đáp",
		title: "Hỏi về tài liệu này",
		description: "Tìm những đoạn sát nhất với câu hỏi của bạn, ngay trên máy.",
		keywords: "câu hỏi trả lời tra cứu tìm đoạn",
		placeholder: "Nhập câu hỏi",
		ask: "Hỏi",
		answerCount: "{{count}} đoạn phù hợp nhất",
		openPage: "Mở trang có đánh dấu đoạn này",
		noMatchTitle: "Không có đoạn phù hợp",
		noMatchDescription: "Hãy thử những từ có trong tài liệu. Bạn không cần gõ dấu.",
	},
});
