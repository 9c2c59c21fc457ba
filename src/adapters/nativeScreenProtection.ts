import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenProtection } from "@/platform/security";

const MAX_BLUR_INTENSITY = 1;

export const nativeScreenProtection: ScreenProtection = {
	setProtected: async (isProtected) => {
		await (isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
		// Android's FLAG_SECURE also blanks the app switcher, and these functions throw there.
		if (Platform.OS !== "ios") return;
		await (isProtected ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync());
	},
};
