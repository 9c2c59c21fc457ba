import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { nativeFilePicker } from "./nativeFilePicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const PDF_OPTIONS = { mimeTypes: ["application/pdf"], allowsMultiple: false };

test("a cancelled photo picker returns no photos", async () => {
	launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await nativeFilePicker.pickPhotos()).toEqual([]);
});

test("a cancelled file picker returns no files", async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await nativeFilePicker.pickFiles(PDF_OPTIONS)).toEqual([]);
});

test("a photo without a file name is named after its URI", async () => {
	const uri = "file:///cache/ImagePicker/1.heic";
	const asset = { uri, width: 3024, height: 4032, fileName: null, fileSize: 900, mimeType: "image/heic" };
	launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
	expect(await nativeFilePicker.pickPhotos()).toEqual([
		{ uri, name: "1.heic", mimeType: "image/heic", sizeBytes: 900 },
	]);
});

test("a size and type that the provider omits are null", async () => {
	const asset = { uri: "content://documents/7", name: "Hợp đồng.pdf", lastModified: 0 };
	getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
	expect(await nativeFilePicker.pickFiles(PDF_OPTIONS)).toEqual([
		{ uri: "content://documents/7", name: "Hợp đồng.pdf", mimeType: null, sizeBytes: null },
	]);
});
