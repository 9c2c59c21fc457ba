import { setStringAsync } from "expo-clipboard";
import { nativeSensitiveClipboard } from "./nativeClipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

test("sensitive text has no preview, stays on the device and expires after five minutes", async () => {
	jest.spyOn(Date, "now").mockReturnValue(0);
	await nativeSensitiveClipboard.copyText("001099012345");
	expect(setStringAsync).toHaveBeenCalledWith("001099012345", {
		android: { isSensitive: true },
		ios: { localOnly: true, expiresAt: new Date(300_000) },
	});
});
