import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { exportPageTexts, exportTestDocument } from "@test/exportTestDocument";
import { TWO_COLUMN_TEXT } from "@test/exportTexts";
import { createNumberedTexts, importTestPdf } from "@test/importTestPdf";
import { decodeRgbaImage, readPdfTexts } from "@test/inspectPdf";
import { unzipSync } from "fflate";
import { CancellationError } from "@/lib/cancellation";

const decodeText = (bytes) => new TextDecoder().decode(bytes);

describe("PDF", () => {
	async function exportProtectedPdf(options) {
		const services = await createTestServices();
		const document = await importTestPdf(services, { pageTexts: createNumberedTexts(2), password: "mật khẩu" });
		return (await exportTestDocument(services, document, { format: "pdf", ...options })).bytes;
	}

	test("a whole document keeps its bytes", async () => {
		const services = await createTestServices();
		const document = await addTestDocument(services);
		const { bytes } = await exportTestDocument(services, document, { format: "pdf" });
		expect(bytes).toEqual(await services.platform.files.readBytes(document.pdfPath));
	});

	test("a range has its pages in the typed order", async () => {
		const { bytes } = await exportPageTexts(["Một", "Hai", "Ba"], { format: "pdf", pageIndexes: [2, 0] });
		expect(await readPdfTexts(bytes)).toEqual(["Ba", "Một"]);
	});

	test("a range of a protected document needs the same password", async () => {
		const bytes = await exportProtectedPdf({ pageIndexes: [1] });
		await expect(readPdfTexts(bytes)).rejects.toMatchObject({ code: "pdfPasswordRequired" });
		expect(await readPdfTexts(bytes, "mật khẩu")).toEqual(["Trang 2"]);
	});

	test("the copy for a printer has no password", async () => {
		expect(await readPdfTexts(await exportProtectedPdf({ removesPassword: true }))).toEqual(["Trang 1", "Trang 2"]);
	});
});

describe("images", () => {
	test("one page becomes one image", async () => {
		const { fileName, bytes } = await exportPageTexts(["Một"], { format: "png" });
		expect(fileName).toBe("Hợp đồng.png");
		expect((await decodeRgbaImage(bytes)).height).toBe(2340);
	});

	test("several pages become a zip of images whose names sort by page", async () => {
		const { bytes } = await exportPageTexts(createNumberedTexts(10), { format: "jpg", pageIndexes: [1, 9] });
		expect(Object.keys(unzipSync(bytes))).toEqual(["Hợp đồng-02.jpg", "Hợp đồng-10.jpg"]);
	});

	test("a cancelled export leaves no file", async () => {
		const services = await createTestServices();
		const document = await addTestDocument(services, { pageTexts: createNumberedTexts(3) });
		const controller = new AbortController();
		const context = { signal: controller.signal, reportProgress: (count) => count === 1 && controller.abort() };
		await expect(exportTestDocument(services, document, { format: "jpg" }, context)).rejects.toThrow(CancellationError);
		const paths = await services.platform.files.listPaths();
		expect(paths.filter((path) => path.startsWith("temporary/"))).toEqual([]);
	});
});

describe("plain text", () => {
	test("the left column ends before the right one starts", async () => {
		const { bytes } = await exportPageTexts([TWO_COLUMN_TEXT], { format: "txt" });
		expect(decodeText(bytes)).toContain("của người thủ kho.\n\nBên mua trả đủ tiền");
	});

	test("pages without any text are refused", async () => {
		await expect(exportPageTexts([""], { format: "txt" })).rejects.toMatchObject({ code: "noTextRecognized" });
	});

	test("OCR reads only the selected pages", async () => {
		const services = await createTestServices();
		const document = await addTestDocument(services, { pageTexts: ["", ""] });
		await exportTestDocument(services, document, { format: "txt", pageIndexes: [1], recognizesText: true });
		const pages = await services.documents.readPages(document.id);
		expect(pages.map((page) => page.ocrText)).toEqual(["", expect.stringContaining("Hóa đơn giá trị gia tăng")]);
	});
});

test.each([
	["Hóa đơn 01/2027: Sao Mai", "Hóa đơn 01-2027- Sao Mai.txt"],
	["Báo cáo.TXT ", "Báo cáo.txt"],
	["  ", "Hợp đồng.txt"],
])("the typed name %j becomes %j", async (name, expectedFileName) => {
	expect((await exportPageTexts(["Một"], { format: "txt", name })).fileName).toBe(expectedFileName);
});
