import { Directory, File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { nativeFileStorage } from "./nativeFileStorage";
import { nativeFileTransfer } from "./nativeFileTransfer";

jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("@shopify/react-native-skia", () => ({}));
jest.mock("@/imaging/flattenImage", () => ({ flattenImage: () => Uint8Array.of(1, 2) }));

const PICKED_PHOTO_URI = "file:///mock/cache/ImagePicker/photo.heic";
const PICKED_FILE_URI = "file:///mock/tmp/app.trang.scanner-Inbox/contract.pdf";

function createFile(uri, text = "content") {
	const file = new File(uri);
	file.create({ intermediates: true, overwrite: true });
	file.writeSync(text);
	return file;
}

function mockImageContext() {
	const { uri } = createFile("file:///mock/cache/ImageManipulator/result.jpg", "converted");
	const image = { saveAsync: async () => ({ uri, width: 1500, height: 2000, base64: null }), release: jest.fn() };
	const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
	ImageManipulator.manipulate.mockReturnValue(context);
	return { context, image };
}

beforeAll(() => new Directory("file:///mock/tmp").create({ intermediates: true }));

test("importFile moves the picker's copy into storage", async () => {
	const source = createFile(PICKED_FILE_URI, "contract");
	await nativeFileTransfer.importFile(source.uri, "imports/contract.pdf");
	expect(await nativeFileStorage.readText("imports/contract.pdf")).toBe("contract");
	expect(source.exists).toBe(false);
});

test("importFile keeps the user's original", async () => {
	const source = createFile("content://com.android.providers.downloads.documents/document/7");
	await nativeFileTransfer.importFile(source.uri, "imports/original.pdf");
	expect(source.exists).toBe(true);
});

describe("importPhoto", () => {
	beforeEach(() => void createFile(PICKED_PHOTO_URI));

	test("stores the converted JPEG and returns its size", async () => {
		mockImageContext();
		const size = await nativeFileTransfer.importPhoto(PICKED_PHOTO_URI, "drafts/1.jpg", 2000);
		expect(size).toEqual({ width: 1500, height: 2000 });
		expect(await nativeFileStorage.readText("drafts/1.jpg")).toBe("converted");
	});

	test("flattens a PNG, whatever its file extension", async () => {
		mockImageContext();
		createFile(PICKED_PHOTO_URI, Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
		await nativeFileTransfer.importPhoto(PICKED_PHOTO_URI, "drafts/1.jpg", 2000);
		expect([...(await nativeFileStorage.readBytes("drafts/1.jpg"))]).toEqual([1, 2]);
	});

	test("deletes the picker's copy, which has EXIF data", async () => {
		mockImageContext();
		await nativeFileTransfer.importPhoto(PICKED_PHOTO_URI, "drafts/1.jpg", 2000);
		expect(new File(PICKED_PHOTO_URI).exists).toBe(false);
	});

	test("releases the decoded bitmap when saving fails", async () => {
		const { context, image } = mockImageContext();
		image.saveAsync = () => Promise.reject(new Error("ENOSPC"));
		await expect(nativeFileTransfer.importPhoto(PICKED_PHOTO_URI, "drafts/1.jpg", 2000)).rejects.toThrow("ENOSPC");
		expect(image.release).toHaveBeenCalledTimes(1);
		expect(context.release).toHaveBeenCalledTimes(1);
	});
});

test.each([PICKED_PHOTO_URI, PICKED_FILE_URI, "file:///mock/cache/Camera/photo.jpg"])(
	"clearSystemCache deletes %s",
	async (uri) => {
		const file = createFile(uri);
		await nativeFileTransfer.clearSystemCache();
		expect(file.exists).toBe(false);
	},
);

test("clearSystemCache keeps loaded fonts", async () => {
	const font = createFile("file:///mock/cache/ExponentAsset-1.ttf");
	await nativeFileTransfer.clearSystemCache();
	expect(font.exists).toBe(true);
});
