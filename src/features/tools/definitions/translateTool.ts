import Languages from "lucide-react-native/icons/languages";
import type { ToolDefinition } from "../ToolDefinition";

export const translateTool: ToolDefinition = {
	id: "translate",
	messageKey: "translate.tool",
	icon: Languages,
	group: "optimize",
	position: 3,
	kind: "route",
	openRoute: (navigation, documentId) => navigation.navigate("Translate", { documentId }),
};
