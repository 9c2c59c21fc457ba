import EyeOff from "lucide-react-native/icons/eye-off";
import Highlighter from "lucide-react-native/icons/highlighter";
import MousePointer2 from "lucide-react-native/icons/mouse-pointer-2";
import PenLine from "lucide-react-native/icons/pen-line";
import Signature from "lucide-react-native/icons/signature";
import StickyNote from "lucide-react-native/icons/sticky-note";
import Type from "lucide-react-native/icons/type";
import type { IconComponent } from "@/components/ui/ThemedIcon";
import type { AnnotationTool } from "@/domain/annotation/Annotation";

export const ANNOTATION_TOOL_ICONS: Record<AnnotationTool, IconComponent> = {
	select: MousePointer2,
	sign: Signature,
	text: Type,
	highlight: Highlighter,
	note: StickyNote,
	draw: PenLine,
	redact: EyeOff,
};
