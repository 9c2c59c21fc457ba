import { ANNOTATION_TOOL_ICONS } from "@/components/tools/annotationToolIcons";
import type { AnnotationTool } from "@/domain/annotation/Annotation";
import type { ToolDefinition } from "../ToolDefinition";

function defineEditorTool(
	tool: Exclude<AnnotationTool, "select">,
	listing: Pick<ToolDefinition, "group" | "position">,
): ToolDefinition {
	return {
		...listing,
		id: tool,
		messageKey: `annotationTools.${tool}`,
		icon: ANNOTATION_TOOL_ICONS[tool],
		kind: "route",
		openRoute: (navigation, documentId) => navigation.push("Annotate", { documentId, tool }),
	};
}

export const signTool = defineEditorTool("sign", { group: "mark", position: 1 });
export const textTool = defineEditorTool("text", { group: "mark", position: 2 });
export const highlightTool = defineEditorTool("highlight", { group: "mark", position: 3 });
export const noteTool = defineEditorTool("note", { group: "mark", position: 4 });
export const drawTool = defineEditorTool("draw", { group: "mark", position: 5 });
export const redactTool = defineEditorTool("redact", { group: "protect", position: 3 });
