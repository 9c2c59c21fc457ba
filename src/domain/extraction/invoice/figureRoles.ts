/** The first pattern that matches a figure's folded label gives its role. */
const ROLE_PATTERNS = [
	["unrelated", /\bcon (lai|phai|thieu)|balance due|so km|quang duong|thoi gian|(trong|khoi) luong|so (mon|mat hang)/],
	["vat", /^\W*(trong do.*|(da )?(bao )?gom |incl\w*\.? )(thue|vat)/],
	["beforeVat", /(chua|truoc|khong) (co |gom |bao gom |tinh )?(thue|vat)|(before|excl\w*\.?|without) (vat|tax)/],
	[
		"payable",
		/(sau|da co|gom|da tinh|tien co) (thue|vat)|(after|incl\w*\.?) (vat|tax)|(phai|can) (tra|thu|thanh toan)/,
	],
	["subtotal", /(sau|da tru) (giam|chiet khau|ck|khuyen mai|km)/],
	// "KM" stands for kilometres or for a promotion.
	["unrelated", /\bkm\W*$/],
	["debt", /\bno (cu|truoc|dau|ky truoc)|previous balance/],
	["change", /thoi lai|tien (thoi|thua|du)\b|tra lai|\bchange/],
	["discount", /giam(?! (dinh|sat|doc))|chiet khau|khuyen mai|discount|voucher|coupon|tiet kiem/],
	[
		"tendered",
		/tien mat|khach (dua|tra|thanh toan)|tien (nhan|khach)|da (thanh toan|tra|thu)|chuyen khoan|dat coc|tam ung|deposit|thanh toan (bang |qua )?(the|qr|vi)\b|\b(cash|card|visa|momo|vnpay|zalopay|paid|tendered)\b/,
	],
	[
		"unrelated",
		/so luong|\b(sl|qty|items?|diem|points?|s?dt|tel|fax|mst|s?tk)\b|tich luy|so du|(con|tong|du|cong) no\b|t[iy] gia|quy doi|exchange|tai khoan|dien thoai|hotline|ma so|dia chi|hinh thuc|cong ty|giam doc|tong dai|don gia|nghi quyet|quan thue/,
	],
	["payable", /thanh toan|t\. ?toan|grand total|(amount|total) (due|pay)/],
	["rateSubtotal", /(chiu thue|thue suat|thue gtgt khac)(?!.*tien thue)/],
	[
		"vat",
		/tien thue(?! (phong|xe|nha|mat|bao|kho|van|may|dat|can|cho)\b)|thue (gtgt|gia tri|vat|\(?\d)|^\W*(tong )?thue\W*$|\b(vat|gtgt|tax)\b/,
	],
	["subtotal", /tien (hang|dich vu)|sub.?total|tam tinh|net (amount|total)/],
	["fee", /\bphi\b(?<!(cuoc|muc|chi) phi)|phu thu|thu ho|service|\btip\b/],
	["sum", /\bt?ong (cong|tien|so)|\bcong tien|\btong\b|\btotal|^\W*cong\W*$/],
	["price", /thanh tien|t\. ?tien|so tien|gia ve|menh gia|muc (thu|phi)|(tien|gia) cuoc|cuoc phi|\bamount|\bfare/],
] as const;

/** Without diacritics, words such as "vật tư" and "ăn vặt" contain "vat". */
const VAT_HOMOGRAPH = /\bvat (tu|lieu|pham|dung|nuoi|ly|chat)\b|\b(an|thuc|hien|sinh|linh) vat\b/g;

export type FigureRole = (typeof ROLE_PATTERNS)[number][0] | "none";

/** OCR can lose the space between two words. */
const ROLE_MATCHERS = ROLE_PATTERNS.map(([role, { source }]) => ({
	role,
	pattern: new RegExp(source.replace(/ (?!\?)/g, " ?")),
}));
/** A label starts after a wide gap or after the amount of another label. */
const LABEL_BOUNDARY = /\t|\d[.,]\d{3}\b/;

function matchRole(label: string): FigureRole {
	return ROLE_MATCHERS.find(({ pattern }) => pattern.test(label))?.role ?? "none";
}

/** The nearest label decides. An English gloss counts last, because many invoices gloss the subtotal as "Total". */
export function findRole(label: string): FigureRole {
	const segments = label.replace(VAT_HOMOGRAPH, "").split(LABEL_BOUNDARY).reverse();
	const texts = [...segments.map((segment) => segment.replace(/\(.*/, "")), ...segments];
	return texts.map(matchRole).find((role) => role !== "none") ?? "none";
}
