import { TurboModuleRegistry } from "react-native";
import { nativeViewCapture } from "./nativeViewCapture";

jest.mock("react-native-quick-base64", () => ({ toByteArray: (text) => new Uint8Array(Buffer.from(text, "base64")) }));

const VIEW_TAG = 7;
// Android and iOS both resolve with base64 that has no prefix and no line breaks.
const captureRef = jest.spyOn(TurboModuleRegistry.get("RNViewShot"), "captureRef").mockResolvedValue("iVBORw==");

test("the result is the bytes of the PNG", async () => {
	expect(await nativeViewCapture.capturePng({ current: VIEW_TAG })).toEqual(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
});

test("the native module is asked for base64, so that it writes no file", async () => {
	await nativeViewCapture.capturePng({ current: VIEW_TAG });
	expect(captureRef).toHaveBeenLastCalledWith(VIEW_TAG, expect.objectContaining({ format: "png", result: "base64" }));
});

test("an unmounted view is rejected", async () => {
	await expect(nativeViewCapture.capturePng({ current: null })).rejects.toThrow("findNodeHandle failed");
});
