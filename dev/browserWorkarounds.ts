import { TextInput } from "react-native";

// react-native-web lacks currentlyFocusedInput, which BottomSheetTextInput calls on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A phone draws no focus ring around a text field and no permanent scroll bar.
const styleElement = document.createElement("style");
styleElement.textContent = "input, textarea { outline: none; } * { scrollbar-width: none; }";
document.head.append(styleElement);
