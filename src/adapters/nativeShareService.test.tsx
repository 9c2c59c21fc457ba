import { Directory, File } from "expo-file-system";
import { composeAsync } from "expo-mail-composer";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { nativeFileStorage } from "./nativeFileStorage";
import { nativeShareService } from "./nativeShareService";

jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = { path: "temporary/notes.txt", mimeType: "text/plain" };
const pickDirectory = jest.spyOn(Directory, "pickDirectoryAsync");

function createPickedFile(uri, text) {
	const file = new File(uri);
	file.create({ intermediates: true });
	file.writeSync(text);
	return file;
}

beforeEach(() => nativeFileStorage.writeText(FILE.path, "new"));

describe.each([
	{ system: "android", shareOptions: { mimeType: "text/plain" }, sizeAfterPrinting: 3 },
	{ system: "ios", shareOptions: {}, sizeAfterPrinting: null },
])("on $system", ({ system, shareOptions, sizeAfterPrinting }) => {
	let replacedSystem: jest.Replaced<string>;
	beforeEach(() => {
		replacedSystem = jest.replaceProperty(Platform, "OS", system);
	});
	afterEach(() => replacedSystem.restore());

	test("shareFile passes the MIME type only where that cannot change the file name", async () => {
		await nativeShareService.shareFile(FILE);
		expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/notes\.txt$/), shareOptions);
	});

	test("printPdf keeps the file only where the dialog reads it later", async () => {
		printAsync.mockResolvedValue(undefined);
		await nativeShareService.printPdf(FILE.path);
		expect(await nativeFileStorage.getFileSize(FILE.path)).toBe(sizeAfterPrinting);
	});
});

test("composeMail attaches the file by its URI", async () => {
	await nativeShareService.composeMail(FILE, "Ghi chú");
	expect(composeAsync).toHaveBeenCalledWith({
		subject: "Ghi chú",
		attachments: [expect.stringMatching(/^file:.*\/temporary\/notes\.txt$/)],
	});
});

test("closing the iOS print dialog is no error", async () => {
	printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
	await expect(nativeShareService.printPdf("temporary/notes.pdf")).resolves.toBeUndefined();
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])("saveFile returns null after %s", async (code) => {
	pickDirectory.mockRejectedValue({ code });
	expect(await nativeShareService.saveFile(FILE)).toBeNull();
});

test("saveFile numbers its copy beside a file of the same name", async () => {
	pickDirectory.mockResolvedValue(createPickedFile("file:///mock/picked/notes.txt", "old").parentDirectory);
	expect(decodeURI(await nativeShareService.saveFile(FILE))).toBe("file:///mock/picked/notes (1).txt");
});

test("saveFile writes to the file that Android's document provider creates", async () => {
	const target = createPickedFile("content://provider/document/7", "");
	pickDirectory.mockResolvedValue({ uri: "content://provider/tree/1", createFile: () => target });
	await nativeShareService.saveFile(FILE);
	expect(await target.text()).toBe("new");
});
