import { useAppNavigation } from "@/components/navigation/routes";
import type { ToolDefinition } from "./ToolDefinition";

/** Returns a function that opens tool's next step: its picker, or with documentId its options or route. */
export function useOpenTool(): (tool: ToolDefinition, documentId?: string) => void {
	const navigation = useAppNavigation();
	return (tool, documentId) => {
		// A second tap during the transition must not open the tool twice.
		if (!navigation.isFocused()) return;
		if (tool.kind === "route" && documentId) tool.openRoute(navigation, documentId);
		else navigation.push("Tool", { toolId: tool.id, documentId });
	};
}
