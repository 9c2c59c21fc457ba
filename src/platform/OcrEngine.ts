import type { OcrBlock } from "@/domain/ocr";

export type OcrScript = "latin" | "chinese" | "japanese" | "korean";

/** Text is in Unicode NFC. Boxes are in image pixels. The engine reports no confidence. */
export type OcrResult = { text: string; blocks: OcrBlock[] };

export interface OcrEngine {
	/** imagePath is an upright JPEG or PNG that the app wrote to FileStorage. script defaults to "latin". Not cancellable. */
	recognizeText(imagePath: string, script?: OcrScript): Promise<OcrResult>;
}
