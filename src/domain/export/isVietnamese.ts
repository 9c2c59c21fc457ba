import type { Page } from "@/domain/document";

const VIETNAMESE_LETTER = /[ĐđƠơƯưẠ-ỹ]/g;
const SAMPLE_LENGTH = 5000;
/** These letters are about 15% of Vietnamese prose, and far less of foreign text that has Vietnamese names. */
const MIN_LETTER_SHARE = 0.02;

export function isVietnamese(pages: readonly Pick<Page, "ocrText">[]): boolean {
	const sample = pages
		.map((page) => page.ocrText.replace(/[\d\s.,]/g, ""))
		.join("")
		.slice(0, SAMPLE_LENGTH);
	return (sample.match(VIETNAMESE_LETTER)?.length ?? 0) > MIN_LETTER_SHARE * sample.length;
}
