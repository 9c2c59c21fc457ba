import type { LayoutTable } from "@/domain/layout/LayoutElement";

/** Returns whether table is a list of "Label: value" lines, such as an invoice's seller, and not a grid of data. */
export function isLabelledForm({ rows }: Pick<LayoutTable, "rows">): boolean {
	const labels = rows.map((row) => row[0]).filter(Boolean);
	const colonCount = labels.filter((label) => label.includes(":")).length;
	// An item table with one row and several totals also has mostly labels, but starts with a header.
	return colonCount > labels.length / 2 && /:( |$)/.test(labels[0]);
}
