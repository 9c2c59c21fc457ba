import { CONFIDENCE, getCheckConfidence } from "@/domain/extraction/Extraction";
import type { AmountInWords } from "./amountInWords";
import { matchesReceiptArithmetic } from "./chooseTotal";
import { type Figure, filterByRole, isPrice, sumMagnitudes } from "./figures";

/** Cash prices are multiples of this many đồng. */
export const CASH_UNIT = 100;

/** The words of a negative total may omit its sign, but not the other way round. */
export function matchesWords(total: Figure, words: AmountInWords): boolean {
	return words.magnitude === Math.round(total.magnitude) && (total.isNegative || !words.isNegative);
}

/** True if total is followed by a discount, a fee, or cash and change. OCR may have lost the line of their result. */
function hasLaterAdjustment(figures: readonly Figure[], total: Figure): boolean {
	return filterByRole(figures, "discount", "fee", "change").some(
		(figure) =>
			figure.rowIndex > total.rowIndex &&
			figure.magnitude >= CASH_UNIT &&
			(figure.role !== "change" || filterByRole(figures, "tendered").length > 0),
	);
}

function hasConflictingTotal(figures: readonly Figure[], total: Figure): boolean {
	return filterByRole(figures, "payable", "sum").some(
		({ magnitude }) => magnitude !== total.magnitude && magnitude >= CASH_UNIT,
	);
}

/** Rates a total that no printed amount and VAT add up to. */
export function rateTotal(
	figures: readonly Figure[],
	total: Figure,
	words: AmountInWords | null,
	hasVat: boolean,
): number {
	if (words) return getCheckConfidence(matchesWords(total, words) && figures.includes(total));
	if (total.role === "none" || total.isNegative) return CONFIDENCE.uncertain;
	if (matchesReceiptArithmetic(figures, total)) return CONFIDENCE.verified;
	if (hasVat || hasConflictingTotal(figures, total) || hasLaterAdjustment(figures, total)) return CONFIDENCE.uncertain;

	const prices = filterByRole(figures, "none", "fee").filter((figure) => figure.isLastInRow && isPrice(figure));
	if (prices.length > 0 && sumMagnitudes(prices) === total.magnitude) return CONFIDENCE.verified;
	if (total.role === "subtotal") return CONFIDENCE.uncertain;
	const isRepeated = figures.some((figure) => figure !== total && figure.magnitude === total.magnitude);
	const isOnlyPrice = prices.length === 0 && total.magnitude >= 10 * CASH_UNIT && total.magnitude % CASH_UNIT === 0;
	return isRepeated || isOnlyPrice ? CONFIDENCE.likely : CONFIDENCE.uncertain;
}
