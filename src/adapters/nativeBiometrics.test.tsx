import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { CancellationError } from "@/lib/cancellation";
import { nativeBiometrics } from "./nativeBiometrics";

jest.mock("expo-local-authentication", () => ({
	SecurityLevel: { BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
	authenticateAsync: jest.fn(),
	getEnrolledLevelAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
	deleteItemAsync: jest.fn(),
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(async () => {}),
}));

afterEach(() => jest.clearAllMocks());

test("a weak biometric does not count as enrolled", async () => {
	getEnrolledLevelAsync.mockResolvedValue(2);
	expect(await nativeBiometrics.getEnrolledType()).toBeNull();
});

test("the secret is bound to biometrics and to this device", async () => {
	authenticateAsync.mockResolvedValue({ success: true });
	await nativeBiometrics.writeSecret("key", "Prompt");
	expect(setItemAsync.mock.lastCall[2]).toMatchObject({
		requireAuthentication: true,
		keychainAccessible: "thisDeviceOnly",
	});
});

test("a dismissed confirmation on iOS stores no secret", async () => {
	authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });
	await expect(nativeBiometrics.writeSecret("key", "Prompt")).rejects.toThrow(CancellationError);
	expect(setItemAsync).not.toHaveBeenCalled();
});

test.each([
	"User canceled the operation.",
	"Could not Authenticate the user: User canceled the authentication. Hủy",
	"Could not Authenticate the user: Unknown error (code: 5). Đã hủy thao tác vân tay.",
])("the read error %j is a cancellation", async (message) => {
	getItemAsync.mockRejectedValue(new Error(message));
	await expect(nativeBiometrics.readSecret("Prompt")).rejects.toThrow(CancellationError);
});
