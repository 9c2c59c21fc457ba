import { FORMAT_ICONS } from "@/components/tools/formatIcons";
import type { ToolDefinition } from "../ToolDefinition";

function defineExportTool(id: string, format: "docx" | "xlsx" | "pptx" | "jpg", position: number): ToolDefinition {
	return {
		id,
		messageKey: `fileExport.tools.${format}`,
		icon: FORMAT_ICONS[format],
		group: "convert",
		position,
		kind: "route",
		openRoute: (navigation, documentId) => navigation.navigate("Export", { documentId, format }),
	};
}

export const pdfToWordTool = defineExportTool("pdfToWord", "docx", 1);
export const pdfToExcelTool = defineExportTool("pdfToExcel", "xlsx", 2);
export const pdfToPowerPointTool = defineExportTool("pdfToPowerPoint", "pptx", 3);
export const pdfToJpgTool = defineExportTool("pdfToJpg", "jpg", 4);
