import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { type ExtractionExport, exportExtractions } from "@/services/extraction/exportExtractions";
import { useServices } from "@/stores/ServicesContext";

export type SpreadsheetExport = {
	/** Exports at once if every row is reviewed, or else after the user agrees. */
	requestExport: (request: ExtractionExport) => void;
	runExport: (request: ExtractionExport) => void;
	isExporting: boolean;
	pendingRequest: ExtractionExport | null;
	clearPendingRequest: () => void;
};

export function countUnreviewed({ extractions }: ExtractionExport): number {
	return extractions.filter((extraction) => extraction.status === "auto").length;
}

/** Render ExportConfirmSheet with the result. */
export function useSpreadsheetExport(): SpreadsheetExport {
	const { t } = useTranslation();
	const services = useServices();
	const [pendingRequest, setPendingRequest] = useState<ExtractionExport | null>(null);
	const { mutate: runExport, isPending: isExporting } = useMutation({
		mutationFn: (request: ExtractionExport) => exportExtractions(services, request, t),
		onError: useShowError(),
	});
	return {
		requestExport: (request) => (countUnreviewed(request) > 0 ? setPendingRequest(request) : runExport(request)),
		runExport,
		isExporting,
		pendingRequest,
		clearPendingRequest: () => setPendingRequest(null),
	};
}
