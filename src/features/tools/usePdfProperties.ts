import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { DocumentRecord } from "@/domain/document";
import { type PdfProperties, readPdfProperties } from "@/services/tools/readPdfProperties";
import { useServices } from "@/stores/ServicesContext";

export function usePdfProperties(document: DocumentRecord): UseQueryResult<PdfProperties> {
	const services = useServices();
	return useQuery({
		queryKey: ["pdfProperties", document.pdfPath],
		queryFn: ({ signal }) => readPdfProperties(services, document.id, signal),
	});
}
