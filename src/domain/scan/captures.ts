import { type Capture, type CaptureMode, captureSchema, type Page } from "@/domain/document";
import { addRotations, FULL_FRAME_CORNERS } from "@/domain/geometry";

type CaptureSource = Pick<Capture, "id" | "photoPath" | "photoSize" | "detectedCorners">;

/** Returns a capture with the automatic crop and default edits. */
export function createCapture(source: CaptureSource): Capture {
	return {
		...source,
		corners: source.detectedCorners ?? FULL_FRAME_CORNERS,
		filter: "enhance",
		rotation: 0,
		isRotationManual: false,
		paperFormat: "auto",
		isBlurred: false,
		gutterPosition: null,
		isBackSide: false,
	};
}

/** Applies the user's Rotate action: 90 degrees clockwise. */
export function rotateCapture(capture: Capture): Capture {
	const rotation = addRotations(capture.rotation, 90);
	// The gutter is always vertical. Mirroring it on every second step keeps it in position after 180 degrees.
	const gutterPosition =
		capture.gutterPosition !== null && rotation % 180 === 0 ? 1 - capture.gutterPosition : capture.gutterPosition;
	return { ...capture, rotation, gutterPosition, isRotationManual: true };
}

/** Returns the captures that are processed together: both sides of a card, or else each capture alone. */
export function groupCaptures(captures: readonly Capture[], mode: CaptureMode): Capture[][] {
	const groups: Capture[][] = [];
	for (const capture of captures) {
		const lastGroup = groups.at(-1);
		const followsFrontSide = lastGroup?.length === 1 && !lastGroup[0].isBackSide;
		if (mode === "card" && capture.isBackSide && followsFrontSide) lastGroup.push(capture);
		else groups.push([capture]);
	}
	return groups;
}

/** Returns the number of PDF pages that saving captures produces. */
export function countPages(captures: readonly Capture[], mode: CaptureMode): number {
	const spreadCount = mode === "book" ? captures.filter((capture) => capture.gutterPosition !== null).length : 0;
	return groupCaptures(captures, mode).length + spreadCount;
}

/** Returns each capture of pages once, in page order. */
export function listCaptures(pages: readonly Pick<Page, "captures">[]): Capture[] {
	const captures = pages.flatMap((page) => page.captures);
	return [...new Map(captures.map((capture) => [capture.id, capture])).values()];
}

/** Compares identity and edits. photoPath is ignored, because saving copies the photo to another directory. */
export function areCapturesEqual(left: readonly Capture[], right: readonly Capture[]): boolean {
	// Parsing puts the keys in schema order.
	const serializeCapture = (capture: Capture): string =>
		JSON.stringify(captureSchema.parse({ ...capture, photoPath: "" }));
	return left.map(serializeCapture).join() === right.map(serializeCapture).join();
}
