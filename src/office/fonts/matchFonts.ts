import type { Page } from "@/domain/document";
import { isVietnamese } from "@/domain/export/isVietnamese";
import { getWidth } from "@/domain/layout/bounds";
import { collectWords } from "@/domain/layout/collectWords";
import type { HorizontalRange } from "@/domain/layout/LayoutElement";
import { clampNumber, getMedian, sumNumbers } from "@/lib/math";
import { findMaximum, getWeightedQuantile, mapAdjacent } from "@/lib/sequences";
import { type FontFamily, measureTextWidthEm, type Typeface } from "./measureText";

const FONT_FAMILIES: readonly FontFamily[] = ["Times New Roman", "Arial"];
const FAMILY_SAMPLE_PAGE_COUNT = 3;
/** Neighbouring words that differ by more than this share have different fonts. */
const MAX_WORD_ERROR = 0.15;
const MIN_BOLD_WORD_COUNT = 3;
const MAX_BOLD_ERROR = 0.008;
/** The OCR box of a shorter text is much narrower than its advance. */
const MIN_MEASURABLE_LENGTH = 4;
/** Keeps letter-spaced text from becoming huge. */
const MAX_SIZE_TO_HEIGHT_RATIO = 1.25;
const BODY_SIZE_TOLERANCE = 0.06;
const MIN_FONT_SIZE = 2;
const MAX_FONT_SIZE = 400;

type MeasuredWord = HorizontalRange & { text: string };

/** A line or paragraph. fontSize is the estimate from its height, which diacritics and OCR make imprecise. */
export type TextSample = { words: readonly MeasuredWord[]; fontSize: number };

/** size is in points, in steps of 0.5. */
export type Font = Typeface & { size: number };

/** languageTag selects the spelling dictionary. */
export type DocumentStyle = { family: FontFamily; languageTag: string | undefined };

function measureWordSizes(words: readonly MeasuredWord[], typeface: Typeface): number[] {
	return words.map((word) => Math.max(getWidth(word) / measureTextWidthEm(word.text, typeface), MIN_FONT_SIZE));
}

/** In the typeface that was printed, neighbouring words imply the same size, so the error is near 0. */
function measureError(words: readonly MeasuredWord[], typeface: Typeface): number {
	const errors = mapAdjacent(measureWordSizes(words, typeface), (previous, next) =>
		Math.min(Math.abs(next / previous - 1), MAX_WORD_ERROR),
	);
	return sumNumbers(errors) / Math.max(errors.length, 1);
}

function isBoldText(words: readonly MeasuredWord[], family: FontFamily): boolean {
	if (words.length < MIN_BOLD_WORD_COUNT) return false;
	const boldError = measureError(words, { family, isBold: true });
	return boldError <= MAX_BOLD_ERROR && 2 * boldError < measureError(words, { family, isBold: false });
}

function countCharacters({ words }: TextSample): number {
	return sumNumbers(words.map((word) => word.text.length));
}

/** Word boxes name no font, so the family is the one whose advances best explain their widths. */
export function matchDocumentStyle(pages: readonly Pick<Page, "ocrText" | "ocrBlocks">[]): DocumentStyle {
	const samplePages = pages.filter((page) => page.ocrText !== "").slice(0, FAMILY_SAMPLE_PAGE_COUNT);
	const words = samplePages.flatMap((page) => collectWords(page.ocrBlocks).flat());
	return {
		family: findMaximum(FONT_FAMILIES, (family) => -measureError(words, { family, isBold: false })),
		languageTag: isVietnamese(samplePages) ? "vi-VN" : undefined,
	};
}

/** Returns for each sample of one page the font of family in which its words are as wide as they were printed. */
export function matchFonts(samples: readonly TextSample[], family: FontFamily): Font[] {
	const matches = samples.map((sample) => {
		const isBold = isBoldText(sample.words, family);
		const widthSize = getMedian(measureWordSizes(sample.words, { family, isBold }));
		const size = Math.min(widthSize, MAX_SIZE_TO_HEIGHT_RATIO * sample.fontSize);
		return { isBold, size, heightSize: Math.max(sample.fontSize, MIN_FONT_SIZE), length: countCharacters(sample) };
	});
	const getBodyValue = (getValue: (match: (typeof matches)[number]) => number): number =>
		getWeightedQuantile(matches, 0.5, getValue, (match) => match.length);
	const bodySize = getBodyValue((match) => match.size);
	const heightScale = getBodyValue((match) => match.size / match.heightSize);

	return matches.map(({ isBold, size, heightSize, length }) => {
		const measuredSize = length >= MIN_MEASURABLE_LENGTH ? size : heightScale * heightSize;
		const uniformSize = Math.abs(measuredSize - bodySize) <= BODY_SIZE_TOLERANCE * bodySize ? bodySize : measuredSize;
		return { family, isBold, size: clampNumber(Math.round(2 * uniformSize) / 2, MIN_FONT_SIZE, MAX_FONT_SIZE) };
	});
}
