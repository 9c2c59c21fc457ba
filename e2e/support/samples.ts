import type { Page } from "@playwright/test";
import type { SampleName } from "../../dev/samples/sampleDocuments";

/** Adds the named samples, or all of them, to the library and returns their records. */
export function loadSampleDocuments(page: Page, names?: SampleName[]) {
	return page.evaluate((sampleNames) => window.previewApi.loadSampleDocuments(sampleNames), names);
}
