import { useId, useState } from "react";
import { useShowError } from "@/components/errors/useShowError";
import { type JobControls, useJob } from "@/components/jobs/useJob";
import { assertPageCount } from "@/domain/limits";
import type { ExternalFile } from "@/platform/FilePicker";
import { useServices } from "@/stores/ServicesContext";
import { createPhotoImportTask, type PhotoResult } from "./createPhotoImportTask";
import type { CaptureSession } from "./useCaptureSession";

export type PhotoImport = {
	job: JobControls;
	/** The results of an import that skipped a photo, until they are dismissed. */
	report: PhotoResult[] | null;
	isSheetOpen: boolean;
	pickPhotos: () => void;
	dismissReport: () => void;
};

type PhotoSession = Partial<Pick<CaptureSession, "isRetake" | "cardChoice" | "finishSession" | "pickPhotos">> & {
	pageCount: number;
	queuePhoto: (sourceUri: string, isBackSide: boolean) => Promise<unknown>;
};

/** Adds photos from the gallery to session, and finishes the session if any was added. */
export function usePhotoImport(session: PhotoSession): PhotoImport {
	const { filePicker } = useServices().platform;
	const pickPhotos = session.pickPhotos ?? (() => filePicker.pickPhotos());
	const showError = useShowError();
	const job = useJob(`importPhotos:${useId()}`);
	const [report, setReport] = useState<PhotoResult[] | null>(null);

	function importFiles(pickedFiles: ExternalFile[]): void {
		if (pickedFiles.length === 0) return;
		if (!session.isRetake) assertPageCount(session.pageCount + pickedFiles.length);
		const files = session.isRetake ? pickedFiles.slice(0, 1) : pickedFiles;
		job.startJob({
			documentIds: [],
			runTask: createPhotoImportTask(files, (file) =>
				session.queuePhoto(file.uri, file === files[0] && session.cardChoice === "backSide"),
			),
			onSuccess: (results) => {
				if (results.some((result) => result.skipReason)) setReport(results);
				else session.finishSession?.();
			},
		});
	}

	function dismissReport(): void {
		setReport(null);
		if (report?.some((result) => !result.skipReason)) session.finishSession?.();
	}

	return {
		job,
		report,
		isSheetOpen: job.isActive || job.state?.status === "failed" || report !== null,
		dismissReport,
		pickPhotos: () => pickPhotos().then(importFiles).catch(showError),
	};
}
