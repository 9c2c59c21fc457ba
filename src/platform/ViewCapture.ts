import type { ComponentRef, RefObject } from "react";
import type { View } from "react-native";

export interface ViewCapture {
	/** Returns a PNG that is transparent where the view draws nothing. The view needs collapsable={false}. */
	capturePng(viewRef: RefObject<ComponentRef<typeof View> | null>): Promise<Uint8Array>;
}
