export type DecimalSeparator = "." | ",";

const CURRENCY_UNIT = /^(vn[dđ]|usd|eur|[$€₫])\s*|\s*(vn[dđ]|usd|eur|đồng|dong|[$€₫đd])$/gi;
const NEGATIVE_NUMBER = /^[-−–]\s*(.*)$|^\((.*)\)$/;
const NUMBER_PATTERNS = {
	",": /^(\d+|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?: \d{3})+))(?:,(\d+))?$/,
	".": /^(\d+|[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+))(?:\.(\d+))?$/,
};

/**
 * Parses "1.234,5", "1,234.5", "135 000", "-20.000 ₫" or "(20.000)", or returns null.
 * Without decimalSeparator, "1.234" and "1,234" are both 1234.
 */
export function parseNumber(text: string, decimalSeparator?: DecimalSeparator): number | null {
	const signedText = text.normalize("NFC").replace(/\s+/g, " ").trim().replace(CURRENCY_UNIT, "");
	const negativeMatch = NEGATIVE_NUMBER.exec(signedText);
	const unsignedText = negativeMatch ? (negativeMatch[1] ?? negativeMatch[2]).replace(CURRENCY_UNIT, "") : signedText;
	const patterns = decimalSeparator ? [NUMBER_PATTERNS[decimalSeparator]] : Object.values(NUMBER_PATTERNS);
	const matches = patterns.map((pattern) => pattern.exec(unsignedText)).filter((match) => match !== null);
	const match = matches.find(([, , fraction]) => fraction === undefined) ?? matches[0];
	if (!match) return null;
	const magnitude = Number(`${match[1].replace(/\D/g, "")}.${match[2] ?? 0}`);
	if (magnitude > Number.MAX_SAFE_INTEGER) return null;
	return negativeMatch && magnitude > 0 ? -magnitude : magnitude;
}
