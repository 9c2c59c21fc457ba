import { type Extraction, type FieldValues, getFieldValues } from "@/domain/extraction/Extraction";
import { foldText } from "@/domain/text/foldText";
import { removeZeroPadding } from "./createInvoiceTitle";
import { isSumEqual } from "./vatArithmetic";

export type CurrencySum = { currency: string; sum: number };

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

export function isSameInvoice(first: FieldValues, second: FieldValues): boolean {
	const keys = listIdentityKeys(first);
	return listIdentityKeys(second).some((key) => keys.includes(key));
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
