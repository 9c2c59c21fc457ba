import { createTestServices, type TestServices } from "@test/createTestServices";
import { getPixelColor, readPdfTexts, renderPdfPage } from "@test/inspectPdf";
import { createTestPhoto } from "@test/scanDrafts";
import { convertPhotos, stagePhoto } from "./convertPhotos";

/** The photo is a light gray square. */
async function convertTestPhoto(services: TestServices) {
	const { fileTransfer, files, skia } = services.platform;
	const { uri } = fileTransfer.addExternalFile("photo.jpg", createTestPhoto(skia, { width: 210, height: 210 }));
	const photos = [await stagePhoto(services, uri, "temporary/photos")];
	const context = { signal: new AbortController().signal, reportProgress: () => {} };
	const { pdfPath } = await convertPhotos(services, { title: "Ảnh", photos, pageFormat: "a4" }, context);
	return files.readBytes(pdfPath);
}

test("a photo is neither stretched nor filtered", async () => {
	const image = await renderPdfPage(await convertTestPhoto(await createTestServices()), 0);
	expect([100, 140, 700, 740].map((y) => getPixelColor(image, 300, y)[0])).toEqual(
		[255, 220, 220, 255].map((value) => expect.closeTo(value, -1)),
	);
});

test("the PDF has the photo's text", async () => {
	expect(await readPdfTexts(await convertTestPhoto(await createTestServices()))).toEqual(["Hóa đơn giá trị gia tăng"]);
});

test("a photo whose recognition fails still becomes a page", async () => {
	const services = await createTestServices();
	jest.spyOn(services.platform.ocr, "recognizeText").mockRejectedValue(new Error("The engine failed"));
	expect(await readPdfTexts(await convertTestPhoto(services))).toEqual([""]);
});
