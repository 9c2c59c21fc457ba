import type { Rect } from "@/domain/geometry";
import type { OcrLine } from "@/domain/ocr";

export type TextAlignment = "left" | "center" | "right" | "justify";

export interface HorizontalRange {
	left: number;
	right: number;
}

export interface LayoutParagraph {
	kind: "paragraph";
	/** The lines joined into flowing text. */
	text: string;
	lines: OcrLine[];
	box: Rect;
	/** Relative to the text column that holds the paragraph. */
	alignment: TextAlignment;
	/** An estimate in the unit of the input boxes. */
	fontSize: number;
	isHeading: boolean;
}

export interface LayoutTable {
	kind: "table";
	/** Every row has one string per column. An empty cell is "", and a merged cell is in the column where its text starts. */
	rows: string[][];
	box: Rect;
	/** Measured along the text with skew removed, so on a sideways page only the widths are comparable with box. */
	columns: HorizontalRange[];
	/** An estimate in the unit of the input boxes. */
	fontSize: number;
}

export type LayoutElement = LayoutParagraph | LayoutTable;

export interface LayoutOptions {
	/** The page is known to hold a table, so text side by side is read as cells and never as text columns. */
	isTable?: boolean;
	/** The page's rules, which decide the cells of the tables that they outline. All boxes must then be in points. */
	rules?: readonly Rect[];
}
