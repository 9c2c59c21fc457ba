import { readFileSync } from "node:fs";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { isolateWorklet } from "@test/isolateWorklet";
import { addTestDraft, addTestPhoto, saveTestDraft, updateTestCapture } from "@test/scanDrafts";
import { decodeImage, downscaleImage, encodeJpegImage } from "@/imaging/skiaImages";
import { FrameAnalyzer } from "./FrameAnalyzer";
import { renderCapturePreview } from "./renderCapturePreview";

function readSmallPhoto({ platform: { skia } }: TestServices) {
	const photo = decodeImage(skia, readFileSync("dev/public/photos/invoice.jpg"));
	return encodeJpegImage(downscaleImage(skia, photo, 400), 80);
}

async function addPhotoDraft(services: TestServices, mode, filter) {
	const { id } = await addTestDraft(services, { mode, photoCount: 0 });
	await addTestPhoto(services, id, {}, readSmallPhoto(services));
	return updateTestCapture(services, id, 0, { filter });
}

async function savePageImage(services: TestServices, mode, filter) {
	const [record] = await saveTestDraft(services, (await addPhotoDraft(services, mode, filter)).id);
	const [{ imagePath }] = await services.documents.readPages(record.id);
	return Buffer.from(await services.platform.files.readBytes(imagePath)).toString("base64");
}

const OPERATIONS = {
	"analyzing a preview frame": async (services) => {
		const analyzer = new FrameAnalyzer(services.platform);
		return { ...(await analyzer.analyzeFrame(readSmallPhoto(services), { isAutoCaptureOn: true })), timeMs: 0 };
	},
	"previewing a capture": async (services) =>
		renderCapturePreview(services, (await addPhotoDraft(services, "document", "gray")).captures[0], "document", 200),
	"saving a B/W page": (services) => savePageImage(services, "document", "bw"),
	"saving a card": (services) => savePageImage(services, "card", "enhance"),
};

test.each(Object.entries(OPERATIONS))("%s gives the same result in an isolated runtime", async (_, runOperation) => {
	const isolatedServices = await createTestServices();
	isolatedServices.platform.worker.runWorklet = async (worklet, ...workletArguments) =>
		isolateWorklet(worklet)(...workletArguments);
	expect(await runOperation(isolatedServices)).toEqual(await runOperation(await createTestServices()));
});
