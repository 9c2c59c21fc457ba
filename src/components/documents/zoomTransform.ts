import type { Point, Size } from "@/domain/geometry";
import { clampNumber } from "@/lib/math";

const MAX_SCALE = 5;

/** x and y are the offset of the content's centre from the viewport's centre, in dp. */
export type ZoomTransform = Point & { scale: number };
export type ZoomBounds = { contentSize: Size; viewportSize: Size };

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

/** Moves the content by change until its edge meets the viewport's. Content smaller than the viewport stays centred. */
export function panTransform(transform: ZoomTransform, change: Point, bounds: ZoomBounds): ZoomTransform {
	"worklet";
	const { scale } = transform;
	const maxX = Math.max(bounds.contentSize.width * scale - bounds.viewportSize.width, 0) / 2;
	const maxY = Math.max(bounds.contentSize.height * scale - bounds.viewportSize.height, 0) / 2;
	return {
		x: clampNumber(transform.x + change.x, -maxX, maxX),
		y: clampNumber(transform.y + change.y, -maxY, maxY),
		scale,
	};
}

/** Multiplies the scale by factor and keeps the content under focalPoint, in viewport coordinates, stationary. */
export function scaleTransform(
	transform: ZoomTransform,
	factor: number,
	focalPoint: Point,
	bounds: ZoomBounds,
): ZoomTransform {
	"worklet";
	const scale = clampNumber(transform.scale * factor, 1, MAX_SCALE);
	const growth = scale / transform.scale - 1;
	const change = {
		x: (bounds.viewportSize.width / 2 + transform.x - focalPoint.x) * growth,
		y: (bounds.viewportSize.height / 2 + transform.y - focalPoint.y) * growth,
	};
	return panTransform({ ...transform, scale }, change, bounds);
}
