import { useShowError } from "@/components/errors/useShowError";
import { type JobControls, useJob } from "@/components/jobs/useJob";
import type { DocumentRecord } from "@/domain/document";
import { createDocumentArchive } from "@/services/tools/createDocumentArchive";
import { useServices } from "@/stores/ServicesContext";

type ArchiveSharing = {
	archiveJob: JobControls;
	/** Writes the PDFs of documents to one zip file and opens the share sheet with it. */
	shareArchive: (documents: readonly DocumentRecord[], archiveTitle?: string) => void;
};

export function useArchiveSharing(jobKey: string): ArchiveSharing {
	const services = useServices();
	const showError = useShowError();
	const archiveJob = useJob(jobKey);

	function shareArchive(documents: readonly DocumentRecord[], archiveTitle?: string): void {
		archiveJob.startJob({
			documentIds: documents.map(({ id }) => id),
			runTask: (context) => createDocumentArchive(services, { documents, archiveTitle }, context),
			onSuccess: (file) => services.platform.share.shareFile(file).catch(showError),
		});
	}

	return { archiveJob, shareArchive };
}
