import type { Capture } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { areCapturesEqual, countPages, groupCaptures, listCaptures } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import type { AppServices } from "@/services/AppServices";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { commitCheckpoint, readCheckpoint, type ScannedPage, scannedPageSchema } from "./checkpointFiles";
import { composeCardPage } from "./composeCardPage";
import { getDraftDirectory } from "./draftFiles";
import { scanCapture } from "./scanCapture";

/** Returns the current pages of the document that draft edits. */
async function readSavedPages({ documents }: AppServices, draft: ScanDraft): Promise<ScannedPage[]> {
	if (draft.editedDocumentId === null) return [];
	return (await documents.readPages(draft.editedDocumentId)).map((page) => scannedPageSchema.parse(page));
}

/** Returns the pages among savedPages that were made from exactly the captures of group, or null. */
function findUnchangedPages(savedPages: readonly ScannedPage[], group: readonly Capture[]): ScannedPage[] | null {
	const pages = savedPages.filter((page) => page.captures[0].id === group[0].id);
	return areCapturesEqual(listCaptures(pages), group) ? pages : null;
}

async function prepareGroupPages(
	{ platform }: AppServices,
	{ id: draftId, mode }: ScanDraft,
	group: readonly Capture[],
	signal: AbortSignal,
): Promise<ScannedPage[]> {
	const outputDirectory = `${getDraftDirectory(draftId)}/${mode}-${group[0].id}`;
	const checkpoint = await readCheckpoint(platform.files, outputDirectory);
	if (checkpoint && areCapturesEqual(checkpoint.captures, group)) return checkpoint.pages;
	await platform.files.deletePath(outputDirectory);
	await assertFreeSpace(platform.files);
	const scans: ScannedPage[] = [];
	for (const capture of group) scans.push(...(await scanCapture(platform, capture, { mode, outputDirectory, signal })));
	const pages = mode === "card" ? [await composeCardPage(platform, scans, outputDirectory)] : scans;
	await commitCheckpoint(platform.files, outputDirectory, { captures: [...group], pages });
	return pages;
}

/** Returns every page of draft. Pages that an interrupted save or the edited document already holds are reused. */
export async function prepareDraftPages(
	services: AppServices,
	draft: ScanDraft,
	{ signal, reportProgress }: JobContext,
): Promise<ScannedPage[]> {
	const pageCount = countPages(draft.captures, draft.mode);
	const savedPages = await readSavedPages(services, draft);
	const pages: ScannedPage[] = [];
	for (const group of groupCaptures(draft.captures, draft.mode)) {
		reportProgress(pages.length, pageCount);
		pages.push(...(findUnchangedPages(savedPages, group) ?? (await prepareGroupPages(services, draft, group, signal))));
	}
	reportProgress(pageCount, pageCount);
	return pages;
}
