import type { Rotation } from "@/domain/geometry";
import { listOcrLines, type OcrBlock, type OcrLine } from "@/domain/ocr";
import { getRectCenter } from "@/domain/rects";
import { foldText } from "@/domain/text/foldText";
import { createIndexes } from "@/lib/math";
import { findMaximum } from "@/lib/sequences";

/** Initial consonant, vowels and optional final consonant, without diacritics. */
const VIETNAMESE_SYLLABLE =
	/^([bdhlmrsvx]|[cgkp]h|[cgk]|gi|ng?h?|qu|t[hr]?)(([aeiouy]|[iy]e|o[ae]|u[aeoy]|uye)(ch?|m|n[gh]?|p|t)?|a[iouy]|e[ou]|i[au]|ieu|oa?i|u[iu]|uo[iu])$/;
/** The most frequent letter pairs of English, which other languages in the Latin script largely share. */
const COMMON_BIGRAMS = new Set(
	`th he in er an re on at en nd ti es or te of ed is it al ar st to nt ng se ha as ou io le ve co me de hi ri ro ic
	ne ea ra ce li ch ll be ma si om ur ca el ta la ns di fo ho pe ec pr no ct us ac ot il tr ly nc et ut ss so rs un
	lo wa ge ie wh ee wi em ad ol rt po we na ul ni ts mo ow pa im mi ai sh`.split(/\s+/),
);
const MIN_WORD_LENGTH = 3;
const MIN_WORD_COUNT = 5;
/** Text that is recognized upside down has about 10% Vietnamese syllables and 20% common bigrams by chance. */
const MIN_SYLLABLE_FRACTION = 0.4;
const MIN_BIGRAM_FRACTION = 0.45;
const ROTATIONS: Rotation[] = [0, 90, 180, 270];

function isReadable(lines: readonly OcrLine[]): boolean {
	const words = lines
		.flatMap((line) => foldText(line.text).split(/[\s.,:;()]+/))
		.filter((word) => word.length >= MIN_WORD_LENGTH && /[a-z]/.test(word));
	if (words.length < MIN_WORD_COUNT) return false;
	const syllableCount = words.filter((word) => VIETNAMESE_SYLLABLE.test(word)).length;
	const bigrams = words.flatMap((word) => createIndexes(word.length - 1).map((index) => word.slice(index, index + 2)));
	const commonCount = bigrams.filter((bigram) => COMMON_BIGRAMS.has(bigram)).length;
	return syllableCount >= words.length * MIN_SYLLABLE_FRACTION || commonCount >= bigrams.length * MIN_BIGRAM_FRACTION;
}

/** Returns the rotation after which the words of a line run from left to right. */
function getLineRotation({ words }: OcrLine): Rotation {
	const first = getRectCenter(words[0].box);
	const last = getRectCenter(words[words.length - 1].box);
	const deltaX = last.x - first.x;
	const deltaY = last.y - first.y;
	if (Math.abs(deltaX) >= Math.abs(deltaY)) return deltaX >= 0 ? 0 : 180;
	return deltaY < 0 ? 90 : 270;
}

/**
 * Returns the clockwise rotation that makes the recognized page upright, or null if blocks hold no readable text.
 * An engine either reads rotated text, and then the order of its word boxes shows the direction, or returns noise.
 */
export function inferTextRotation(blocks: readonly OcrBlock[]): Rotation | null {
	const lines = listOcrLines(blocks).filter((line) => line.words.length > 1);
	if (!isReadable(lines)) return null;
	return findMaximum(
		ROTATIONS,
		(rotation) => lines.filter((line) => getLineRotation(line) === rotation).flatMap((line) => line.words).length,
	);
}
