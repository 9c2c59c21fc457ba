export const modelOffline = {
	en: "Connect to download the model once",
	vi: "Cần kết nối mạng một lần để tải ngôn ngữ.",
};

export const modelDownloadFailed = {
	en: "The download did not finish. Check your connection and try again.",
	vi: "Chưa tải xong. Hãy kiểm tra kết nối rồi thử lại.",
};

export const modelCorrupt = {
	en: "The download arrived damaged and was deleted. Please try again.",
	vi: "Tệp tải về bị hỏng nên đã bị xóa. Hãy thử lại.",
};

export const modelUnavailable = {
	en: "This language cannot be downloaded at the moment. Please try again later.",
	vi: "Hiện chưa thể tải ngôn ngữ này. Hãy thử lại sau.",
};

export const modelStorageLow = {
	en: "There is not enough space for this language. Free up {{megabytes}} MB and try again.",
	vi: "Không đủ dung lượng cho ngôn ngữ này. Hãy giải phóng {{megabytes}} MB rồi thử lại.",
};

export const modelMissing = {
	en: "Download both languages before translating.",
	vi: "Hãy tải cả hai ngôn ngữ trước khi dịch.",
};

export const sourceTextMissing = {
	en: "No text in that language was found. Check the language you are translating from.",
	vi: "Không tìm thấy văn bản bằng ngôn ngữ đã chọn. Hãy kiểm tra lại ngôn ngữ gốc.",
};
