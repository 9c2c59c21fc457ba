import type { JobContext } from "@/domain/job";
import { createTimeSlicer } from "@/lib/createTimeSlicer";

/** Converts pages one at a time. Between pages it reports progress, lets the UI run and observes cancellation. */
export async function mapPages<SourcePage, Result>(
	pages: readonly SourcePage[],
	{ signal, reportProgress }: JobContext,
	convertPage: (page: SourcePage) => Result | Promise<Result>,
): Promise<Result[]> {
	const yieldIfDue = createTimeSlicer(signal);
	const results: Result[] = [];
	reportProgress(0, pages.length);
	for (const page of pages) {
		results.push(await convertPage(page));
		reportProgress(results.length, pages.length);
		await yieldIfDue();
	}
	return results;
}
