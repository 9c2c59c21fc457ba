import FileImage from "lucide-react-native/icons/file-image";
import Type from "lucide-react-native/icons/type";

export const VIEW_MODES = ["pages", "text"] as const;
export const VIEW_MODE_ICONS = { pages: FileImage, text: Type };

export type ViewMode = (typeof VIEW_MODES)[number];
export type ViewModeProps = { viewMode: ViewMode; onViewModeChange: (viewMode: ViewMode) => void };
