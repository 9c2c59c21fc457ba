import { normalizeTitle } from "@/domain/document";
import { type Fields, getFieldValues } from "./Extraction";
import { removeZeroPadding } from "./identifiers";
import { shortenOrganizationName } from "./organizationNames";

const MAX_NAME_LENGTH = 80;

/** ID cards print a name in capitals. */
function convertToTitleCase(name: string): string {
	if (name !== name.toUpperCase()) return name;
	return name.replace(/(?<=\p{L})\p{Lu}/gu, (letter) => letter.toLowerCase());
}

/** Returns a title such as "Giấy Mẫu · HĐ 313" or "Trần Thu Hà · Lam Giang", which is empty if fields has no such value. */
export function createExtractionTitle(fields: Fields): string {
	const { name = "", company, sellerName, invoiceNumber } = getFieldValues(fields);
	const parts = [
		convertToTitleCase(name).slice(0, MAX_NAME_LENGTH),
		shortenOrganizationName(sellerName ?? company ?? "").slice(0, MAX_NAME_LENGTH),
		invoiceNumber && `HĐ ${removeZeroPadding(invoiceNumber)}`,
	];
	return normalizeTitle(parts.filter(Boolean).join(" · "));
}
