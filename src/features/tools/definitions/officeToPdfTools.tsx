import FileType from "lucide-react-native/icons/file-type";
import FileUp from "lucide-react-native/icons/file-up";
import MonitorPlay from "lucide-react-native/icons/monitor-play";
import Sheet from "lucide-react-native/icons/sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeOmissions } from "@/components/import/describeOmissions";
import { FileImportSheet } from "@/components/import/FileImportSheet";
import { useFileImport } from "@/components/import/useFileImport";
import { useShowToolResult } from "@/components/tools/useShowToolResult";
import { OFFICE_MIME_TYPES, type OfficeFormat } from "@/domain/conversion/officeFormats";
import { ConversionStart } from "../components/ConversionStart";
import type { ToolDefinition } from "../ToolDefinition";

function OfficeToPdfFlow({ format }: { format: OfficeFormat }): ReactNode {
	const { t } = useTranslation();
	const showToolResult = useShowToolResult();
	const fileImport = useFileImport({
		acceptsPhotos: false,
		documentMimeTypes: OFFICE_MIME_TYPES[format],
		reportsOmissions: false,
		onImported: (documents, omissions) =>
			showToolResult({
				documentIds: documents.map(({ id }) => id),
				heading: { key: "conversion.done" },
				notices: omissions.length > 0 ? [{ ...describeOmissions(t, omissions), tone: "warning" }] : [],
			}),
	});
	return (
		<>
			<ConversionStart
				source={format}
				pickAction={{ icon: FileUp, label: t("conversion.chooseFiles"), onPress: fileImport.pickFiles }}
			/>
			<FileImportSheet fileImport={fileImport} />
		</>
	);
}

export const wordToPdfTool: ToolDefinition = {
	id: "wordToPdf",
	messageKey: "conversion.word",
	icon: FileType,
	group: "convert",
	position: 5,
	kind: "standalone",
	Flow: () => <OfficeToPdfFlow format="word" />,
};

export const excelToPdfTool: ToolDefinition = {
	id: "excelToPdf",
	messageKey: "conversion.excel",
	icon: Sheet,
	group: "convert",
	position: 6,
	kind: "standalone",
	Flow: () => <OfficeToPdfFlow format="excel" />,
};

export const powerPointToPdfTool: ToolDefinition = {
	id: "powerPointToPdf",
	messageKey: "conversion.powerPoint",
	icon: MonitorPlay,
	group: "convert",
	position: 7,
	kind: "standalone",
	Flow: () => <OfficeToPdfFlow format="powerPoint" />,
};
