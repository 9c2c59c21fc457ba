import { impactAsync, NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import type { HapticEffect, Haptics } from "@/platform/system";

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
	selection: selectionAsync,
	impact: impactAsync,
	success: () => notificationAsync(NotificationFeedbackType.Success),
	error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
	playEffect: (effect) => {
		EFFECT_PLAYERS[effect]().catch(console.warn);
	},
};
