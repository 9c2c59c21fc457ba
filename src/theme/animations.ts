import { Easing, FadeIn, FadeInDown, FadeOut, type WithTimingConfig } from "react-native-reanimated";

// Reanimated skips all of these when the system's reduced-motion setting is on.
const STANDARD_EASING = Easing.bezier(0.2, 0.8, 0.2, 1);

export const STANDARD_TIMING: WithTimingConfig = { duration: 350, easing: STANDARD_EASING };
export const PRESS_TIMING: WithTimingConfig = { duration: 110, easing: STANDARD_EASING };
export const SHEET_TIMING: WithTimingConfig = { duration: 420, easing: Easing.bezier(0.2, 0.9, 0.25, 1) };

export const FADE_IN = FadeIn.duration(300);
export const FADE_OUT = FadeOut.duration(160);
export const SLIDE_UP = FadeInDown.duration(320);
