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

test("an Android cache path is escaped", async () => {
	jest.replaceProperty(Platform, "OS", "android");
	const file = {
		contentUri: "content://mail/1",
		filePath: "/cache/a [1] #2.pdf",
		fileName: "a [1] #2.pdf",
		fileSize: "9",
	};
	expect(await receiveShare({ type: "file", files: [file] })).toMatchObject([
		{ uri: "file:///cache/a%20%5B1%5D%20%232.pdf", sizeBytes: 9 },
	]);
});
