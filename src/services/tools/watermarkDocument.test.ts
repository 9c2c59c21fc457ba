import { rgb } from "@cantoo/pdf-lib";
import { createTestServices } from "@test/createTestServices";
import { drawTestPdf } from "@test/drawTestPdf";
import { importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { readPdfWords } from "@test/inspectPdf";
import { watermarkDocument } from "./watermarkDocument";

async function addWatermark(services, text) {
	const options = { text, color: "#FF0000", opacity: 1, layout: "horizontal", scale: 1 };
	const { id: documentId } = await importTestPdf(services, { pageTexts: [""] });
	const { pdfPath } = await watermarkDocument(services, { documentId, title: "Bản sao", options }, JOB_CONTEXT);
	return services.platform.files.readBytes(pdfPath);
}

test("a Vietnamese watermark does not need the printer", async () => {
	const services = await createTestServices();
	await addWatermark(services, "Tuyệt mật");
	expect(services.platform.htmlPrinter.requests).toEqual([]);
});

test("a Chinese watermark is printed as escaped text and drawn at the centre of the page", async () => {
	const services = await createTestServices();
	// The word starts at the anchor of the printed line.
	const printedBytes = await drawTestPdf((page) => {
		page.setSize(842, 595);
		page.drawText("Printed", { x: 421, y: 395, color: rgb(1, 0, 0) });
	});
	const printToPdf = jest.fn((_html, _pageSetup, path) => services.platform.files.writeBytes(path, printedBytes));
	services.platform.htmlPrinter.printToPdf = printToPdf;
	const [word] = await readPdfWords(await addWatermark(services, "<机密>"), 0);
	expect(printToPdf.mock.calls[0][0]).toContain("&#60;机密&#62;");
	expect(word.box.x).toBeCloseTo(200, 0);
});

test("a Chinese watermark is refused if the printer fails", async () => {
	const services = await createTestServices();
	services.platform.htmlPrinter.printToPdf = () => Promise.reject(new Error("The system has no print service"));
	await expect(addWatermark(services, "机密")).rejects.toMatchObject({ code: "pdfCharactersUnsupported" });
});
