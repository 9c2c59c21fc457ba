import { sumNumbers } from "@/lib/math";

const TAX_CODE_WEIGHTS = [31, 29, 23, 19, 17, 13, 7, 5, 3];
const MAX_PROVINCE_CODE = 96;

/** Returns a company's 10 digits, a branch's "10-3" digits or a person's 12 digits, or null for any other text. */
export function normalizeTaxCode(text: string): string | null {
	const digits = text.replace(/[\s.–-]/g, "");
	if (/^\d{13}$/.test(digits)) return `${digits.slice(0, 10)}-${digits.slice(10)}`;
	return /^(\d{10}|\d{12})$/.test(digits) ? digits : null;
}

/** A personal number has 12 digits and starts with a province code. It has no check digit. */
export function isPersonalNumber(digits: string): boolean {
	const provinceCode = Number(digits.slice(0, 3));
	return /^\d{12}$/.test(digits) && provinceCode >= 1 && provinceCode <= MAX_PROVINCE_CODE;
}

/** taxCode must be normalized. */
export function isValidTaxCode(taxCode: string): boolean {
	if (taxCode.length === 12) return isPersonalNumber(taxCode);
	const weightedSum = sumNumbers(TAX_CODE_WEIGHTS.map((weight, index) => weight * Number(taxCode[index])));
	return 10 - (weightedSum % 11) === Number(taxCode[9]);
}

/** Digit 4 of a personal number encodes the century and sex, and digits 5 and 6 the year. */
export function getBirthYear(personalNumber: string): number {
	return 1900 + 100 * Math.floor(Number(personalNumber[3]) / 2) + Number(personalNumber.slice(4, 6));
}

export function removeZeroPadding(invoiceNumber: string): string {
	return invoiceNumber.replace(/^0+(?=\d)/, "");
}
