import type { Rotation } from "@/domain/geometry";
import type { OcrBlock, OcrLine } from "@/domain/ocr";
import { foldText } from "@/domain/text/foldText";

/** Initial consonant, vowels and optional final consonant, without diacritics. */
const VIETNAMESE_SYLLABLE =
	/^([bdhlmrsvx]|[cgkp]h|[cgk]|gi|ng?h?|qu|t[hr]?)(([aeiouy]|[iy]e|o[ae]|u[aeoy]|uye)(ch?|m|n[gh]?|p|t)?|a[iouy]|e[ou]|i[au]|ieu|oa?i|u[iu]|uo[iu])$/;
/** Frequent words and endings of English, French, German and Spanish. */
const EUROPEAN_WORD =
	/^(the|and|for|you|your|with|that|this|from|are|was|not|have|will|our|all|date|name|total|les|des|une|pour|dans|est|der|die|das|und|mit|von|los|las|del|por|para)$|..(tions?|ing|ment|[a-z]ted|ity|ally|[ae]nce|ice|ous|ive|ble|ter|ber|ung|lich|cion|dad)$/;
const MIN_WORD_LENGTH = 3;
const MIN_KNOWN_WORD_COUNT = 4;
/** Text that was recognized upside down also contains a few known words by chance. */
const MIN_KNOWN_WORD_FRACTION = 0.25;
const ROTATIONS: Rotation[] = [0, 90, 180, 270];

function isReadable(lines: readonly OcrLine[]): boolean {
	const words = lines
		.flatMap((line) => foldText(line.text).split(/[\s.,:;()]+/))
		.filter((word) => word.length >= MIN_WORD_LENGTH && /[a-z]/.test(word));
	const knownCount = words.filter((word) => VIETNAMESE_SYLLABLE.test(word) || EUROPEAN_WORD.test(word)).length;
	return knownCount >= Math.max(MIN_KNOWN_WORD_COUNT, words.length * MIN_KNOWN_WORD_FRACTION);
}

/** Returns the rotation after which the words of a line run from left to right. */
function getLineRotation({ words }: OcrLine): Rotation {
	const [first, last] = [words[0].box, words[words.length - 1].box];
	const deltaX = last.x + last.w / 2 - (first.x + first.w / 2);
	const deltaY = last.y + last.h / 2 - (first.y + first.h / 2);
	if (Math.abs(deltaX) >= Math.abs(deltaY)) return deltaX >= 0 ? 0 : 180;
	return deltaY < 0 ? 90 : 270;
}

/**
 * Returns the clockwise rotation that makes the recognized page upright, or null if blocks hold no readable text.
 * An engine either reads rotated text, and then the order of its word boxes shows the direction, or returns noise.
 */
export function inferTextRotation(blocks: readonly OcrBlock[]): Rotation | null {
	const lines = blocks.flatMap((block) => block.lines).filter((line) => line.words.length > 1);
	if (!isReadable(lines)) return null;
	const wordCounts = ROTATIONS.map(
		(rotation) => lines.filter((line) => getLineRotation(line) === rotation).flatMap((line) => line.words).length,
	);
	return ROTATIONS[wordCounts.indexOf(Math.max(...wordCounts))];
}
