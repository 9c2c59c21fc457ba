import { z } from "zod";
import { getBoundingRect, type Point, type Rect, sizeSchema } from "@/domain/geometry";
import { inflateRect } from "@/domain/rects";
import { clampNumber } from "@/lib/math";

export const colorSchema = z.string().regex(/^#[\dA-F]{6}$/);

/** Pen strokes with round caps. svgPath has only absolute M, L and C commands, and lies within pathSize. */
export const drawingSchema = z.object({
	svgPath: z.string().regex(/^M[MLC\d. -]+$/),
	pathSize: sizeSchema,
	strokeWidth: z.number().positive(),
	color: colorSchema,
});
export type Drawing = z.infer<typeof drawingSchema>;

export type Pen = Pick<Drawing, "strokeWidth" | "color">;

function interpolatePoints(start: Point, end: Point, fraction: number): Point {
	return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function formatPoints(...points: Point[]): string {
	return points.map(({ x, y }) => `${Number(x.toFixed(2))} ${Number(y.toFixed(2))}`).join(" ");
}

/** Returns a quadratic B-spline of points, written as cubic curves because PDF has no others. One point is a dot. */
export function createStrokePath(points: readonly Point[]): string {
	const [firstPoint, secondPoint = firstPoint] = points;
	const curves = points.slice(1, -1).map((point, previousIndex) => {
		const nextPoint = points[previousIndex + 2];
		return `C${formatPoints(
			interpolatePoints(point, points[previousIndex], 1 / 6),
			interpolatePoints(point, nextPoint, 1 / 6),
			interpolatePoints(point, nextPoint, 1 / 2),
		)}`;
	});
	const start = `M${formatPoints(firstPoint)}L${formatPoints(interpolatePoints(firstPoint, secondPoint, 1 / 2))}`;
	return `${start}${curves.join("")}L${formatPoints(points[points.length - 1])}`;
}

/** Returns the ends of the spline of points, and the points at which it turns back on either axis. */
function listExtremePoints(points: readonly Point[]): Point[] {
	const turningPoints = points.slice(1, -1).flatMap((control, previousIndex) => {
		const start = interpolatePoints(control, points[previousIndex], 1 / 2);
		const end = interpolatePoints(control, points[previousIndex + 2], 1 / 2);
		return (["x", "y"] as const).map((axis) => {
			const curvature = start[axis] - 2 * control[axis] + end[axis];
			const fraction = curvature === 0 ? 0 : clampNumber((start[axis] - control[axis]) / curvature, 0, 1);
			return interpolatePoints(
				interpolatePoints(start, control, fraction),
				interpolatePoints(control, end, fraction),
				fraction,
			);
		});
	});
	return [points[0], ...turningPoints, points[points.length - 1]];
}

/** Returns the area that strokes cover, and a drawing whose origin is its top left corner. strokes must not be empty. */
export function createDrawing(strokes: readonly (readonly Point[])[], pen: Pen): { drawing: Drawing; rect: Rect } {
	const centerLineRect = getBoundingRect(strokes.flatMap(listExtremePoints).map(({ x, y }) => ({ x, y, w: 0, h: 0 })));
	const rect = inflateRect(centerLineRect, pen.strokeWidth / 2);
	const svgPath = strokes
		.map((points) => createStrokePath(points.map(({ x, y }) => ({ x: x - rect.x, y: y - rect.y }))))
		.join("");
	return { rect, drawing: { ...pen, svgPath, pathSize: { width: rect.w, height: rect.h } } };
}
