import {
	type Bbox,
	type Block,
	createWorker,
	type Line,
	OEM,
	PSM,
	type Worker,
	type WorkerOptions,
} from "tesseract.js";
import type { Rect } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";
import type { FileStorage } from "@/platform/FileStorage";
import type { OcrEngine } from "@/platform/OcrEngine";
import { findUncertainAsciiWords, isEnglishText, retryWord } from "./englishRetry";

/** Tesseract reports rules and texture as words with a low confidence; ML Kit omits them. */
const MIN_WORD_CONFIDENCE = 15;

type Language = "vie" | "eng";

function convertBox({ x0, y0, x1, y1 }: Bbox): Rect {
	return { x: x0, y: y0, w: x1 - x0, h: y1 - y0 };
}

function listLines(block: Block): Line[] {
	return block.paragraphs.flatMap((paragraph) => paragraph.lines);
}

function convertBlock(block: Block): OcrBlock {
	const lines = listLines(block).map((line) => {
		const words = line.words
			.filter((word) => word.confidence >= MIN_WORD_CONFIDENCE && /[^\s|]/.test(word.text))
			.map((word) => ({ text: word.text.normalize("NFC"), box: convertBox(word.bbox) }));
		return { text: words.map((word) => word.text).join(" "), box: convertBox(line.bbox), words };
	});
	return { box: convertBox(block.bbox), lines: lines.filter((line) => line.words.length > 0) };
}

async function startWorker(language: Language, workerOptions: Partial<WorkerOptions>): Promise<Worker> {
	// Loading the vie data logs errors for legacy parameters unless debug_file is already set, so a worker starts on eng.
	const options = { cacheMethod: "none", ...workerOptions };
	const worker = await createWorker("eng", OEM.LSTM_ONLY, options, "debug_file /dev/null");
	if (language !== "eng") await worker.reinitialize(language);
	// Sparse segmentation finds the table cells that automatic segmentation skips.
	await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: "200" });
	return worker;
}

async function recognizeBlocks(worker: Worker, image: Buffer): Promise<Block[]> {
	const { data } = await worker.recognize(image, {}, { blocks: true });
	return data.blocks ?? [];
}

/**
 * Recognizes Vietnamese and English. workerOptions locates the local engine and language data.
 * Each language has its own worker, because one worker with both drops the diacritics of whole lines.
 */
export function createTesseractEngine(files: FileStorage, workerOptions: Partial<WorkerOptions>): OcrEngine {
	const workers: Partial<Record<Language, Promise<Worker>>> = {};

	function getWorker(language: Language): Promise<Worker> {
		workers[language] ??= startWorker(language, workerOptions);
		return workers[language];
	}

	async function recognizePage(image: Buffer): Promise<Block[]> {
		const blocks = await recognizeBlocks(await getWorker("vie"), image);
		const words = blocks.flatMap(listLines).flatMap((line) => line.words);
		if (isEnglishText(words)) return recognizeBlocks(await getWorker("eng"), image);
		for (const word of findUncertainAsciiWords(words)) await retryWord(await getWorker("eng"), image, word);
		return blocks;
	}

	return {
		recognizeText: async (imagePath) => {
			// tesseract.js accepts any Uint8Array, although its types name only Buffer.
			const image = (await files.readBytes(imagePath)) as Buffer;
			const blocks = (await recognizePage(image)).map(convertBlock).filter((block) => block.lines.length > 0);
			return { text: blocks.flatMap((block) => block.lines.map((line) => line.text)).join("\n"), blocks };
		},
	};
}
