import type { Point } from "@/domain/geometry";

/**
 * One line of Inter Regular on a page, in display space. The fields are those of SVG text, so a preview draws a stamp
 * as a <Text> with the transform `rotate(angleDegrees x y)`.
 */
export type TextStamp = Point & {
	text: string;
	/** The part of the baseline that is at x and y. */
	textAnchor: "start" | "middle" | "end";
	fontSize: number;
	/** Clockwise. */
	angleDegrees: number;
	/** "#RRGGBB". */
	color: string;
	opacity: number;
};
