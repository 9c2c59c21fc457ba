import type { Size } from "@/domain/geometry";
import { createIndexes, sumNumbers } from "@/lib/math";
import type { TextStamp } from "./TextStamp";

export type WatermarkOptions = Pick<TextStamp, "text" | "color" | "opacity"> & {
	layout: "diagonal" | "horizontal" | "tiled";
	/** From 0 to 1. At 1, the text is as large as fits. */
	scale: number;
};

/** Inter's capital height, as a fraction of the font size. */
const CAP_HEIGHT = 0.73;
const MAX_FILL_SHARE = 0.85;
/** Limits the size of a very short text, as a share of the shorter side. */
const MAX_FONT_SIZE_SHARE = 0.3;
const TILES_PER_SHORT_SIDE = 3;
const MAX_TILES_PER_SIDE = 30;
const TILE_ANGLE_RADIANS = Math.PI / 6;
/** Chinese, Japanese and Korean characters and emoji have this code point or a later one. */
const FIRST_FULL_WIDTH_CHARACTER = "\u2E80";

/** Approximates Inter's advance as a fraction of the font size, so that a preview needs no font file. */
function estimateCharacterWidth(character: string): number {
	if (/[MWmw@%—]/.test(character) || character >= FIRST_FULL_WIDTH_CHARACTER) return 1;
	if (/[ .,:;'!Iijl]/.test(character)) return 0.3;
	return character === character.toLowerCase() ? 0.6 : 0.72;
}

function fitFontSize(text: string, angleRadians: number, { width, height }: Size): number {
	const textWidth = sumNumbers([...text].map(estimateCharacterWidth));
	const [cosine, sine] = [Math.cos(angleRadians), Math.sin(angleRadians)];
	return Math.min(
		(MAX_FILL_SHARE * width) / (textWidth * cosine + sine),
		(MAX_FILL_SHARE * height) / (textWidth * sine + cosine),
		MAX_FONT_SIZE_SHARE * Math.min(width, height),
	);
}

/** Returns one stamp at the centre of the page, or at the centre of each tile. */
export function layOutWatermark(
	{ layout, scale, color, opacity, ...options }: WatermarkOptions,
	pageSize: Size,
): TextStamp[] {
	const text = options.text.normalize("NFC").replace(/\s+/g, " ").trim();
	if (text === "") return [];
	const tileSide = Math.min(pageSize.width, pageSize.height) / TILES_PER_SHORT_SIDE;
	const [columnCount, rowCount] = [pageSize.width, pageSize.height].map((side) =>
		layout === "tiled" ? Math.min(Math.round(side / tileSide), MAX_TILES_PER_SIDE) : 1,
	);
	const cell = { width: pageSize.width / columnCount, height: pageSize.height / rowCount };
	const angleRadians = { diagonal: Math.atan2(cell.height, cell.width), horizontal: 0, tiled: TILE_ANGLE_RADIANS }[
		layout
	];
	const fontSize = scale * fitFontSize(text, angleRadians, cell);
	const baselineOffset = (CAP_HEIGHT * fontSize) / 2;
	return createIndexes(columnCount * rowCount).map((index) => ({
		text,
		x: ((index % columnCount) + 0.5) * cell.width + baselineOffset * Math.sin(angleRadians),
		y: (Math.floor(index / columnCount) + 0.5) * cell.height + baselineOffset * Math.cos(angleRadians),
		textAnchor: "middle",
		fontSize,
		angleDegrees: (-angleRadians * 180) / Math.PI,
		color,
		opacity,
	}));
}
