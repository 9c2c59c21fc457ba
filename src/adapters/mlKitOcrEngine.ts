import TextRecognition, {
	type Frame,
	type TextBlock,
	type TextElement,
	type TextLine,
	TextRecognitionScript,
} from "@react-native-ml-kit/text-recognition";
import { getBoundingRect, type Rect } from "@/domain/geometry";
import type { OcrBlock, OcrLine, OcrWord } from "@/domain/ocr";
import type { OcrEngine, OcrScript } from "@/platform/OcrEngine";
import { getStorageFile } from "./storageLocations";

const ML_KIT_SCRIPTS: Record<OcrScript, TextRecognitionScript> = {
	latin: TextRecognitionScript.LATIN,
	chinese: TextRecognitionScript.CHINESE,
	japanese: TextRecognitionScript.JAPANESE,
	korean: TextRecognitionScript.KOREAN,
};

/** Android can omit any frame. The bounding box of children then replaces it; without children the result is null. */
function convertFrame(frame: Frame | undefined, children: { box: Rect }[]): Rect | null {
	if (frame) return { x: frame.left, y: frame.top, w: frame.width, h: frame.height };
	return children.length > 0 ? getBoundingRect(children.map((child) => child.box)) : null;
}

function convertElement(element: TextElement): OcrWord | null {
	const box = convertFrame(element.frame, []);
	return box && { text: element.text.normalize("NFC"), box };
}

function convertLine(line: TextLine): OcrLine | null {
	const words = line.elements.map(convertElement).filter((word) => word !== null);
	const box = convertFrame(line.frame, words);
	return box && { text: line.text.normalize("NFC"), box, words };
}

function convertBlock(block: TextBlock): OcrBlock | null {
	const lines = block.lines.map(convertLine).filter((line) => line !== null);
	const box = convertFrame(block.frame, lines);
	return box && { box, lines };
}

export const mlKitOcrEngine: OcrEngine = {
	recognizeText: async (imagePath, script = "latin") => {
		const image = getStorageFile(imagePath);
		// On iOS a missing image raises a native exception instead of a rejection.
		if (!image.exists) throw new Error(`imagePath ${imagePath} does not exist`);
		const { text, blocks } = await TextRecognition.recognize(image.uri, ML_KIT_SCRIPTS[script]);
		return { text: text.normalize("NFC"), blocks: blocks.map(convertBlock).filter((block) => block !== null) };
	},
};
