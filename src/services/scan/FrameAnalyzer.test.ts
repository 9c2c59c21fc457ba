import { readFileSync } from "node:fs";
import { createTestPlatform, type TestPlatform } from "@test/createTestPlatform";
import { decodeImage, downscaleImage, encodeJpegImage } from "@/imaging/skiaImages";
import { detectPage } from "./detectPage";
import { FrameAnalyzer } from "./FrameAnalyzer";

const readPhoto = (photoName) => readFileSync(`dev/public/photos/${photoName}.jpg`);

let platform: TestPlatform;
let analyzer: FrameAnalyzer;

beforeEach(async () => {
	platform = await createTestPlatform();
	analyzer = new FrameAnalyzer(platform);
});

async function analyzeContent(photoName, lastCapture) {
	const { skia } = platform;
	const frameBytes = encodeJpegImage(downscaleImage(skia, decodeImage(skia, readPhoto(photoName)), 640), 70);
	return (await analyzer.analyzeFrame(frameBytes, { isAutoCaptureOn: true, lastCapture })).content;
}

test("a focused page is sharp", async () => {
	expect((await analyzeContent("invoice")).isSharp).toBe(true);
});

test("a blurred page is not sharp", async () => {
	expect((await analyzeContent("blurred")).isSharp).toBe(false);
});

test("the next page of a textbook does not match the captured frame", async () => {
	await analyzeContent("textbook-1");
	analyzer.markFrameCaptured();
	expect((await analyzeContent("textbook-2")).matchesCapturedPage).toBe(false);
});

test("a frame matches the draft's last photo of the same page", async () => {
	await platform.files.writeBytes("photo.jpg", readPhoto("invoice"));
	const detectedCorners = await detectPage(platform, readPhoto("invoice"), "final");
	const lastCapture = { id: "capture", photoPath: "photo.jpg", detectedCorners };
	expect((await analyzeContent("invoice", lastCapture)).matchesCapturedPage).toBe(true);
});
