import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import type { useAppNavigation } from "@/components/navigation/routes";
import type { IconComponent } from "@/components/ui/ThemedIcon";
import type { DocumentRecord } from "@/domain/document";

export const TOOL_GROUPS = [
	{ name: "organize", tone: "primary" },
	{ name: "mark", tone: "violet" },
	{ name: "protect", tone: "error" },
	{ name: "convert", tone: "teal" },
	{ name: "optimize", tone: "success" },
] as const;

type ToolMessageKey<Key = ParseKeys> = Key extends `${infer Prefix}.keywords` ? Prefix : never;

type ToolSummary = {
	id: string;
	/** The key of a message group that has label (short, for the grid), title, description and keywords (for search). */
	messageKey: ToolMessageKey;
	icon: IconComponent;
	group: (typeof TOOL_GROUPS)[number]["name"];
	/** The sort key within group. docs/tools.md lists the order. */
	position: number;
};

export type ToolOptionsProps = LoadedDocument & { tool: ToolDefinition };

/** documentId is present if the tool was opened from a document, and selectedIds if from a Library selection. */
export type StandaloneToolProps = { tool: ToolDefinition; documentId?: string; selectedIds?: string[] };

type DocumentTool = {
	/** Limits the picker's list, and disables the tool for a preselected document. */
	isEligible?: (document: DocumentRecord) => boolean;
};

/** Works on one picked document, which is unlocked and loaded first. Options renders a ToolForm. */
type OptionsTool = DocumentTool & { kind: "options"; Options: ComponentType<ToolOptionsProps> };

/** Opens another feature's screen with one picked document. */
type RouteTool = DocumentTool & {
	kind: "route";
	openRoute: (navigation: ReturnType<typeof useAppNavigation>, documentId: string) => void;
};

/** Picks its own input, such as outside files or several documents. Flow renders a whole screen. */
type StandaloneTool = {
	kind: "standalone";
	Flow: ComponentType<StandaloneToolProps>;
	/** True if the tool is also offered from a document. */
	acceptsDocument?: boolean;
};

export type ToolDefinition = ToolSummary & (OptionsTool | RouteTool | StandaloneTool);
