import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { AnnotationTool } from "@/domain/annotation/Annotation";
import type { ExportFormat } from "@/domain/export/ExportFormat";
import type { ExtractionType } from "@/domain/extraction/Extraction";
import type { Rect } from "@/domain/geometry";
import type { LocalizedText } from "@/i18n/LocalizedText";

export type TabParams = {
	Library: undefined;
	Scan: undefined;
	Tools: undefined;
	Vault: undefined;
	Settings: undefined;
};

/** Features open each other's screens through these routes only. */
export type StackParams = {
	Annotate: { documentId: string; tool?: AnnotationTool; pageIndex?: number };
	Backup: undefined;
	Capture: { draftId: string; replacedCaptureId?: string };
	Document: {
		documentId: string;
		pageIndex?: number;
		/** Areas to mark on the page at pageIndex, in the coordinate space of its size. */
		highlightRects?: Rect[];
		/** Words to mark on the page at pageIndex, in place of highlightRects. */
		highlightQuery?: string;
	};
	DocumentTools: { documentId: string };
	Export: { documentId: string; format?: ExportFormat };
	ExtractedData: { type?: ExtractionType } | undefined;
	/** Steps through documentIds, starting at index. */
	Extraction: { documentIds: string[]; index?: number };
	License: { componentIndex: number };
	Licenses: undefined;
	Privacy: undefined;
	Questions: { documentId: string };
	/** With keepsDraft, Review returns to the screen that uses the draft instead of saving it. */
	Review: { draftId: string; keepsDraft?: boolean };
	Signatures: undefined;
	Tabs: NavigatorScreenParams<TabParams> | undefined;
	/** selectedIds replaces the picker of a tool that takes several documents. */
	Tool: { toolId: string; documentId?: string; selectedIds?: string[] };
	/** Opened through useShowToolResult. */
	ToolResult: {
		documentIds: string[];
		heading?: LocalizedText;
		/** Shows this size beside the new document's. */
		originalSizeBytes?: number;
		notices?: (LocalizedText & { tone?: "success" | "warning" })[];
		/** Offers to delete this document. */
		deletableOriginalId?: string;
	};
	Translate: { documentId: string; pageIndex?: number };
	VaultPin: { purpose: "changePin" | "enableBiometrics" };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
	return useNavigation<NativeStackNavigationProp<StackParams>>();
}
