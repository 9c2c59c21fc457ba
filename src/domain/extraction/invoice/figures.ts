import { findSpans, getFoldedText, type Row, type Span } from "@/domain/extraction/Row";
import { parseNumber } from "@/domain/text/parseNumber";

/** The first pattern that matches a figure's folded label gives its role. */
const ROLE_PATTERNS = [
	["unrelated", /\bcon (lai|phai|thieu)|\bkm\b|quang duong|thoi gian|(trong|khoi) luong|so (mon|mat hang)/],
	["vat", /^\W*(trong do.*|(da )?(bao )?gom |incl\w*\.? )(thue|vat)/],
	["beforeVat", /(chua|truoc|khong) (co |gom |bao gom |tinh )?(thue|vat)|(before|excl\w*\.?|without) (vat|tax)/],
	[
		"payable",
		/(sau|da co|gom|da tinh|tien co) (thue|vat)|(after|incl\w*\.?) (vat|tax)|(phai|can) (tra|thu|thanh toan)/,
	],
	["subtotal", /(sau|da tru) (giam|chiet khau|ck|khuyen mai)/],
	["debt", /\bno (cu|truoc|dau|ky truoc)|previous balance/],
	["change", /thoi lai|tien (thoi|thua|du)\b|tra lai|\bchange/],
	["discount", /giam(?! (dinh|sat|doc))|chiet khau|khuyen mai|discount|voucher|coupon|tiet kiem/],
	[
		"tendered",
		/tien mat|khach (dua|tra|thanh toan)|tien (nhan|khach)|da (thanh toan|tra|thu)|chuyen khoan|dat coc|tam ung|deposit|\b(cash|card|visa|momo|paid|tendered)\b/,
	],
	[
		"unrelated",
		/so luong|\b(sl|qty|items?|diem|points?|s?dt|tel|fax|mst|s?tk)\b|tich luy|so du|(con|tong|du|cong) no\b|t[iy] gia|exchange|tai khoan|dien thoai|hotline|ma so|dia chi|hinh thuc|cong ty|tong dai|don gia|nghi quyet|quan thue/,
	],
	["payable", /thanh toan|t\. ?toan|grand total|(amount|total|balance) (due|pay)/],
	["rateSubtotal", /(chiu thue|thue suat|thue gtgt khac)(?!.*tien thue)/],
	["vat", /tien thue(?! (phong|xe|nha|mat|bao))|thue (gtgt|gia tri|vat|\(?\d)|^\W*(tong )?thue\W*$|\b(vat|gtgt|tax)\b/],
	["subtotal", /tien (hang|dich vu)|sub.?total|tam tinh|net (amount|total)/],
	["fee", /\bphi\b(?<!(cuoc|muc|chi) phi)|phu thu|thu ho|service|\btip\b/],
	["sum", /\bt?ong (cong|tien|so)|\btong\b|\btotal|^\W*cong\W*$/],
	["price", /thanh tien|t\. ?tien|so tien|gia ve|menh gia|muc (thu|phi)|(tien|gia) cuoc|cuoc phi|\bamount|\bfare/],
] as const;

export type FigureRole = (typeof ROLE_PATTERNS)[number][0] | "none";

/** A number that could be an amount of money. */
export type Figure = {
	magnitude: number;
	isNegative: boolean;
	role: FigureRole;
	isLastInRow: boolean;
	rowIndex: number;
	span: Span;
};

const GROUPED_NUMBER = String.raw`[1-9]\d{0,2}(?:(?: ?[.,] ?\d{3})+|(?: \d{3})+)`;
const NUMBER = String.raw`(?:${GROUPED_NUMBER}|[1-9]\d{0,8}|0)(?:[.,]\d{1,2})?`;
/** Excludes parts of dates, times, codes, percentages and measurements. */
const FIGURE = new RegExp(
	String.raw`\(${GROUPED_NUMBER}\)|(?<![a-z\d/]|\d[.,:-])-?${NUMBER}(?![.,:/-]?\d| ?%|(?!d\b|dong|vnd|usd)[a-z])`,
	"g",
);

/** OCR confuses "." with ",", so a number that is invalid as printed is read by the length of its groups. */
function parseFigure(text: string): number {
	const compactText = text.replaceAll(" ", "");
	return parseNumber(compactText) ?? parseNumber(compactText.replace(/[.,](?=\d{3})/g, "")) ?? 0;
}

/** One or two digits before more text are a count, or letters that OCR misread. */
function isPartOfLabel({ row, start, end }: Span): boolean {
	return end - start <= 2 && /^[^\t]*(?!vnd|usd|dong)\b[a-z]{2}/.test(row.foldedText.slice(end));
}

function matchRole(label: string): FigureRole {
	return ROLE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? "none";
}

/** The nearest label decides. An English gloss counts last, because many invoices gloss the subtotal as "Total". */
function findRole(label: string): FigureRole {
	const segments = label.split("\t").reverse();
	const texts = [...segments.map((segment) => segment.replace(/\(.*/, "")), ...segments];
	return texts.map(matchRole).find((role) => role !== "none") ?? "none";
}

/** Returns every figure with the role that its label gives it, from top to bottom. */
export function listFigures(rows: readonly Row[]): Figure[] {
	const spansByRow = rows.map((row) => findSpans([row], FIGURE).filter((span) => !isPartOfLabel(span)));
	const getBareLabelRole = (rowIndex: number): FigureRole =>
		spansByRow[rowIndex]?.length === 0 && !/bang chu|don gia|invoice|\d{4}/.test(rows[rowIndex].foldedText)
			? findRole(rows[rowIndex].foldedText)
			: "none";

	return spansByRow.flatMap((spans, rowIndex) => {
		const headings = spansByRow[rowIndex - 1]?.length === 0 ? rows[rowIndex - 1].foldedText.split("\t") : [];
		const isUnderHeadings =
			headings.length === spans.length &&
			headings.some((heading) => /tong|total/.test(heading)) &&
			!/[a-z]{4}/.test(rows[rowIndex].foldedText);
		return spans.map((span, index) => {
			const label = span.row.foldedText.slice(0, span.start);
			// A figure alone on its row belongs to a label that wraps or sits slightly higher or lower.
			const isAlone = spans.length === 1 && !/[a-z]{3}|[a-z].*:/.test(label);
			const roles = isAlone
				? [getBareLabelRole(rowIndex - 1), getBareLabelRole(rowIndex + 1)]
				: [findRole(isUnderHeadings ? headings[index] : label)];
			const value = parseFigure(getFoldedText(span));
			return {
				magnitude: Math.abs(value),
				isNegative: value < 0,
				role: roles.find((role) => role !== "none") ?? "none",
				isLastInRow: index === spans.length - 1,
				rowIndex,
				span,
			};
		});
	});
}

export function filterByRole(figures: readonly Figure[], ...roles: FigureRole[]): Figure[] {
	return figures.filter((figure) => roles.includes(figure.role));
}
