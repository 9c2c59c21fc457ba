import { normalizeTitle } from "@/domain/document";
import { type Fields, getFieldValues } from "@/domain/extraction/Extraction";
import { shortenOrganizationName } from "@/domain/extraction/organizationNames";

const MAX_SELLER_LENGTH = 80;

export function removeZeroPadding(invoiceNumber: string): string {
	return invoiceNumber.replace(/^0+(?=\d)/, "");
}

/** Returns a title such as "Giấy Mẫu · HĐ 313", which is empty if fields has neither a seller nor a number. */
export function createInvoiceTitle(fields: Fields): string {
	const { sellerName = "", invoiceNumber } = getFieldValues(fields);
	const seller = shortenOrganizationName(sellerName).slice(0, MAX_SELLER_LENGTH);
	return normalizeTitle(
		[seller, invoiceNumber && `HĐ ${removeZeroPadding(invoiceNumber)}`].filter(Boolean).join(" · "),
	);
}
