import { AppError } from "@/domain/AppError";
import type { Annotation } from "@/domain/annotation/Annotation";
import { listPathPoints } from "@/domain/annotation/markGeometry";
import type { Rect } from "@/domain/geometry";
import { containsPoint, getOverlapArea } from "@/domain/rects";
import { getRedactionRects } from "./coveredWords";

function hasContentIn(annotation: Annotation, rect: Rect): boolean {
	if (annotation.kind === "highlight") return false;
	if (getOverlapArea(annotation.rect, rect) === 0) return false;
	if (annotation.kind !== "ink" && annotation.kind !== "signature") return true;
	return listPathPoints(annotation).some((point) => containsPoint(rect, point));
}

/** New marks are vectors above the redacted image, so one inside a box would look removed and still be extractable. */
export function assertMarksUncovered(annotations: readonly Annotation[]): void {
	const coveredMark = annotations
		.filter(({ kind }) => kind !== "redact")
		.find((mark) => getRedactionRects(annotations, mark.page).some((rect) => hasContentIn(mark, rect)));
	if (!coveredMark) return;
	throw new AppError(
		"redactionCoversMark",
		`A redaction on pageIndex ${coveredMark.page} overlaps a ${coveredMark.kind} annotation`,
		{
			values: { pageNumber: coveredMark.page + 1 },
		},
	);
}
