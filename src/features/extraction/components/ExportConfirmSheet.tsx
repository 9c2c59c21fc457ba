import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { countUnreviewed, type SpreadsheetExport } from "../hooks/useSpreadsheetExport";

export function ExportConfirmSheet({ spreadsheetExport }: { spreadsheetExport: SpreadsheetExport }): ReactNode {
	const { t } = useTranslation();
	const { pendingRequest, runExport, clearPendingRequest } = spreadsheetExport;
	if (!pendingRequest) return null;
	return (
		<ConfirmSheet
			title={t("extractedData.exportTitle", { count: countUnreviewed(pendingRequest) })}
			description={t("extractedData.exportDescription")}
			confirmLabel={t("extractedData.exportConfirm")}
			onConfirm={() => runExport(pendingRequest)}
			onClose={clearPendingRequest}
		/>
	);
}
