import { z } from "zod";

const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/** An axis-aligned rectangle. The origin is at the top left and y increases downward. */
export const rectSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export type Rect = z.infer<typeof rectSchema>;

export const sizeSchema = z.object({ width: z.number().positive(), height: z.number().positive() });
export type Size = z.infer<typeof sizeSchema>;

/** A quadrilateral, clockwise from the top left. */
export const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Corners = z.infer<typeof cornersSchema>;

/** Clockwise degrees. */
export const rotationSchema = z.literal([0, 90, 180, 270]);
export type Rotation = z.infer<typeof rotationSchema>;

/** The whole image, in coordinates normalized to the range 0 to 1. */
export const FULL_FRAME_CORNERS: Corners = [
	{ x: 0, y: 0 },
	{ x: 1, y: 0 },
	{ x: 1, y: 1 },
	{ x: 0, y: 1 },
];

export function addRotations(first: Rotation, second: Rotation): Rotation {
	return ((first + second) % 360) as Rotation;
}

export function rotateSize(size: Size, rotation: Rotation): Size {
	return rotation % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** Returns the largest size with the aspect ratio of content that fits inside bounds. */
export function fitSize(content: Size, bounds: Size): Size {
	"worklet";
	const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
	return { width: content.width * scale, height: content.height * scale };
}

export function scaleRect(rect: Rect, scale: number): Rect {
	"worklet";
	return { x: rect.x * scale, y: rect.y * scale, w: rect.w * scale, h: rect.h * scale };
}

/** Returns the bounding box of rects, which must not be empty. */
export function getBoundingRect(rects: readonly Rect[]): Rect {
	const left = Math.min(...rects.map((rect) => rect.x));
	const top = Math.min(...rects.map((rect) => rect.y));
	const right = Math.max(...rects.map((rect) => rect.x + rect.w));
	const bottom = Math.max(...rects.map((rect) => rect.y + rect.h));
	return { x: left, y: top, w: right - left, h: bottom - top };
}
