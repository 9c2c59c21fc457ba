import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import {
	type UnprotectedOutputConfirmation,
	useUnprotectedOutputConfirmation,
} from "@/components/documents/UnprotectedOutputSheet";
import { useShowError } from "@/components/errors/useShowError";
import { type JobControls, useJob } from "@/components/jobs/useJob";
import type { Page } from "@/domain/document";
import { countUnreadPages } from "@/domain/export/countUnreadPages";
import { isTextFormat } from "@/domain/export/ExportFormat";
import type { Destination } from "@/services/export/deliverFile";
import type { ExportInput } from "@/services/export/ExportInput";
import { exportDocument } from "@/services/export/exportDocument";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { useServices } from "@/stores/ServicesContext";
import { useDeliverFile } from "./useDeliverFile";

export type ExportRequest = LoadedDocument &
	Pick<ExportInput, "format" | "pageIndexes" | "name" | "recognizesText"> & { destination: Destination };

type Question =
	{ kind: "noMail"; request: ExportRequest } | { kind: "recognition"; request: ExportRequest; unreadPageCount: number };

export type ExportFlow = {
	job: JobControls;
	jobTitle: string;
	confirmation: UnprotectedOutputConfirmation;
	question: Question | null;
	dismissQuestion: () => void;
	/** Asks about a missing mail account, a lost password and missing text, in that order, then calls startExport. */
	requestExport: (request: ExportRequest) => void;
	startExport: (request: ExportRequest) => void;
};

export function useExportFlow(documentId: string): ExportFlow {
	const { t } = useTranslation();
	const services = useServices();
	const job = useJob(`export:${documentId}`);
	const confirmation = useUnprotectedOutputConfirmation();
	const deliverFile = useDeliverFile();
	const showError = useShowError();
	const [question, setQuestion] = useState<Question | null>(null);
	const [jobTitle, setJobTitle] = useState("");

	function startExport({ destination, format, pageIndexes, name, recognizesText }: ExportRequest): void {
		const sheetNames = { table: t("fileExport.sheetNames.table"), text: t("fileExport.sheetNames.text") };
		const removesPassword = destination === "print";
		const input = { documentId, format, pageIndexes, name, recognizesText, removesPassword, sheetNames };
		job.startJob({
			documentIds: [documentId],
			runTask: (context) => exportDocument(services, input, context),
			onSuccess: (file) => deliverFile(file, destination).catch(showError),
		});
	}

	function offerRecognition(request: ExportRequest, pages: readonly Page[]): void {
		const unreadPageCount = countUnreadPages(request.pageIndexes.map((pageIndex) => pages[pageIndex]));
		if (unreadPageCount > 0) setQuestion({ kind: "recognition", request, unreadPageCount });
		else startExport(request);
	}

	function checkText(request: ExportRequest): void {
		if (!isTextFormat(request.format)) {
			startExport(request);
		} else if (request.pages.some((page) => page.isTextPending)) {
			job.startJob({
				documentIds: [documentId],
				runTask: (context) => readDocumentPages(services, documentId, context),
				onSuccess: (pages) => offerRecognition(request, pages),
			});
		} else {
			offerRecognition(request, request.pages);
		}
	}

	function checkProtection(request: ExportRequest): void {
		if (request.format === "pdf" && request.destination !== "print") startExport(request);
		else confirmation.confirmOutput([request.document], () => checkText(request));
	}

	async function checkMailAccount(request: ExportRequest): Promise<void> {
		const lacksAccount = request.destination === "mail" && !(await services.platform.share.canComposeMail());
		if (lacksAccount) setQuestion({ kind: "noMail", request });
		else checkProtection(request);
	}

	function requestExport(request: ExportRequest): void {
		const format = t(`fileExport.formats.${request.format}.label`);
		setJobTitle(request.destination === "print" ? t("fileExport.printProgress") : t("fileExport.progress", { format }));
		checkMailAccount(request).catch(showError);
	}

	return {
		job,
		jobTitle,
		confirmation,
		question,
		dismissQuestion: () => setQuestion(null),
		requestExport,
		startExport,
	};
}
