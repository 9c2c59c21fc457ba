import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import { AppState, BackHandler } from "react-native";
import type { Lifecycle, LifecycleState } from "@/platform/system";

/** iOS also reports "unknown" during launch. */
function convertState(state: string | null | undefined): LifecycleState {
	return state === "active" || state === "background" ? state : "inactive";
}

export const nativeLifecycle: Lifecycle = {
	getState: () => convertState(AppState.currentState),
	addListener: (listener) => {
		const subscription = AppState.addEventListener("change", (state) => listener(convertState(state)));
		return () => subscription.remove();
	},
	addBackButtonListener: (listener) => {
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			listener();
			return true;
		});
		return () => subscription.remove();
	},
	setKeepAwake: (isEnabled) => {
		// Both calls reject on Android while the app has no activity.
		(isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(console.warn);
	},
	hideSplashScreen: () => SplashScreen.hide(),
};
