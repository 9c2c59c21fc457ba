import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Rect } from "@/domain/geometry";

export type TabParams = {
	Library: undefined;
	Scan: undefined;
	Tools: undefined;
	Vault: undefined;
	Settings: undefined;
};

/** Features open each other's screens through these routes only. */
export type StackParams = {
	Capture: { draftId: string; replacedCaptureId?: string };
	Document: {
		documentId: string;
		pageIndex?: number;
		/** Areas to mark on the page at pageIndex, in the coordinate space of its size. */
		highlightRects?: Rect[];
		/** Words to mark on the page at pageIndex, in place of highlightRects. */
		highlightQuery?: string;
	};
	Privacy: undefined;
	Review: { draftId: string };
	Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
	return useNavigation<NativeStackNavigationProp<StackParams>>();
}
