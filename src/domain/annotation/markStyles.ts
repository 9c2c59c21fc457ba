import type { Size } from "@/domain/geometry";

// These colours are written into PDFs, so they do not follow the theme.
export const INK_COLORS = { black: "#0E0E10", blue: "#1B2FA8", red: "#C4281C", green: "#18794E" };
export const HIGHLIGHTER_COLORS = { yellow: "#FFE066", green: "#9BE8A8", blue: "#9CD8FF", pink: "#FFB3D1" };
export const REDACTION_COLOR = "#000000";

/** In points on an A4 page. */
export const PEN_WIDTHS = { thin: 1.2, medium: 2.5, thick: 5 };

/** A speech bubble in a square of sideLength points. The paths have the syntax of a Drawing. */
export const NOTE_ICON = {
	sideLength: 24,
	bubblePath:
		"M5 1L19 1C21.2 1 23 2.8 23 5L23 14C23 16.2 21.2 18 19 18L11 18L6 23L6 18L5 18C2.8 18 1 16.2 1 14L1 5C1 2.8 2.8 1 5 1",
	linesPath: "M6 7L18 7M6 12L14 12",
	fillColor: "#FFD43B",
	strokeColor: "#8A5200",
	strokeWidth: 1.2,
};

const A4_LONG_SIDE_POINTS = 842;

/** Returns the factor that gives a mark the same apparent size on a card or a poster as on A4. */
export function getMarkScale({ width, height }: Size): number {
	return Math.max(width, height) / A4_LONG_SIDE_POINTS;
}
