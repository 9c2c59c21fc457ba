import File from "lucide-react-native/icons/file";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import Images from "lucide-react-native/icons/images";
import Presentation from "lucide-react-native/icons/presentation";
import Table from "lucide-react-native/icons/table";
import Type from "lucide-react-native/icons/type";
import type { IconComponent } from "@/components/ui/ThemedIcon";
import type { ExportFormat } from "@/domain/export/ExportFormat";

export const FORMAT_ICONS: Record<ExportFormat, IconComponent> = {
	pdf: File,
	docx: FileText,
	xlsx: FileSpreadsheet,
	pptx: Presentation,
	jpg: Image,
	png: Images,
	txt: Type,
	csv: Table,
};
