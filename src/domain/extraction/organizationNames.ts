import { foldText } from "@/domain/text/foldText";

/** Matches folded text that names a registered business. */
export const LEGAL_FORM =
	/^\W*(chi nhanh|cn (cong ty|cty)|(tong )?(cong ?ty|cty)|ctcp|tap doan|doanh nghiep|dntn|ho kinh doanh|hkd|hop tac xa|htx)\b|\b(co\W+ltd|ltd|jsc|llc|inc|corp|corporation|company limited|joint stock company)\W*$/;

/** Matches folded text that names a shop, office or institution. */
export const ESTABLISHMENT =
	/^\W*(cua hang|sieu thi|nha (hang|thuoc|sach|khoa)|khach san|trung tam|van phong|benh vien|phong kham|ngan hang|truong (dai hoc|cao dang|trung|tieu|mam)|dai hoc|hoc vien|xi nghiep|dien luc|buu dien|tiem|gara|garage|salon|dai ly)\b|\b(group|bank|studio|agency|hotel|university|solutions|logistics|travel|shop|store|mart|coffee|spa)\b/;

const GENERIC_PREFIX =
	/^(?:(?:chi nhanh|tong cong ty|cong ty|cty|ctcp|tnhh|trach nhiem huu han|co phan|cp|mot thanh vien|mtv|doanh nghiep tu nhan|dntn|ho kinh doanh|thuong mai|dich vu|san xuat|tm|dv|sx|va|&)[ ,.-]+)+/;

/** Drops the legal form and capitals: "CÔNG TY TNHH GIẤY MẪU" becomes "Giấy Mẫu". Initialisms are kept. */
export function shortenOrganizationName(name: string): string {
	const prefixLength = GENERIC_PREFIX.exec(foldText(name))?.[0].length ?? 0;
	return name.slice(prefixLength).replace(/\p{Lu}{2,}/gu, (word) => {
		const isInitialism = word.length <= 3 && !/^[^aeiouy]*[aeiouy]+(c|ch|m|n|ng|nh|p|t)?$/.test(foldText(word));
		return isInitialism ? word : word[0] + word.slice(1).toLowerCase();
	});
}
