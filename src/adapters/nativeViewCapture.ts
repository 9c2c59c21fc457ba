import { toByteArray } from "react-native-quick-base64";
import { captureRef } from "react-native-view-shot";
import type { ViewCapture } from "@/platform/ViewCapture";

export const nativeViewCapture: ViewCapture = {
	// The default result is a temporary file, which the library may write to external storage.
	capturePng: async (viewRef) => toByteArray(await captureRef(viewRef, { format: "png", result: "base64" })),
};
