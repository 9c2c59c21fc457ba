import type { TFunction } from "i18next";
import type { Capture } from "@/domain/document";
import { countPages } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";

/** A back side whose front is removed becomes a card of its own, so it cannot join another card. */
export function removeCapture(captures: readonly Capture[], captureId: string): Capture[] {
	return captures
		.map((capture, index) => (captures[index - 1]?.id === captureId ? { ...capture, isBackSide: false } : capture))
		.filter((capture) => capture.id !== captureId);
}

/** Names the PDF page, the two pages of a spread or the card side that the capture at captureIndex becomes. */
export function getCaptureLabel(
	t: TFunction,
	{ captures, mode }: Pick<ScanDraft, "captures" | "mode">,
	captureIndex: number,
): string {
	const first = countPages(captures.slice(0, captureIndex), mode) + 1;
	const last = countPages(captures.slice(0, captureIndex + 1), mode);
	if (mode === "card") return t(last < first ? "review.cardBackLabel" : "review.cardFrontLabel", { cardNumber: last });
	return last > first ? t("review.spreadLabel", { first, last }) : t("common.pageNumber", { pageNumber: first });
}
