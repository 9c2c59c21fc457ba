import type { Rect } from "@/domain/geometry";

/** Content that the user may want to redact. rects are in display space and include their padding. */
export type RedactionCandidate = {
	kind: "match" | "phone" | "email" | "idNumber" | "taxCode" | "qrCode" | "machineReadableZone";
	text: string;
	pageIndex: number;
	rects: Rect[];
};
