import TextRecognition from "@react-native-ml-kit/text-recognition";
import { mlKitOcrEngine } from "./mlKitOcrEngine";
import { nativeFileStorage } from "./nativeFileStorage";

const FRAME = { left: 10, top: 20, width: 30, height: 40 };
const BOX = { x: 10, y: 20, w: 30, h: 40 };
const recognize = jest.spyOn(TextRecognition, "recognize");

/** Makes ML Kit return one block with one line. frame is the frame of both. */
function mockRecognizedLine(elements, frame) {
	const text = elements.map((element) => element.text).join(" ");
	const shared = { text, frame, recognizedLanguages: [{ languageCode: "vi" }] };
	recognize.mockResolvedValue({ text, blocks: [{ ...shared, lines: [{ ...shared, elements }] }] });
}

beforeAll(() => nativeFileStorage.writeText("page 1.jpg", ""));
beforeEach(() => void recognize.mockReset().mockResolvedValue({ text: "", blocks: [] }));

test("decomposed diacritics are composed at every level", async () => {
	mockRecognizedLine([{ text: "Ho\u0301a", frame: FRAME }], FRAME);
	expect(await mlKitOcrEngine.recognizeText("page 1.jpg")).toEqual({
		text: "Hóa",
		blocks: [{ box: BOX, lines: [{ text: "Hóa", box: BOX, words: [{ text: "Hóa", box: BOX }] }] }],
	});
});

test("a line without a frame takes the bounding box of its words", async () => {
	mockRecognizedLine([
		{ text: "Hóa", frame: FRAME },
		{ text: "đơn", frame: { ...FRAME, left: 50 } },
	]);
	const { blocks } = await mlKitOcrEngine.recognizeText("page 1.jpg");
	expect(blocks[0].lines[0].box).toEqual({ x: 10, y: 20, w: 70, h: 40 });
});

test("text without any frame has no block", async () => {
	mockRecognizedLine([{ text: "Hóa" }]);
	expect(await mlKitOcrEngine.recognizeText("page 1.jpg")).toEqual({ text: "Hóa", blocks: [] });
});

test("ML Kit receives a percent-encoded URI and its own script name", async () => {
	await mlKitOcrEngine.recognizeText("page 1.jpg", "korean");
	expect(recognize).toHaveBeenCalledWith("file:///mock/document/data/files/page%201.jpg", "Korean");
});

test("a missing image is rejected before it reaches ML Kit", async () => {
	await expect(mlKitOcrEngine.recognizeText("missing.jpg")).rejects.toThrow("imagePath missing.jpg does not exist");
	expect(recognize).not.toHaveBeenCalled();
});
