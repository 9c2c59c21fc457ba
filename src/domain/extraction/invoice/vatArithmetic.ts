import { findMaximum } from "@/lib/sequences";
import type { FigureRole } from "./figureRoles";
import { type Figure, filterByRole, sumMagnitudes } from "./figures";

export type VatBreakdown = { amount: Figure; vat: Figure };

const VAT_RATES = [0.05, 0.08, 0.1];
const MAX_VAT_RATE = 0.101;
/** VAT is rounded per item, so its sum can differ from the rate times the amount by a few đồng. */
const MAX_VAT_ROUNDING = 5;
const MAX_RELATIVE_VAT_ROUNDING = 0.001;
/** The amount and the VAT are printed within this many rows of the total. */
const MAX_SUMMARY_ROW_DISTANCE = 14;
const SUMMARY_ROLES: FigureRole[] = ["beforeVat", "subtotal", "vat", "rateSubtotal", "payable", "sum", "price", "none"];

/** Allows a rounding difference of one đồng, or of one cent in a larger currency unit. */
export function isSumEqual(first: number, second: number, total: number): boolean {
	const tolerance = Math.abs(total) >= 1000 && [first, second, total].every(Number.isInteger) ? 1 : 0.011;
	return Math.abs(first + second - total) <= tolerance;
}

export function matchesVatRate(amount: number, vat: number): boolean {
	const tolerance = Math.min(MAX_VAT_ROUNDING, amount * MAX_RELATIVE_VAT_ROUNDING);
	return vat > 0 && VAT_RATES.some((rate) => Math.abs(amount * rate - vat) <= tolerance);
}

/** True if VAT could account for the difference between amount and total. */
export function isPossibleAmount(amount: Figure, total: Figure): boolean {
	return amount.magnitude <= total.magnitude && amount.magnitude * (1 + MAX_VAT_RATE) >= total.magnitude;
}

/** Two unrelated prices can add up to the total by chance, so a pair needs labels or a common row as evidence. */
function countEvidence({ amount, vat }: VatBreakdown, total: Figure): number {
	// A quantity of 1 would otherwise pass as VAT that was lost in rounding.
	if (vat.magnitude > 0 && amount.magnitude === total.magnitude) return 0;
	const isAmountLabelled = amount.role === "beforeVat" || amount.role === "subtotal";
	const isVatLabelled = vat.role === "vat";
	if (vat.magnitude > amount.magnitude * MAX_VAT_RATE) return Number(isAmountLabelled && isVatLabelled);
	const isSideBySide = amount.rowIndex === vat.rowIndex && amount.span.start < vat.span.start;
	const isInTotalRow = isSideBySide && vat.rowIndex === total.rowIndex;
	const hasVatRate = matchesVatRate(amount.magnitude, vat.magnitude);
	if (!isVatLabelled && !isInTotalRow && !hasVatRate) return 0;
	return [isAmountLabelled, isVatLabelled, isSideBySide, isInTotalRow].filter(Boolean).length;
}

/** Returns the printed amount and VAT that add up to total. */
function findPrintedPair(figures: readonly Figure[], total: Figure): VatBreakdown | null {
	const candidates = filterByRole(figures, ...SUMMARY_ROLES).filter(
		(figure) =>
			figure !== total &&
			(figure.role !== "none" || Math.abs(figure.rowIndex - total.rowIndex) <= MAX_SUMMARY_ROW_DISTANCE),
	);
	const breakdowns = candidates
		.filter((amount) => amount.magnitude > total.magnitude / 2 && amount.magnitude <= total.magnitude)
		.flatMap((amount) =>
			candidates
				.filter((vat) => isSumEqual(amount.magnitude, vat.magnitude, total.magnitude))
				.map((vat) => ({ amount, vat })),
		)
		.filter((breakdown) => countEvidence(breakdown, total) > 0);
	if (breakdowns.length === 0) return null;
	return findMaximum(breakdowns.reverse(), (breakdown) => countEvidence(breakdown, total));
}

/** Returns the amount and VAT of a total that also has untaxed fees, such as the airport charges of a ticket. */
function findPairWithoutFees(figures: readonly Figure[], total: Figure): VatBreakdown | null {
	const feeSum = sumMagnitudes(filterByRole(figures, "fee").filter((fee) => fee.isLastInRow));
	if (feeSum === 0) return null;
	const breakdown = findPrintedPair(figures, { ...total, magnitude: total.magnitude - feeSum });
	return breakdown && matchesVatRate(breakdown.amount.magnitude, breakdown.vat.magnitude) ? breakdown : null;
}

/** Returns the sums of the amounts and the VAT that are printed per rate, if they add up to total. */
function sumRateSubtotals(figures: readonly Figure[], total: Figure): VatBreakdown | null {
	const amounts = filterByRole(figures, "rateSubtotal", "beforeVat");
	const vats = filterByRole(figures, "vat");
	if (amounts.length < 2 || vats.length === 0) return null;
	const [amount, vat] = [amounts, vats].map((parts) => ({ ...parts[0], magnitude: sumMagnitudes(parts) }));
	return isSumEqual(amount.magnitude, vat.magnitude, total.magnitude) ? { amount, vat } : null;
}

export function findVatBreakdown(figures: readonly Figure[], total: Figure): VatBreakdown | null {
	return findPrintedPair(figures, total) ?? sumRateSubtotals(figures, total) ?? findPairWithoutFees(figures, total);
}
