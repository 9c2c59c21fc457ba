import type { CaptureMode } from "@/domain/document";
import type { TestServices } from "./createTestServices";
import { addTestDraft, saveTestDraft } from "./scanDrafts";

/** Scans one photo per entry of pageTexts, which the OCR fake then recognizes, and returns the saved documents. */
export async function scanTexts(services: TestServices, mode: CaptureMode, pageTexts: string[]) {
	const { id } = await addTestDraft(services, { mode, photoCount: pageTexts.length });
	return saveTestDraft(services, id, {
		reportProgress: (pageIndex) => {
			services.platform.ocr.text = pageTexts[pageIndex];
		},
	});
}
