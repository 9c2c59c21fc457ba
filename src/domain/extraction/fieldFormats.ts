import { z } from "zod";
import { parseDate } from "@/domain/text/parseDate";
import { parseNumber } from "@/domain/text/parseNumber";
import { normalizePhone } from "./cards/findPhone";
import { type ExtractionType, FIELD_NAMES, type FieldName, type FieldValues } from "./Extraction";
import { formatDayFirst } from "./findDates";
import { normalizeTaxCode } from "./identifiers";

export const MAX_FIELD_LENGTH = 300;

function keepIfMatching(text: string, pattern: RegExp): string | null {
	return pattern.test(text) ? text : null;
}

function normalizeDate(text: string): string | null {
	const isoDate = parseDate(text);
	return isoDate && formatDayFirst(isoDate);
}

/** Each converts typed text to its stored form, or returns null if the text is invalid. */
const NORMALIZERS = {
	currency: (text) => keepIfMatching(text.toUpperCase().replace(/^(VNĐ|Đ|₫)$/, "VND"), /^[A-Z]{3}$/),
	date: normalizeDate,
	email: (text) => keepIfMatching(text.toLowerCase(), z.regexes.email),
	idNumber: (text) => keepIfMatching(text.replaceAll(" ", ""), /^(\d{9}|\d{12})$/),
	money: (text) => keepIfMatching(String(parseNumber(text)), /^-?\d+(\.\d{1,2})?$/),
	phone: (text) => keepIfMatching(normalizePhone(text), /^\+?\d{7,15}$/),
	reference: (text) => text.toUpperCase(),
	taxCode: normalizeTaxCode,
	text: (text) => text,
	website: (text) => keepIfMatching(text.replace(/^(https?:\/\/)?(www\.)?/i, ""), /^[^\s@/]+\.[a-z]{2,}(\/\S*)?$/i),
} satisfies Record<string, (text: string) => string | null>;

export type FieldFormat = keyof typeof NORMALIZERS;

export const FIELD_FORMATS: Record<FieldName, FieldFormat> = {
	address: "text",
	amount: "money",
	buyerTaxCode: "taxCode",
	company: "text",
	currency: "currency",
	date: "date",
	dateOfBirth: "date",
	email: "email",
	idNumber: "idNumber",
	invoiceNumber: "reference",
	name: "text",
	phone: "phone",
	sellerName: "text",
	series: "reference",
	taxCode: "taxCode",
	total: "money",
	vatAmount: "money",
	website: "website",
};

/** Returns the stored form of typedText, or null if it is invalid. Every field may be empty. */
export function normalizeFieldValue(name: FieldName, typedText: string): string | null {
	const text = typedText.normalize("NFC").replace(/\s+/g, " ").trim();
	return text === "" ? "" : NORMALIZERS[FIELD_FORMATS[name]](text);
}

/** Validates the typed values of a form and outputs their stored forms. */
export function createFormSchema(type: ExtractionType): z.ZodType<FieldValues, FieldValues> {
	const createValueSchema = (name: FieldName): z.ZodType<string, string> =>
		z
			.string()
			.max(MAX_FIELD_LENGTH)
			.transform((text) => normalizeFieldValue(name, text))
			.pipe(z.string());
	return z.object(Object.fromEntries(FIELD_NAMES[type].map((name) => [name, createValueSchema(name)])));
}

/** Groups digits as Vietnamese invoices do, in either UI language, so that a figure can be compared with its page. */
function formatAmount(amount: number): string {
	const [integer, fraction] = amount.toFixed(2).split(".");
	return integer.replace(/\B(?=(\d{3})+$)/g, ".") + (fraction === "00" ? "" : `,${fraction}`);
}

export function getCurrencySymbol(currency: string): string {
	return currency === "VND" ? "₫" : currency;
}

export function formatMoney(amount: number, currency: string): string {
	return `${formatAmount(amount)}\u00a0${getCurrencySymbol(currency)}`.trim();
}

/** Returns a stored value as it is shown for editing. */
export function formatFieldValue(name: FieldName, value: string): string {
	return FIELD_FORMATS[name] === "money" && value !== "" ? formatAmount(Number(value)) : value;
}
