import { setStringAsync } from "expo-clipboard";
import type { Clipboard } from "@/platform/system";

export const nativeClipboard: Clipboard = {
	copyText: async (text) => {
		await setStringAsync(text);
	},
};
