import type { Annotation } from "@/domain/annotation/Annotation";
import type { Page } from "@/domain/document";
import { filterOcrWords } from "@/domain/filterOcrWords";
import { getOverlapArea } from "@/domain/rects";
import { getRedactionRects, isWordCovered, listCoveredPhrases } from "@/domain/redaction/coveredWords";
import { findMachineReadableZones, findPersonalData } from "@/domain/redaction/findPersonalData";
import { findTextCandidates } from "@/domain/redaction/findTextCandidates";
import type { RedactionCandidate } from "@/domain/redaction/RedactionCandidate";
import { compactText, containsRedactedTerm, createRedactedTerms } from "@/domain/redaction/redactedTerms";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import type { AppServices } from "@/services/AppServices";
import { findQrCodes } from "./findQrCodes";
import { readVisibleBlocks } from "./readVisibleBlocks";

/** OCR and QR decoding are slow, so they run only on pages this close to a redaction. */
const MAX_DECODED_PAGE_DISTANCE = 1;
const MIN_REDACTED_AREA_SHARE = 0.95;
const MIN_REPEATED_PHRASE_LENGTH = 3;

/** pages are all pages of the document, with their text. */
export type MarkedPages = { pages: readonly Page[]; annotations: readonly Annotation[] };

function isRedacted({ pageIndex, rects }: RedactionCandidate, annotations: readonly Annotation[]): boolean {
	return rects.every((rect) =>
		getRedactionRects(annotations, pageIndex).some(
			(redactionRect) => getOverlapArea(rect, redactionRect) >= rect.w * rect.h * MIN_REDACTED_AREA_SHARE,
		),
	);
}

/** Returns the candidates of all pages that have no redaction yet. */
async function collectCandidates(
	{ pages, annotations }: MarkedPages,
	findOnPage: (page: Page) => RedactionCandidate[] | Promise<RedactionCandidate[]>,
	signal: AbortSignal | undefined,
): Promise<RedactionCandidate[]> {
	const yieldIfDue = createTimeSlicer(signal);
	const candidates: RedactionCandidate[] = [];
	for (const page of pages) {
		await yieldIfDue();
		candidates.push(...(await findOnPage(page)).filter((candidate) => !isRedacted(candidate, annotations)));
	}
	return candidates;
}

/** Returns the matches of queryText or, if it is blank, the personal data. */
export function searchCandidates(
	source: MarkedPages,
	queryText: string,
	signal?: AbortSignal,
): Promise<RedactionCandidate[]> {
	const isBlank = queryText.trim() === "";
	return collectCandidates(
		source,
		(page) => (isBlank ? findPersonalData(page) : findTextCandidates(page, [queryText])),
		signal,
	);
}

function isNearRedaction({ index }: Page, annotations: readonly Annotation[]): boolean {
	return annotations.some(({ kind, page }) => kind === "redact" && Math.abs(page - index) <= MAX_DECODED_PAGE_DISTANCE);
}

/** Returns the QR codes, machine-readable zones and unmarked text that repeat a redacted value. */
export async function findRepetitions(
	services: AppServices,
	source: MarkedPages,
	signal: AbortSignal,
): Promise<RedactionCandidate[]> {
	const { annotations } = source;
	const pages = [...source.pages];
	for (const page of source.pages.filter((candidate) => isNearRedaction(candidate, annotations))) {
		const rects = getRedactionRects(annotations, page.index);
		pages[page.index] = { ...page, ocrBlocks: await readVisibleBlocks(services, page, rects, signal) };
	}
	const phrases = pages.flatMap((page) =>
		listCoveredPhrases(page.ocrBlocks, getRedactionRects(annotations, page.index)),
	);
	const terms = createRedactedTerms(phrases, "");
	const phraseTexts = phrases
		.map((words) => words.join(" "))
		.filter((text) => compactText(text).length >= MIN_REPEATED_PHRASE_LENGTH);
	const phrasesByCompactText = new Map(phraseTexts.map((text) => [compactText(text), text]));

	async function findOnPage(page: Page): Promise<RedactionCandidate[]> {
		const qrCodes =
			isNearRedaction(page, annotations) && terms.length > 0 ? await findQrCodes(services, page, signal) : [];
		const codes = [...qrCodes, ...findMachineReadableZones(page)].filter(({ text }) =>
			containsRedactedTerm(text, terms),
		);
		const rects = getRedactionRects(annotations, page.index);
		const ocrBlocks = filterOcrWords(page.ocrBlocks, (word) => !isWordCovered(word, rects));
		const matches = findTextCandidates({ index: page.index, ocrBlocks }, [...phrasesByCompactText.values()]);
		return [...codes, ...matches.filter(({ text }) => phrasesByCompactText.has(compactText(text)))];
	}
	return collectCandidates({ pages, annotations }, findOnPage, signal);
}
