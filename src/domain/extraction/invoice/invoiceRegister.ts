import { type Extraction, type FieldValues, getFieldValues } from "@/domain/extraction/Extraction";
import { removeZeroPadding } from "@/domain/extraction/identifiers";
import { foldText } from "@/domain/text/foldText";
import { isSumEqual } from "./vatArithmetic";

type CurrencySum = { currency: string; sum: number };
type InvoiceWarning = "duplicate" | "unbalanced" | "furtherInvoices";

/** Returns whether the amount and the VAT add up to the total, or null if there is nothing to check. */
export function checkArithmetic({ amount, vatAmount, total }: FieldValues): boolean | null {
	if (!amount || !total || (!vatAmount && amount === total)) return null;
	return isSumEqual(Number(amount), Number(vatAmount ?? 0), Number(total));
}

/** Invoices that share a key are the same. The key of the date and total survives a misread or absent series. */
function listIdentityKeys({ taxCode, sellerName = "", series, invoiceNumber, date, total }: FieldValues): string[] {
	const seller = taxCode || foldText(sellerName);
	if (!seller || !invoiceNumber) return [];
	const prefix = `${seller}|${removeZeroPadding(invoiceNumber)}`;
	// The form number that starts the series is printed apart from it on some invoices.
	const suffixes = [series?.replace(/^\d/, ""), date && total && `${date}|${total}`];
	return suffixes.filter(Boolean).map((suffix) => `${prefix}|${suffix}`);
}

/** Returns the first of extractions that holds the invoice which values describe. */
export function findSameInvoice(extractions: readonly Extraction[], values: FieldValues): Extraction | undefined {
	const keys = listIdentityKeys(values);
	const invoiceNumber = removeZeroPadding(values.invoiceNumber ?? "");
	// This runs on every keystroke, so the cheap comparison comes first.
	return extractions
		.filter(({ fields }) => keys.length > 0 && fields.invoiceNumber?.value.endsWith(invoiceNumber))
		.find(({ fields }) => listIdentityKeys(getFieldValues(fields)).some((key) => keys.includes(key)));
}

/** Returns the IDs of all but one extraction of each invoice. The remaining one is reviewed if any of them is. */
export function findDuplicateIds(extractions: readonly Extraction[]): Set<string> {
	const seenKeys = new Set<string>();
	const duplicateIds = new Set<string>();
	const reviewedFirst = ["reviewed", "auto"].flatMap((status) =>
		extractions.filter((other) => other.status === status),
	);
	for (const { id, fields } of reviewedFirst) {
		const keys = listIdentityKeys(getFieldValues(fields));
		if (keys.some((key) => seenKeys.has(key))) duplicateIds.add(id);
		for (const key of keys) seenKeys.add(key);
	}
	return duplicateIds;
}

export function listWarnings({ fields, hasFurtherInvoices }: Extraction, isDuplicate: boolean): InvoiceWarning[] {
	const warnings: InvoiceWarning[] = [];
	if (isDuplicate) warnings.push("duplicate");
	if (checkArithmetic(getFieldValues(fields)) === false) warnings.push("unbalanced");
	if (hasFurtherInvoices) warnings.push("furtherInvoices");
	return warnings;
}

/** Adds the totals of each currency apart, counting each invoice once. */
export function sumInvoiceTotals(extractions: readonly Extraction[]): CurrencySum[] {
	const duplicateIds = findDuplicateIds(extractions);
	const hundredthsByCurrency = new Map<string, number>();
	for (const { id, fields } of extractions) {
		const { total, currency = "" } = getFieldValues(fields);
		if (!total || duplicateIds.has(id)) continue;
		hundredthsByCurrency.set(currency, (hundredthsByCurrency.get(currency) ?? 0) + Math.round(Number(total) * 100));
	}
	return [...hundredthsByCurrency].map(([currency, hundredths]) => ({ currency, sum: hundredths / 100 }));
}
