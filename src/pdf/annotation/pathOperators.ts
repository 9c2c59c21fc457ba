import { colorString, colorToComponents } from "@cantoo/pdf-lib";
import type { Pen } from "@/domain/annotation/Drawing";
import { formatOperands } from "@/pdf/content/drawOnPage";

export function getColorComponents(color: string): number[] {
	return colorToComponents(colorString(color).rgb);
}

/** Selects the pen's colour and width, with round caps and joins. */
export function createPenOperators({ color, strokeWidth }: Pen): string {
	return `${formatOperands(getColorComponents(color))} RG ${formatOperands([strokeWidth])} w 1 J 1 j`;
}

/** The M, L and C commands of svgPath are PDF's m, l and c operators, which follow their operands. */
export function createPathOperators(svgPath: string): string {
	return svgPath.replace(
		/([MLC])([^MLC]+)/g,
		(_, command: string, operands: string) => `${operands} ${command.toLowerCase()}\n`,
	);
}
