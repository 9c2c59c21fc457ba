export type CellValue =
	| { type: "text"; value: string }
	/** An identifier such as a tax code or phone number, whose leading zeros or plus sign must survive. */
	| { type: "digits"; value: string }
	/** format is an Excel number format. The default groups thousands. */
	| { type: "number"; value: number; format?: string }
	/** value is 8 for 8%. */
	| { type: "percent"; value: number; format: string }
	/** value is yyyy-mm-dd. */
	| { type: "date"; value: string };

/** CSV ignores the style. The positions that a span covers must be null. */
type CellStyle = { isBold?: boolean; columnSpan?: number; rowSpan?: number };

/** Null is an empty cell. */
export type SpreadsheetCell = (CellValue & CellStyle) | null;

export type Worksheet = {
	/** Unique in its workbook, at most 31 characters, and without any of []\/:*? */
	name: string;
	rows: SpreadsheetCell[][];
	/** The number of top rows that stay visible while scrolling. */
	frozenRowCount?: number;
};
