import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import type { ToolDefinition } from "../ToolDefinition";

export const qaTool: ToolDefinition = {
	id: "qa",
	messageKey: "qa",
	icon: MessageCircleQuestionMark,
	group: "optimize",
	position: 4,
	kind: "route",
	openRoute: (navigation, documentId) => navigation.navigate("Questions", { documentId }),
};
