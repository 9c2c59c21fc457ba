import {
	CONFIDENCE,
	type Field,
	type FieldsOf,
	getCheckConfidence,
	MISSING_FIELD,
	OMITTED_FIELD,
} from "@/domain/extraction/Extraction";
import { createField, hasMatch, type Row } from "@/domain/extraction/Row";
import { type AmountInWords, findAmountInWords } from "./amountInWords";
import { chooseTotal } from "./chooseTotal";
import { type Figure, filterByRole, listFigures, sumMagnitudes } from "./figures";
import { findCurrency } from "./findCurrency";
import { VAT_INVOICE_TITLE } from "./invoiceHeader";
import { CASH_UNIT, matchesWords, rateTotal } from "./rateTotal";
import { findVatBreakdown, isPossibleAmount, matchesVatRate, type VatBreakdown } from "./vatArithmetic";

type Amounts = Pick<FieldsOf<"invoice">, "amount" | "vatAmount" | "total">;

const VAT_INCLUDED = /(gom|da co) (thue|vat)|incl\w*\.? (vat|tax)|(vat|tax) incl/;

function convertToField(figure: Figure, confidence: number): Field {
	const magnitude = Number(figure.magnitude.toFixed(2));
	return createField(String(figure.isNegative ? -magnitude : magnitude), confidence, figure.span);
}

function readBreakdown(
	figures: readonly Figure[],
	{ amount, vat }: VatBreakdown,
	total: Figure,
	words: AmountInWords | null,
): Amounts {
	const hasOneSign = amount.isNegative === total.isNegative && (vat.isNegative === total.isNegative || !vat.magnitude);
	const confidence = getCheckConfidence(hasOneSign && (!words || matchesWords(total, words)));
	// A voucher or surcharge can change the total after VAT.
	const lastPayable = filterByRole(figures, "payable").findLast(({ magnitude }) => magnitude >= CASH_UNIT) ?? total;
	const isSuperseded = !words && lastPayable.rowIndex > total.rowIndex && lastPayable.magnitude !== total.magnitude;
	return {
		amount: convertToField(amount, confidence),
		vatAmount: convertToField(vat, confidence),
		total: convertToField(total, isSuperseded ? CONFIDENCE.uncertain : confidence),
	};
}

/** A receipt can print the VAT of each rate without their sum, which is then expectedMagnitude. */
function findLabelledVat(figures: readonly Figure[], expectedMagnitude: number): Figure | undefined {
	const vatFigures = filterByRole(figures, "vat").filter((figure) => figure.isLastInRow);
	const magnitude = sumMagnitudes(vatFigures);
	return vatFigures.length > 1 && magnitude === expectedMagnitude ? { ...vatFigures[0], magnitude } : vatFigures.at(-1);
}

/** Computes the one figure that OCR lost or misread, if the other two are related by a VAT rate. */
function deriveThirdFigure(amount: Figure | undefined, vat: Figure | undefined, total: Figure): Amounts | null {
	const createAmounts = (amountFigure: Figure, vatFigure: Figure): Amounts => ({
		amount: convertToField(amountFigure, amountFigure === amount ? CONFIDENCE.likely : CONFIDENCE.uncertain),
		vatAmount: convertToField(vatFigure, vatFigure === vat ? CONFIDENCE.likely : CONFIDENCE.uncertain),
		total: convertToField(total, CONFIDENCE.likely),
	});
	const subtractFromTotal = (known: Figure, misread: Figure | undefined): Figure => ({
		...total,
		magnitude: total.magnitude - known.magnitude,
		span: (misread ?? total).span,
	});
	if (amount && vat && amount.magnitude + vat.magnitude === total.magnitude) return createAmounts(amount, vat);
	// An error in the last digit is within the rounding of VAT, so it could be in any of the three figures.
	if (amount && vat && matchesVatRate(amount.magnitude, vat.magnitude)) return null;
	if (amount && matchesVatRate(amount.magnitude, total.magnitude - amount.magnitude)) {
		return createAmounts(amount, subtractFromTotal(amount, vat));
	}
	if (vat && matchesVatRate(total.magnitude - vat.magnitude, vat.magnitude)) {
		return createAmounts(subtractFromTotal(vat, amount), vat);
	}
	return null;
}

function readUnbalancedAmounts(
	rows: readonly Row[],
	figures: readonly Figure[],
	total: Figure,
	words: AmountInWords | null,
): Amounts {
	const amount =
		figures.find(
			(figure) => figure !== total && figure.span.row === total.span.row && isPossibleAmount(figure, total),
		) ??
		filterByRole(figures, "beforeVat").at(-1) ??
		filterByRole(figures, "subtotal").at(-1);
	const vat = findLabelledVat(figures, total.magnitude - (amount?.magnitude ?? 0));
	const isVatLineLost =
		amount !== undefined &&
		matchesVatRate(amount.magnitude, total.magnitude - amount.magnitude) &&
		filterByRole(figures, "fee").length === 0;
	const hasVat = vat !== undefined || isVatLineLost || hasMatch(rows, VAT_INVOICE_TITLE);
	const confidence = rateTotal(figures, total, words, hasVat);
	const totalField = convertToField(total, confidence);
	if (!hasVat) {
		return {
			amount: hasMatch(rows, VAT_INCLUDED) ? OMITTED_FIELD : totalField,
			vatAmount: OMITTED_FIELD,
			total: totalField,
		};
	}
	if (!vat && amount && amount !== total && amount.magnitude === total.magnitude) {
		return { amount: convertToField(amount, confidence), vatAmount: OMITTED_FIELD, total: totalField };
	}
	const derivedAmounts = deriveThirdFigure(amount, vat, total);
	if (derivedAmounts) return derivedAmounts;

	const isTotalLost = amount && vat && total.magnitude <= amount.magnitude && confidence === CONFIDENCE.uncertain;
	return {
		amount: amount ? convertToField(amount, CONFIDENCE.uncertain) : MISSING_FIELD,
		vatAmount: vat ? convertToField(vat, CONFIDENCE.uncertain) : MISSING_FIELD,
		total:
			isTotalLost && matchesVatRate(amount.magnitude, vat.magnitude)
				? convertToField({ ...total, magnitude: amount.magnitude + vat.magnitude }, CONFIDENCE.uncertain)
				: totalField,
	};
}

/** Returns the amount before VAT, the VAT, the total and their currency. */
export function findAmounts(rows: readonly Row[]): Amounts & { currency: Field } {
	const figures = listFigures(rows);
	const words = findAmountInWords(rows);
	const total = chooseTotal(figures, words);
	const currency = findCurrency(rows, total, words);
	if (!total) return { amount: MISSING_FIELD, vatAmount: MISSING_FIELD, total: MISSING_FIELD, currency };
	const breakdown = findVatBreakdown(figures, total);
	const amounts = breakdown
		? readBreakdown(figures, breakdown, total, words)
		: readUnbalancedAmounts(rows, figures, total, words);
	return { ...amounts, currency };
}
