import type { ReactNode } from "react";
import { PixelRatio, View } from "react-native";
import { OverflowRow } from "@/components/ui/OverflowRow";
import { isNumeric } from "@/domain/layout/textPatterns";
import { sliceRanges } from "@/domain/search/textRanges";
import { clampNumber, sumNumbers } from "@/lib/math";
import { useIsInVault } from "@/stores/vaultHooks";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { HighlightedText, type TextHighlight } from "./HighlightedText";

/** The width of a digit in the caption style, which is wider than an average letter. */
const CHARACTER_WIDTH_DP = 8.4;
const MIN_COLUMN_CHARACTERS = 3;
const MAX_COLUMN_CHARACTERS = 16;

type TableCell = { text: string; start: number };

/** start is a cell's offset in the table's text, where one separator follows each cell. */
function addCellOffsets(rows: readonly string[][]): TableCell[][] {
	let nextStart = 0;
	return rows.map((cells) =>
		cells.map((text) => {
			const start = nextStart;
			nextStart += text.length + 1;
			return { text, start };
		}),
	);
}

function getColumnWidths(rows: readonly string[][]): number[] {
	return rows[0].map((_, columnIndex) => {
		const maxLength = Math.max(...rows.map((cells) => cells[columnIndex].length));
		const characterCount = clampNumber(maxLength, MIN_COLUMN_CHARACTERS, MAX_COLUMN_CHARACTERS);
		return Math.ceil(characterCount * CHARACTER_WIDTH_DP * PixelRatio.getFontScale()) + SPACING.xl;
	});
}

/** A grid that scrolls horizontally when it is wider than its parent. ranges are offsets in its tab-separated text. */
export function TextTable({
	rows,
	ranges,
}: {
	rows: readonly string[][];
	ranges: readonly TextHighlight[];
}): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const isInVault = useIsInVault();
	const columnWidths = getColumnWidths(rows);
	const cellRows = addCellOffsets(rows);

	function getActiveColumnCenterX(): number {
		const activeRange = ranges.find((range) => range.isActive);
		if (!activeRange) return 0;
		const cellIndex = cellRows.flat().findIndex(({ start, text }) => activeRange.start < start + text.length);
		const columnIndex = Math.max(cellIndex, 0) % columnWidths.length;
		return sumNumbers(columnWidths.slice(0, columnIndex)) + columnWidths[columnIndex] / 2;
	}

	/** A header is aligned like the cell below it. */
	function isRightAligned(rowIndex: number, columnIndex: number): boolean {
		const isHeader = rowIndex === 0 && rows.length > 1;
		return isNumeric(rows[isHeader ? 1 : rowIndex][columnIndex]);
	}

	return (
		<View style={styles.frame}>
			<OverflowRow background="cardBackground" centerX={getActiveColumnCenterX()} contentStyle={styles.fill}>
				<View role="table" style={[styles.fill, { width: sumNumbers(columnWidths) }]}>
					{cellRows.map((cells, rowIndex) => (
						<View
							key={cells[0].start}
							role="row"
							style={[styles.row, rowIndex === 0 ? styles.firstRow : styles.laterRow]}
						>
							{cells.map(({ text, start }, columnIndex) => (
								<View
									key={start}
									role="cell"
									style={[styles.cell, columnIndex > 0 && styles.laterCell, { width: columnWidths[columnIndex] }]}
								>
									<HighlightedText
										selectable={!isInVault}
										variant={rowIndex === 0 ? "captionStrong" : "caption"}
										text={text}
										ranges={sliceRanges(ranges, start, text.length)}
										style={isRightAligned(rowIndex, columnIndex) && styles.number}
									/>
								</View>
							))}
						</View>
					))}
				</View>
			</OverflowRow>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	frame: { overflow: "hidden", borderRadius: RADIUS.small, borderWidth: 1, borderColor: colors.outline },
	fill: { flexGrow: 1 },
	row: { flexDirection: "row" },
	firstRow: { backgroundColor: colors.iconBackground },
	laterRow: { borderTopWidth: 1, borderTopColor: colors.outline },
	cell: { flexGrow: 1, padding: SPACING.sm },
	laterCell: { borderLeftWidth: 1, borderLeftColor: colors.outline },
	number: { textAlign: "right" },
}));
