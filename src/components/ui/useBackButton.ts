import { useEffect, useEffectEvent } from "react";
import { usePlatform } from "@/platform/PlatformContext";

/** While isEnabled, Android's back button calls onPress instead of navigating. The latest enabled caller has priority. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
	const { lifecycle } = usePlatform();
	const handlePress = useEffectEvent(onPress);
	useEffect(() => {
		if (isEnabled) return lifecycle.addBackButtonListener(() => handlePress());
	}, [isEnabled, lifecycle]);
}
