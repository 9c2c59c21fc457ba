import { useTranslation } from "react-i18next";
import { useShowToast } from "@/components/ui/ToastProvider";
import { getBaseName } from "@/lib/getBaseName";
import type { OutgoingFile } from "@/platform/ShareService";
import { saveExportedFile } from "@/services/export/saveExportedFile";
import { useServices } from "@/stores/ServicesContext";

export type Destination = "share" | "mail" | "print" | "save";

/** Returns a function that passes an exported file to the system dialog of destination. */
export function useDeliverFile(): (file: OutgoingFile, destination: Destination) => Promise<void> {
	const { t } = useTranslation();
	const services = useServices();
	const showToast = useShowToast();
	const { share } = services.platform;
	return async (file, destination) => {
		const fileName = getBaseName(file.path);
		switch (destination) {
			case "share":
				return share.shareFile(file);
			case "mail":
				return share.composeMail(file, fileName);
			case "print":
				return share.printPdf(file.path);
			case "save":
				if (await saveExportedFile(services, file)) showToast(t("fileExport.saved", { fileName }));
		}
	};
}
