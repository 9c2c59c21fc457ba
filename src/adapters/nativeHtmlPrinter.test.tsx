import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { nativeFileStorage } from "./nativeFileStorage";
import { nativeHtmlPrinter } from "./nativeHtmlPrinter";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const CACHED_PDF_URI = "file:///mock/cache/Print/result.pdf";

beforeEach(async () => {
	const cachedFile = new File(CACHED_PDF_URI);
	cachedFile.create({ intermediates: true, overwrite: true });
	cachedFile.writeSync("%PDF");
	printToFileAsync.mockResolvedValue({ uri: CACHED_PDF_URI, numberOfPages: 1 });
	await nativeHtmlPrinter.printToPdf("<p>Text</p>", { width: 595.28, height: 841.89 }, "printed/result.pdf");
});

test("the PDF is moved from the system cache into storage", async () => {
	expect(await nativeFileStorage.readText("printed/result.pdf")).toBe("%PDF");
	expect(new File(CACHED_PDF_URI).exists).toBe(false);
});

test("the page size is passed in whole points", () => {
	expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
});
