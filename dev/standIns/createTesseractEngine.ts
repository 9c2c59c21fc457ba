import { type Bbox, type Block, createWorker, OEM, PSM, type Worker, type WorkerOptions } from "tesseract.js";
import type { Rect } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";
import type { FileStorage } from "@/platform/FileStorage";
import type { OcrEngine } from "@/platform/OcrEngine";

/** Tesseract reports rules and texture as words with a low confidence; ML Kit omits them. */
const MIN_WORD_CONFIDENCE = 15;

function convertBox({ x0, y0, x1, y1 }: Bbox): Rect {
	return { x: x0, y: y0, w: x1 - x0, h: y1 - y0 };
}

function convertBlock(block: Block): OcrBlock {
	const lines = block.paragraphs
		.flatMap((paragraph) => paragraph.lines)
		.map((line) => {
			const words = line.words
				.filter((word) => word.confidence >= MIN_WORD_CONFIDENCE && /[^\s|]/.test(word.text))
				.map((word) => ({ text: word.text.normalize("NFC"), box: convertBox(word.bbox) }));
			return { text: words.map((word) => word.text).join(" "), box: convertBox(line.bbox), words };
		});
	return { box: convertBox(block.bbox), lines: lines.filter((line) => line.words.length > 0) };
}

async function startWorker(workerOptions: Partial<WorkerOptions>): Promise<Worker> {
	const worker = await createWorker(["vie", "eng"], OEM.LSTM_ONLY, { cacheMethod: "none", ...workerOptions });
	await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, user_defined_dpi: "200", debug_file: "/dev/null" });
	return worker;
}

/** Recognizes Vietnamese and English. workerOptions locates the local engine and language data. */
export function createTesseractEngine(files: FileStorage, workerOptions: Partial<WorkerOptions>): OcrEngine {
	let workerPromise: Promise<Worker> | undefined;
	return {
		recognizeText: async (imagePath) => {
			workerPromise ??= startWorker(workerOptions);
			const worker = await workerPromise;
			// tesseract.js accepts any Uint8Array, although its types name only Buffer.
			const { data } = await worker.recognize((await files.readBytes(imagePath)) as Buffer, {}, { blocks: true });
			const blocks = (data.blocks ?? []).map(convertBlock).filter((block) => block.lines.length > 0);
			return { text: blocks.flatMap((block) => block.lines.map((line) => line.text)).join("\n"), blocks };
		},
	};
}
