import { useTranslation } from "react-i18next";
import { useShowToast } from "@/components/ui/ToastProvider";
import { getBaseName } from "@/lib/getBaseName";
import { type Destination, saveExportedFile, sendExportedFile } from "@/services/export/deliverFile";
import type { ExportedFile } from "@/services/export/exportDocument";
import { useServices } from "@/stores/ServicesContext";

/** Returns a function that passes an exported file to the system dialog of destination. */
export function useDeliverFile(): (file: ExportedFile, destination: Destination) => Promise<void> {
	const { t } = useTranslation();
	const services = useServices();
	const showToast = useShowToast();
	return async (file, destination) => {
		if (destination !== "save") return sendExportedFile(services, file, destination);
		if (await saveExportedFile(services, file)) showToast(t("fileExport.saved", { fileName: getBaseName(file.path) }));
	};
}
