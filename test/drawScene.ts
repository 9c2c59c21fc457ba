import type { Point } from "@/domain/geometry";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { encodeJpegImage, renderImage, runAndDispose } from "@/imaging/skiaImages";

/** A filled polygon. points are in pixels of a 1000 x 1000 scene. */
type SceneShape = { color: string; points: Point[] };

export const SCENE_SIDE_PIXELS = 1000;

export function createPolygon(color: string, ...points: [number, number][]): SceneShape {
	return { color, points: points.map(([x, y]) => ({ x, y })) };
}

export function createRectangle(color: string, left: number, top: number, right: number, bottom: number): SceneShape {
	return createPolygon(color, [left, top], [right, top], [right, bottom], [left, bottom]);
}

/** Returns a JPEG of shapes, painted in order over backgroundColor. */
export function drawScene(skia: SkiaApi, backgroundColor: string, shapes: SceneShape[]): Uint8Array {
	const scene = renderImage(skia, { width: SCENE_SIDE_PIXELS, height: SCENE_SIDE_PIXELS }, (canvas) => {
		canvas.clear(skia.Color(backgroundColor));
		const paint = skia.Paint();
		for (const { color, points } of shapes) {
			const path = skia.Path.MakeFromSVGString(`M${points.map(({ x, y }) => `${x} ${y}`).join("L")}Z`);
			if (!path) throw new Error(`points ${JSON.stringify(points)} do not form a path`);
			paint.setColor(skia.Color(color));
			canvas.drawPath(path, paint);
		}
	});
	return runAndDispose(scene, (image) => encodeJpegImage(image, 90));
}
