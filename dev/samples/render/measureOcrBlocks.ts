import type { Page } from "@playwright/test";
import { getBoundingRect } from "@/domain/geometry";
import type { OcrBlock, OcrLine, OcrWord } from "@/domain/ocr";

const TEXT_BLOCK_SELECTOR = "h1, h2, h3, p, th, td, footer";

/** Runs in the browser. Returns the words of each element. */
function measureWords(elements: Element[]): OcrWord[][] {
	return elements.map((element) => {
		const words: OcrWord[] = [];
		const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
		while (walker.nextNode()) {
			const textNode = walker.currentNode as Text;
			for (const match of textNode.data.matchAll(/\S+/g)) {
				const range = new Range();
				range.setStart(textNode, match.index);
				range.setEnd(textNode, match.index + match[0].length);
				const { x, y, width, height } = range.getBoundingClientRect();
				words.push({ text: match[0], box: { x, y, w: width, h: height } });
			}
		}
		return words;
	});
}

function groupLines(words: OcrWord[]): OcrLine[] {
	const wordsByLine: OcrWord[][] = [];
	for (const [index, word] of words.entries()) {
		const startsLine = index === 0 || word.box.x <= words[index - 1].box.x;
		if (startsLine) wordsByLine.push([]);
		wordsByLine[wordsByLine.length - 1].push(word);
	}
	return wordsByLine.map((lineWords) => ({
		text: lineWords.map((word) => word.text).join(" "),
		box: getBoundingRect(lineWords.map((word) => word.box)),
		words: lineWords,
	}));
}

/** Returns the text in tab as an error-free recognizer would report it. Boxes are in viewport pixels. */
export async function measureOcrBlocks(tab: Page): Promise<OcrBlock[]> {
	const wordsByBlock = await tab.locator(TEXT_BLOCK_SELECTOR).evaluateAll(measureWords);
	return wordsByBlock.map((words) => ({
		box: getBoundingRect(words.map((word) => word.box)),
		lines: groupLines(words),
	}));
}
