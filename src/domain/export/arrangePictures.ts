import type { Rect } from "@/domain/geometry";
import { getOverlapArea, getOverlapSize, inflateRect } from "@/domain/rects";
import { findMaximum } from "@/lib/sequences";
import type { FlowElement } from "./arrangeFlow";
import type { Picture } from "./Picture";

/** A picture's box has a blank edge, which may touch the text around it. */
const OVERLAP_TOLERANCE_POINTS = 5;

export type InlinePicture = Picture & { kind: "picture"; isInTextColumn: boolean };

/** It moves with anchor, and keeps its printed distance from it. */
export type FloatingPicture = Picture & { anchor: FlowElement | InlinePicture; isBehindText: boolean };

function listTextBoxes(element: FlowElement): Rect[] {
	return element.kind === "paragraph" ? element.lines.map(({ box }) => box) : [element.box];
}

function isInTextColumn(element: FlowElement | InlinePicture): boolean {
	return element.kind !== "sideBySide" && element.isInTextColumn;
}

/** Returns the index after the nearest element above box in the same column, or 0 if there is none. */
function findInsertionIndex(flow: readonly (FlowElement | InlinePicture)[], box: Rect): number {
	const elementsAbove = flow.filter(
		(element) => element.box.y < box.y && (!isInTextColumn(element) || getOverlapSize(element.box, box).width > 0),
	);
	return elementsAbove.length > 0 ? flow.indexOf(findMaximum(elementsAbove, (element) => element.box.y)) + 1 : 0;
}

/** A picture with nothing on it or beside it in its column joins the flow. The others float. */
export function arrangePictures(
	textFlow: readonly FlowElement[],
	pictures: readonly Picture[],
): { flow: (FlowElement | InlinePicture)[]; floatingPictures: FloatingPicture[] } {
	const flow: (FlowElement | InlinePicture)[] = [...textFlow];
	const floatingPictures: FloatingPicture[] = [];
	// The tallest picture of a row reserves the space for the others.
	for (const picture of [...pictures].sort((first, second) => second.box.h - first.box.h)) {
		const box = inflateRect(picture.box, -OVERLAP_TOLERANCE_POINTS);
		const coveredElement = textFlow.find((element) =>
			listTextBoxes(element).some((textBox) => getOverlapArea(textBox, box) > 0),
		);
		const neighbors = flow.filter((element) => getOverlapSize(element.box, box).height > 0);
		const anchor = coveredElement ?? neighbors.find((element) => !isInTextColumn(element));
		// A table cannot wrap around a picture, and would move below it.
		const isBehindText = coveredElement !== undefined || neighbors.some(({ kind }) => kind !== "paragraph");
		if (anchor) floatingPictures.push({ ...picture, anchor, isBehindText });
		else
			flow.splice(findInsertionIndex(flow, box), 0, {
				...picture,
				kind: "picture",
				isInTextColumn: neighbors.length > 0,
			});
	}
	return { flow, floatingPictures };
}
