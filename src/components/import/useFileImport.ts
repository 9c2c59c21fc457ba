import { useEffect, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { logUnexpectedError, useShowError } from "@/components/errors/useShowError";
import { type JobControls, useJob } from "@/components/jobs/useJob";
import { useAppNavigation } from "@/components/navigation/routes";
import { useShowToast } from "@/components/ui/ToastProvider";
import { OFFICE_MIME_TYPES } from "@/domain/conversion/officeFormats";
import type { DocumentRecord } from "@/domain/document";
import type { Omission } from "@/domain/sandbox/officeMethods";
import { formatLocalizedText } from "@/i18n/LocalizedText";
import type { ExternalFile } from "@/platform/FilePicker";
import { type ImportItem, ImportQueue, type ImportResult } from "@/services/import/ImportQueue";
import { useServices } from "@/stores/ServicesContext";
import { describeOmissions } from "./describeOmissions";

const DOCUMENT_MIME_TYPES = ["application/pdf", ...Object.values(OFFICE_MIME_TYPES).flat()];

type FileImportOptions = {
	/** Photos go to a scan draft, which Review opens. Defaults to true. */
	acceptsPhotos?: boolean;
	/** Defaults to true. */
	allowsMultiple?: boolean;
	/** What the picker offers besides photos. Defaults to PDF and Office files. */
	documentMimeTypes?: readonly string[];
	/** Names in a toast what the conversion of an Office file left out. Defaults to true. */
	reportsOmissions?: boolean;
	/** Receives at least one document. By default a single document is opened, and several are counted in a toast. */
	onImported?: (documents: DocumentRecord[], omissions: Omission[]) => void;
};

export type FileImport = {
	/** Opens the system's file picker. */
	pickFiles: () => void;
	/** Imports files that another app shared. They join an import that is in progress. */
	importFiles: (files: readonly ExternalFile[]) => void;
	/** For FileImportSheet. */
	sheetControls: { queue: ImportQueue; job: JobControls; continueImport: () => void; completeImport: () => void };
};

function isResolved({ state }: ImportItem): boolean {
	return ["imported", "addedToDraft", "skipped"].includes(state.status);
}

/** Imports PDFs, photos and Office files. Render FileImportSheet in a component that stays mounted meanwhile. */
export function useFileImport({
	acceptsPhotos = true,
	allowsMultiple = true,
	documentMimeTypes = DOCUMENT_MIME_TYPES,
	reportsOmissions = true,
	onImported,
}: FileImportOptions = {}): FileImport {
	const { t } = useTranslation();
	const services = useServices();
	const navigation = useAppNavigation();
	const showError = useShowError();
	const showToast = useShowToast();
	const jobKey = `importFiles:${useId()}`;
	const job = useJob(jobKey);
	const [queue] = useState(() => new ImportQueue(services, { acceptsPhotos }));

	useEffect(() => {
		return () => void services.jobs.cancelJob(jobKey).then(() => queue.finishImport());
	}, [services, jobKey, queue]);

	function showResult({ documents, draftId, omissions }: ImportResult): void {
		if (draftId) navigation.navigate("Review", { draftId });
		if (documents.length === 0) return;
		if (onImported) onImported(documents, omissions);
		else if (documents.length === 1 && !draftId) navigation.navigate("Document", { documentId: documents[0].id });
		else {
			showToast(t("fileImport.importedCount", { count: documents.length }));
			const hasOnlyInvoices = !draftId && documents.every((document) => document.extractionPath);
			if (hasOnlyInvoices) navigation.navigate("ExtractedData", { type: "invoice" });
		}
		if (reportsOmissions && omissions.length > 0) {
			showToast(formatLocalizedText(t, describeOmissions(t, omissions)), "error");
		}
	}

	function completeImport(): void {
		for (const { state } of queue.store.getState()) {
			if (state.status === "failed") logUnexpectedError(state.error);
		}
		queue.finishImport().then(showResult, showError);
	}

	function completeIfResolved(): void {
		if (queue.store.getState().every(isResolved)) completeImport();
	}

	/** A job that is already running also imports the files that are queued meanwhile. */
	function continueImport(): void {
		if (queue.listQueuedItems().length === 0) {
			completeIfResolved();
			return;
		}
		job.startJob({
			documentIds: [],
			runTask: (context) => queue.importQueuedFiles(context),
			onSuccess: completeIfResolved,
		});
	}

	/** Keeps what has been imported so far. */
	async function stopImport(): Promise<void> {
		job.dismissFailure();
		await services.jobs.cancelJob(jobKey);
		await queue.finishImport();
	}

	function importFiles(files: readonly ExternalFile[]): void {
		queue.addFiles(files);
		continueImport();
	}

	function pickFiles(): void {
		const mimeTypes = [...documentMimeTypes, ...(acceptsPhotos ? ["image/*"] : [])];
		services.platform.filePicker.pickFiles({ mimeTypes, allowsMultiple }).then(importFiles, showError);
	}

	return {
		pickFiles,
		importFiles,
		sheetControls: {
			queue,
			job: { ...job, cancelJob: stopImport, dismissFailure: stopImport },
			continueImport,
			completeImport,
		},
	};
}
