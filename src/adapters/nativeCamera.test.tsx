import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { createRef } from "react";
import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { yieldToEventLoop } from "@/lib/cancellation";
import { convertToJpeg } from "./convertToJpeg";
import { nativeCamera } from "./nativeCamera";

jest.mock("react-native-quick-base64", () => ({ toByteArray: (text) => Buffer.from(text, "base64") }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("./convertToJpeg", () => ({ convertToJpeg: jest.fn() }));

const PICTURE = { uri: "file:///mock/cache/photo.jpg", width: 3024, height: 4032, format: "jpg" };

function writeCachedPicture(fileName, bytes) {
	const file = new File(Paths.cache, fileName);
	file.writeSync(bytes);
	return { ...PICTURE, uri: file.uri };
}

async function renderPreview() {
	const takePictureAsync = jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue(PICTURE);
	const ref = createRef();
	await render(<nativeCamera.Preview ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);
	return { handle: ref.current, takePictureAsync };
}

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

test.each([
	["undetermined", true, "undetermined"],
	["granted", true, "granted"],
	["denied", true, "denied"],
	["denied", false, "blocked"],
])("permission status %s with canAskAgain %s is %s", async (status, canAskAgain, expected) => {
	const response = { status, canAskAgain, granted: status === "granted", expires: "never" };
	jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue(response);
	expect(await nativeCamera.getPermissionStatus()).toBe(expected);
});

test("on iOS a photo waits for the still of a sampled frame", async () => {
	const { handle, takePictureAsync } = await renderPreview();
	const frameStill = Promise.withResolvers();
	takePictureAsync.mockReturnValueOnce(frameStill.promise);
	handle.sampleFrame();
	const photoUri = handle.takePhoto();
	await yieldToEventLoop();
	expect(takePictureAsync).toHaveBeenCalledTimes(1);
	frameStill.resolve(PICTURE);
	expect(await photoUri).toBe("file:///mock/cache/photo.jpg");
});

test("on iOS a frame is a downscaled still that leaves no file behind", async () => {
	const { handle, takePictureAsync } = await renderPreview();
	takePictureAsync.mockResolvedValue(writeCachedPicture("still.jpg", Uint8Array.of(1, 2, 3)));
	convertToJpeg.mockResolvedValue(writeCachedPicture("frame.jpg", Uint8Array.of(9)));
	expect([...(await handle.sampleFrame())]).toEqual([9]);
	expect(Paths.cache.list()).toEqual([]);
});

test("on Android a frame is a snapshot of the view", async () => {
	const { handle } = await renderPreview();
	jest.replaceProperty(Platform, "OS", "android");
	captureRef.mockResolvedValue("/9j/");
	expect([...(await handle.sampleFrame())]).toEqual([0xff, 0xd8, 0xff]);
});

test("a frame that fails is null", async () => {
	const { handle, takePictureAsync } = await renderPreview();
	takePictureAsync.mockRejectedValue(new Error("Image could not be captured"));
	expect(await handle.sampleFrame()).toBeNull();
});

test("a capture that never settles times out and does not block the next", async () => {
	const { handle, takePictureAsync } = await renderPreview();
	jest.useFakeTimers();
	takePictureAsync.mockReturnValueOnce(new Promise(() => {}));
	const results = Promise.allSettled([handle.takePhoto(), handle.takePhoto()]);
	await jest.advanceTimersByTimeAsync(15_000);
	expect(await results).toMatchObject([{ reason: { code: "timeout" } }, { value: "file:///mock/cache/photo.jpg" }]);
});
