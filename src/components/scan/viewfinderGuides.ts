import type { CaptureMode } from "@/domain/document";
import { type Corners, FULL_FRAME_CORNERS, fitSize, type Size } from "@/domain/geometry";

/** The coordinate space of the viewfinder's overlays. It has the camera's aspect ratio and scales to the view. */
export const VIEWFINDER_SIZE: Size = { width: 390, height: 520 };

/** Leaves room for the controls above the guide and the status capsule below it. */
const GUIDE_BOUNDS: Size = { width: 326, height: 356 };

const A4_PORTRAIT: Size = { width: 210, height: 297 };
const SUBJECT_SIZES_MM: Record<CaptureMode, Size> = {
	document: A4_PORTRAIT,
	card: { width: 85.6, height: 54 },
	invoice: A4_PORTRAIT,
	table: A4_PORTRAIT,
	book: { width: 297, height: 210 },
	whiteboard: { width: 1200, height: 900 },
};

/** Returns the normalized corners of a centred rectangle in the shape of the mode's usual subject. */
export function getGuideCorners(mode: CaptureMode): Corners {
	const { width, height } = fitSize(SUBJECT_SIZES_MM[mode], GUIDE_BOUNDS);
	return FULL_FRAME_CORNERS.map(({ x, y }) => ({
		x: 0.5 + ((x - 0.5) * width) / VIEWFINDER_SIZE.width,
		y: 0.5 + ((y - 0.5) * height) / VIEWFINDER_SIZE.height,
	})) as Corners;
}
