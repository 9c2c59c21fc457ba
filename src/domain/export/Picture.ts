import type { Rect, Rotation } from "@/domain/geometry";

/** A photo, chart, logo, stamp or signature on a page. box is in points. */
export type Picture = {
	box: Rect;
	jpegBytes: Uint8Array;
	/** The clockwise rotation that makes jpegBytes fill box. */
	rotation?: Rotation;
	/** The words that jpegBytes shows, such as the labels of a chart. */
	text?: string;
};
