import { z } from "zod";
import { parseDate } from "@/domain/text/parseDate";
import { parseNumber } from "@/domain/text/parseNumber";
import { normalizePhone } from "./cards/findPhone";
import { type ExtractionType, FIELD_NAMES, type FieldName, type FieldValues } from "./Extraction";
import { formatDayFirst } from "./findDates";
import { normalizeTaxCode } from "./identifiers";

export const MAX_FIELD_LENGTH = 300;
/** Text pasted from chats and contacts contains zero-width spaces and direction marks. */
const INVISIBLE_CHARACTER = /[\u200b\u200e\u200f\u202a-\u202e]/g;
const TIME_OF_DAY = /\b\d{1,2}:\d{2}(:\d{2})?( ?[ap]m)?/i;

function keepIfMatching(text: string, pattern: RegExp): string | null {
	return pattern.test(text) ? text : null;
}

function normalizeDate(text: string): string | null {
	const isoDate = parseDate(text.replace(TIME_OF_DAY, ""));
	return isoDate && formatDayFirst(isoDate);
}

/** Money has at most two decimals, so "1250.000" is an amount with a misplaced separator and not 1250. */
function normalizeMoney(text: string): string | null {
	const value = keepIfMatching(String(parseNumber(text)), /^-?\d+(\.\d{1,2})?$/);
	const endsInDigitGroup = /[.,]\d{3,}\D*$/.test(text);
	return endsInDigitGroup && value?.replace("-", "") !== text.replace(/\D/g, "") ? null : value;
}

/** Each converts typed text to its stored form, or returns null if the text is invalid. */
const NORMALIZERS = {
	currency: (text) => keepIfMatching(text.toUpperCase().replace(/^(VNĐ|Đ|₫)$/, "VND"), /^[A-Z]{3}$/),
	date: normalizeDate,
	email: (text) => keepIfMatching(text.toLowerCase(), z.regexes.email),
	idNumber: (text) => keepIfMatching(text.replaceAll(" ", ""), /^(\d{9}|\d{12})$/),
	money: normalizeMoney,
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
	const text = typedText.normalize("NFC").replace(INVISIBLE_CHARACTER, "").replace(/\s+/g, " ").trim();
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
