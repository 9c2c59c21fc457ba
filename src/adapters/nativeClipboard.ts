import { setStringAsync } from "expo-clipboard";
import type { Clipboard } from "@/platform/system";

const SENSITIVE_TEXT_LIFETIME_MS = 5 * 60_000;

export const nativeClipboard: Clipboard = {
	copyText: async (text) => {
		await setStringAsync(text);
	},
};

export const nativeSensitiveClipboard: Clipboard = {
	copyText: async (text) => {
		const expiresAt = new Date(Date.now() + SENSITIVE_TEXT_LIFETIME_MS);
		await setStringAsync(text, { android: { isSensitive: true }, ios: { localOnly: true, expiresAt } });
	},
};
