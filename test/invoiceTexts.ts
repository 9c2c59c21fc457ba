const INVOICE_LINES = {
	title: "HÓA ĐƠN GIÁ TRỊ GIA TĂNG",
	series: "Ký hiệu: 1C26TGM",
	number: "Số: 00000313",
	date: "Ngày 05 tháng 01 năm 2026",
	seller: "CÔNG TY TNHH GIẤY MẪU",
	sellerTaxCode: "Mã số thuế: 0101234565",
	buyer: "Người mua hàng: Công ty Lam Giang",
	buyerTaxCode: "Mã số thuế: 0109876532",
	amount: "Cộng tiền hàng:    1.250.000",
	vat: "Tiền thuế GTGT:    100.000",
	total: "Tổng tiền thanh toán:    1.350.000",
	words: "Bằng chữ: Một triệu ba trăm năm mươi nghìn đồng",
	footer: "",
};

/** Returns the text of an invented invoice with some of its lines replaced. */
export function createInvoiceText(lines: Partial<typeof INVOICE_LINES> = {}) {
	return Object.values({ ...INVOICE_LINES, ...lines }).join("\n");
}
