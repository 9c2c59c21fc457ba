import { findMaximum } from "@/lib/sequences";
import type { AmountInWords } from "./amountInWords";
import type { FigureRole } from "./figureRoles";
import { type Figure, filterByRole, isPrice } from "./figures";
import { findVatBreakdown, isSumEqual } from "./vatArithmetic";

const LABEL_SCORES: Partial<Record<FigureRole, number>> = { payable: 4, sum: 3, price: 2, subtotal: 1 };
const WORDS_SCORE = 4.5;
const VAT_ARITHMETIC_SCORE = 3.5;
const RECEIPT_ARITHMETIC_SCORE = 2;
const EXACT_PAYMENT_SCORE = 0.5;
/** A count or a page number that follows a label is not a total. */
const SMALL_INTEGER_LIMIT = 100;
/** Bounds the search in a document that is full of sums, such as a financial statement. */
const MAX_CANDIDATE_COUNT = 40;

/** True if figure is one of minuends less one of subtrahends. */
function isDifference(figure: Figure, minuends: readonly Figure[], subtrahends: readonly Figure[]): boolean {
	return subtrahends.some(
		({ magnitude }) =>
			magnitude > 0 && minuends.some((minuend) => isSumEqual(figure.magnitude, magnitude, minuend.magnitude)),
	);
}

/** True if figure is the cash less the change, or an earlier sum less a discount or plus a fee. */
export function matchesReceiptArithmetic(figures: readonly Figure[], figure: Figure): boolean {
	const sums = filterByRole(figures, "subtotal", "sum", "price");
	return (
		isDifference(figure, filterByRole(figures, "tendered", "payable"), filterByRole(figures, "change")) ||
		isDifference(figure, sums, filterByRole(figures, "discount")) ||
		sums.some((sum) => isDifference(sum, [figure], filterByRole(figures, "fee")))
	);
}

/** A balance that includes earlier purchases is not this invoice's total. */
function includesDebt(figures: readonly Figure[], figure: Figure): boolean {
	const debts = filterByRole(figures, "debt");
	return figures.some((other) => other.role in LABEL_SCORES && isDifference(other, [figure], debts));
}

function scoreTotal(figures: readonly Figure[], figure: Figure, words: AmountInWords | null): number {
	if (includesDebt(figures, figure)) return 0;
	const isSmallInteger = Number.isInteger(figure.magnitude) && figure.magnitude < SMALL_INTEGER_LIMIT;
	const labelScore = (LABEL_SCORES[figure.role] ?? 0) * (figure.isLastInRow ? 1 : 0.5);
	if (isSmallInteger) return labelScore / 4;
	const isPaidExactly = filterByRole(figures, "tendered").some(({ magnitude }) => magnitude === figure.magnitude);
	return (
		labelScore +
		(isPaidExactly ? EXACT_PAYMENT_SCORE : 0) +
		(figure.magnitude === words?.magnitude ? WORDS_SCORE : 0) +
		(findVatBreakdown(figures, figure) ? VAT_ARITHMETIC_SCORE : 0) +
		(matchesReceiptArithmetic(figures, figure) ? RECEIPT_ARITHMETIC_SCORE : 0)
	);
}

/**
 * Returns the figure with the most evidence of being the total, the lowest on the page among equals. The amount in
 * words stands in for a figure that OCR lost. Without any label, the result is the largest amount.
 */
export function chooseTotal(figures: readonly Figure[], words: AmountInWords | null): Figure | null {
	const candidates = figures
		.filter((figure) => figure.role in LABEL_SCORES || figure.magnitude === words?.magnitude)
		.slice(-MAX_CANDIDATE_COUNT);
	if (words) {
		const rowIndex = candidates.at(-1)?.rowIndex ?? 0;
		candidates.unshift({ ...words, role: "none", isLastInRow: true, rowIndex });
	}
	if (candidates.length > 0) return findMaximum(candidates.reverse(), (figure) => scoreTotal(figures, figure, words));

	const prices = filterByRole(figures, "none", "fee", "rateSubtotal").filter(isPrice);
	return prices.length > 0 ? findMaximum(prices, (figure) => figure.magnitude) : null;
}
