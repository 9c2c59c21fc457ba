import { Paths } from "expo-file-system";
import { setItemAsync } from "expo-secure-store";
import { nativeSecureStore } from "./nativeSecureStore";

jest.mock("expo-file-system", () => ({ Paths: {} }));
jest.mock("expo-secure-store", () => ({ WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly", setItemAsync: jest.fn() }));

test("an item is bound to this device and not to biometrics", async () => {
	Paths.availableDiskSpace = null;
	await nativeSecureStore.writeItem("vault-key", "{}");
	expect(setItemAsync.mock.lastCall[2]).toEqual({
		keychainService: "trang.vault",
		keychainAccessible: "thisDeviceOnly",
	});
});

test("a write on a full disk rejects, although the library would resolve", async () => {
	Paths.availableDiskSpace = 0;
	await expect(nativeSecureStore.writeItem("vault-key", "{}")).rejects.toMatchObject({ code: "lowStorage" });
});
