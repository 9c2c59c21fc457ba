import { Directory, File } from "expo-file-system";
import { nativeExternalStorage } from "./nativeExternalStorage";

const DIRECTORY = new Directory("file:///mock/picked/");

async function writeFile(...chunks) {
	const writer = await nativeExternalStorage.createFile(DIRECTORY.uri, "Trang.zip", "application/zip");
	for (const chunk of chunks) await writer.appendBytes(Uint8Array.from(chunk));
	return { writer, uri: await writer.closeFile() };
}

beforeEach(() => DIRECTORY.create({ intermediates: true }));
afterEach(() => {
	jest.restoreAllMocks();
	DIRECTORY.delete();
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
	"pickDirectory returns null after %s",
	async (code) => {
		jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue({ code });
		expect(await nativeExternalStorage.pickDirectory()).toBeNull();
	},
);

test("appended chunks are stored in order", async () => {
	const { uri } = await writeFile([1, 2], [3]);
	expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

test("a second file of the same name is numbered", async () => {
	await writeFile([1]);
	expect(decodeURI((await writeFile([2])).uri)).toBe("file:///mock/picked/Trang (1).zip");
});

test("a closed file can still be deleted", async () => {
	const { writer } = await writeFile([1]);
	await writer.deleteFile();
	expect(DIRECTORY.list()).toEqual([]);
});

test("a provider that refuses a handle keeps no empty file", async () => {
	jest.spyOn(File.prototype, "open").mockImplementation(() => {
		throw new Error("Could not open file descriptor");
	});
	await expect(writeFile()).rejects.toThrow("Could not open file descriptor");
	expect(DIRECTORY.list()).toEqual([]);
});

test("readRange stops at the end of the file", async () => {
	const reader = await nativeExternalStorage.openFile((await writeFile([1, 2, 3])).uri);
	expect([...(await reader.readRange(1, 10))]).toEqual([2, 3]);
});

test("an Android provider's pipe is refused, not read as an empty file", async () => {
	jest.spyOn(File.prototype, "open").mockReturnValue({ size: 0, offset: null, close: () => {} });
	await expect(nativeExternalStorage.openFile("content://cloud/document/7")).rejects.toThrow("random access");
});
