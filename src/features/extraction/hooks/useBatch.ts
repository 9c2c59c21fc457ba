import { type JobControls, useJob } from "@/components/jobs/useJob";
import type { StackScreenProps } from "@/components/navigation/routes";
import type { ExtractionType } from "@/domain/extraction/Extraction";
import { joinInvoices, splitInvoices } from "@/services/extraction/regroupInvoices";
import { useServices } from "@/stores/ServicesContext";

export type Batch = {
	documentIds: readonly string[];
	index: number;
	hasNext: boolean;
	regroupJob: JobControls;
	openIndex: (index: number) => void;
	/** Opens the next document. After the last one, a batch ends at the list of type and a single document goes back. */
	openNext: (type: ExtractionType) => void;
	joinInto: (targetDocumentId: string) => void;
	splitAt: (startPageIndexes: number[]) => void;
};

/** Tracks the documents that the screen steps through, in its route parameters. */
export function useBatch({ navigation, route }: StackScreenProps<"Extraction">): Batch {
	const services = useServices();
	const regroupJob = useJob(`regroupInvoices:${route.key}`);
	const { documentIds, index = 0 } = route.params;
	const documentId = documentIds[index];
	const hasNext = index + 1 < documentIds.length;

	/** Puts newIds in place of the current document and opens the first of them. */
	function replaceCurrent(newIds: string[]): void {
		const allIds = [...new Set(documentIds.flatMap((id) => (id === documentId ? newIds : [id])))];
		navigation.setParams({ documentIds: allIds, index: allIds.indexOf(newIds[0]) });
	}

	return {
		documentIds,
		index,
		hasNext,
		regroupJob,
		openIndex: (newIndex) => navigation.setParams({ index: newIndex }),
		openNext: (type) => {
			if (hasNext) navigation.setParams({ index: index + 1 });
			else if (documentIds.length > 1) navigation.popTo("ExtractedData", { type });
			else navigation.goBack();
		},
		joinInto: (targetDocumentId) =>
			regroupJob.startJob({
				// The job deletes documentId, which would cancel a job that lists it.
				documentIds: [targetDocumentId],
				runTask: (context) => joinInvoices(services, { documentId, targetDocumentId }, context),
				onSuccess: () => replaceCurrent([targetDocumentId]),
			}),
		splitAt: (startPageIndexes) =>
			regroupJob.startJob({
				documentIds: [documentId],
				runTask: (context) => splitInvoices(services, { documentId, startPageIndexes }, context),
				onSuccess: replaceCurrent,
			}),
	};
}
