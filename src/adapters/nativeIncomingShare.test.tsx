import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, getLinkingURL } from "expo-linking";
import { ShareIntentModule } from "expo-share-intent";
import { Platform } from "react-native";
import { nativeIncomingShare } from "./nativeIncomingShare";
import { clearSystemCache } from "./systemCache";

jest.mock("expo-linking", () => ({
	addEventListener: jest.fn(),
	getLinkingURL: jest.fn(),
	createURL: () => "trang://",
}));
jest.mock("expo-share-intent", () => ({
	...jest.requireActual("expo-share-intent"),
	ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn(), clearShareIntent: jest.fn() },
}));

const SHARE_URL = "trang://dataUrl=trangShareKey?nonce=1#file";
const APP_GROUP_URI = "file:///mock/AppGroup";

function receiveShare(value) {
	ShareIntentModule.addListener.mockImplementation((eventName, listener) => {
		if (eventName === "onChange") ShareIntentModule.getShareIntent.mockImplementation(async () => listener({ value }));
	});
	return new Promise((onFiles, onError) => nativeIncomingShare.addListener({ onFiles, onError }));
}

function createAppGroupFile(name) {
	new File(APP_GROUP_URI, name).create({ intermediates: true, overwrite: true });
}

const IOS_PAYLOAD = JSON.stringify({
	type: "file",
	files: [
		{ path: `${APP_GROUP_URI}/1.pdf`, fileName: "Hợp đồng.pdf", fileSize: 9, mimeType: "application/pdf", type: 2 },
	],
});

beforeEach(() => {
	for (const uri of [APP_GROUP_URI, "file:///mock/tmp"])
		new Directory(uri).create({ intermediates: true, idempotent: true });
	jest.spyOn(Paths, "appleSharedContainers", "get").mockReturnValue({ group: new Directory(APP_GROUP_URI) });
	getLinkingURL.mockReturnValue(SHARE_URL);
});
afterEach(() => jest.restoreAllMocks());

test("iOS delivers the share that launched the app under its original name", async () => {
	createAppGroupFile("1.pdf");
	expect(await receiveShare(IOS_PAYLOAD)).toMatchObject([{ name: "Hợp đồng.pdf", sizeBytes: 9 }]);
});

test("iOS delivers a share to the running app", async () => {
	getLinkingURL.mockReturnValue(null);
	const receiving = receiveShare(IOS_PAYLOAD);
	createAppGroupFile("1.pdf");
	addEventListener.mock.lastCall[1]({ url: SHARE_URL });
	expect(await receiving).toHaveLength(1);
});

test("no copy stays in the iOS app group", async () => {
	createAppGroupFile("1.pdf");
	createAppGroupFile("undelivered.pdf");
	await receiveShare(IOS_PAYLOAD);
	expect(new Directory(APP_GROUP_URI).list()).toEqual([]);
});

test("clearSystemCache deletes a delivered copy", async () => {
	createAppGroupFile("1.pdf");
	const [{ uri }] = await receiveShare(IOS_PAYLOAD);
	expect(new File(uri).exists).toBe(true);
	await clearSystemCache();
	expect(new File(uri).exists).toBe(false);
});

describe("on Android", () => {
	const SHARED_FILE = { contentUri: "content://drive/document/7", fileName: "a.pdf", fileSize: "9" };

	beforeEach(() => jest.replaceProperty(Platform, "OS", "android"));

	test("a cache path is escaped", async () => {
		const files = [{ ...SHARED_FILE, filePath: "/cache/expo-share-intent/1/a [1] #2.pdf" }];
		expect(await receiveShare({ type: "file", files })).toMatchObject([
			{ uri: "file:///cache/expo-share-intent/1/a%20%5B1%5D%20%232.pdf", sizeBytes: 9 },
		]);
	});

	test.each([null, "/document/7"])("a file with filePath %s is read through its content URI", async (filePath) => {
		const files = [{ ...SHARED_FILE, filePath }];
		expect(await receiveShare({ type: "file", files })).toMatchObject([{ uri: "content://drive/document/7" }]);
	});

	test("a failed copy is no error, because the content URI follows", () => {
		const onError = jest.fn();
		ShareIntentModule.addListener.mockImplementation((eventName, listener) => {
			if (eventName === "onError") listener({ value: "cannot retreive absoluteFilePath for content://media/1: null" });
		});
		nativeIncomingShare.addListener({ onFiles: () => {}, onError });
		expect(onError).not.toHaveBeenCalled();
	});

	test("a share of text alone is an error", async () => {
		await expect(receiveShare({ type: "text", files: null, text: "Xin chào" })).rejects.toThrow("no files");
	});
});
