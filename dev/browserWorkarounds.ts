import { TextInput } from "react-native";
import { preventScrollAfterLongPress } from "./preventScrollAfterLongPress";
import { scrollOnMouseDrag } from "./scrollOnMouseDrag";

// react-native-web lacks currentlyFocusedInput, which BottomSheetTextInput calls on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A phone draws no focus ring around a text field and no permanent scroll bar, and selects only `selectable` text.
// A multiline field is as tall as its text.
const styleElement = document.createElement("style");
styleElement.textContent =
	"input, textarea { outline: none; } textarea { field-sizing: content; } * { scrollbar-width: none; } #root { user-select: none; }";
document.head.append(styleElement);

// A mouse drag scrolls instead of starting the browser's drag and drop of an image.
window.addEventListener("dragstart", (event) => event.preventDefault());
window.addEventListener("pointerdown", scrollOnMouseDrag, { capture: true });
window.addEventListener("touchstart", preventScrollAfterLongPress, { capture: true, passive: false });
