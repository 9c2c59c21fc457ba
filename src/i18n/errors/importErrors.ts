export const fileTooLarge = {
	en: "This file is {{sizeMegabytes}} MB. Trang imports files of up to {{maxMegabytes}} MB.",
	vi: "Tệp này nặng {{sizeMegabytes}} MB. Chỉ nhập được tệp tối đa {{maxMegabytes}} MB.",
};

export const fileEmpty = {
	en: "This file is empty. Try downloading or exporting it again.",
	vi: "Tệp này trống. Hãy thử tải xuống hoặc xuất lại tệp.",
};

export const fileUnreadable = {
	en: "This file could not be read. If it is stored online, download it to this phone first.",
	vi: "Không đọc được tệp này. Nếu tệp đang lưu trực tuyến, hãy tải về máy trước.",
};

export const fileNotPdf = {
	en: "This file is not a PDF. Save it as a PDF in the app that made it, then import it again.",
	vi: "Tệp này không phải PDF. Hãy lưu thành PDF trong ứng dụng đã tạo tệp rồi nhập lại.",
};
