import { createOcrBlocks } from "@test/createOcrBlocks";
import type { FileStorage } from "@/platform/FileStorage";
import type { OcrEngine, OcrResult } from "@/platform/OcrEngine";

export class FakeOcrEngine implements OcrEngine {
	text = "Hóa đơn giá trị gia tăng";

	constructor(private readonly files: FileStorage) {}

	async recognizeText(imagePath: string): Promise<OcrResult> {
		await this.files.readBytes(imagePath);
		return { text: this.text, blocks: createOcrBlocks(this.text) };
	}
}
