import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { PasswordForm } from "@/components/documents/PasswordForm";
import { JobSheet } from "@/components/jobs/JobSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { splitIntoParts } from "@/domain/import/splitIntoParts";
import { MAX_PAGE_COUNT } from "@/domain/limits";
import type { ImportItem } from "@/services/import/ImportQueue";
import { ImportReportSheet } from "./ImportReportSheet";
import { PartList } from "./PartList";
import type { FileImport } from "./useFileImport";

type QuestionSheetProps = FileImport["sheetControls"] & { item: ImportItem; hasOtherItems: boolean };

/** Asks for a file's password, or whether to import it in parts. */
function QuestionSheet({ item, hasOtherItems, queue, continueImport }: QuestionSheetProps): ReactNode {
	const { t } = useTranslation();
	const { file, state } = item;

	function skipItem(): void {
		queue.skipItem(item);
		continueImport();
	}

	function acceptSplit(): void {
		queue.acceptSplit(item);
		continueImport();
	}

	const skipButton = (
		<ActionButton
			variant="outlined"
			label={t(hasOtherItems ? "fileImport.skipFile" : "common.cancel")}
			onPress={skipItem}
		/>
	);
	if (state.status !== "needsSplit") {
		return (
			<ModalSheet
				title={t("protection.title")}
				description={t("protection.description", { name: file.name })}
				onClose={skipItem}
			>
				<PasswordForm onSubmit={(password) => queue.submitPassword(item, password).then(continueImport)} />
				{skipButton}
			</ModalSheet>
		);
	}
	const parts = splitIntoParts(state.pageCount);
	return (
		<ModalSheet
			title={t("fileImport.splitTitle", { partCount: parts.length })}
			description={t("fileImport.splitDescription", {
				name: file.name,
				pageCount: state.pageCount,
				maxPageCount: MAX_PAGE_COUNT,
			})}
			onClose={skipItem}
		>
			<PartList parts={parts} />
			<ActionButton label={t("fileImport.splitConfirm", { partCount: parts.length })} onPress={acceptSplit} />
			{skipButton}
		</ModalSheet>
	);
}

/** Shows an import's progress, then its questions one by one, then a report if a file failed. */
export function FileImportSheet({ fileImport: { sheetControls } }: { fileImport: FileImport }): ReactNode {
	const { t } = useTranslation();
	const { queue, job, continueImport, completeImport } = sheetControls;
	const items = useStore(queue.store);
	const queuedItem = items.find(({ state }) => state.status === "queued");
	const questionItem = items.find(({ state }) => state.status === "needsPassword" || state.status === "needsSplit");

	function retryFailures(): void {
		queue.retryFailures();
		continueImport();
	}

	if (queuedItem) return <JobSheet job={job} title={t("fileImport.importing", { name: queuedItem.file.name })} />;
	if (questionItem) {
		return (
			<QuestionSheet key={questionItem.path} {...sheetControls} item={questionItem} hasOtherItems={items.length > 1} />
		);
	}
	if (!items.some(({ state }) => state.status === "failed")) return null;
	return <ImportReportSheet items={items} onRetry={retryFailures} onClose={completeImport} />;
}
