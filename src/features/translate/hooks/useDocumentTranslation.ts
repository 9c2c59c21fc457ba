import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { type JobControls, useJob } from "@/components/jobs/useJob";
import type { LanguagePair } from "@/domain/translation/languages";
import type { TranslationPage } from "@/domain/translation/TranslationPage";
import { listSourcePages } from "@/services/translation/sourcePages";
import { type TranslationStage, translateDocument } from "@/services/translation/translateDocument";
import { restoreTranslationPages } from "@/services/translation/translationFiles";
import { useServices } from "@/stores/ServicesContext";

type DocumentTranslation = {
	/** Undefined while loading. */
	pages: TranslationPage[] | undefined;
	job: JobControls;
	stage: TranslationStage;
	/** Translates the unfinished pages from startPageIndex to the end. */
	startTranslation: (startPageIndex: number) => void;
};

export function useDocumentTranslation(
	{ document, pages: documentPages }: LoadedDocument,
	pair: LanguagePair,
): DocumentTranslation {
	const services = useServices();
	const queryClient = useQueryClient();
	const jobKey = `translate:${document.id}`;
	const job = useJob(jobKey);
	const [stage, setStage] = useState<TranslationStage>("translating");

	const { data: sourcePages } = useQuery({
		queryKey: ["translationSource", document.pagesPath],
		queryFn: ({ signal }) => listSourcePages(document, documentPages, signal),
		throwOnError: true,
	});
	const queryKey = ["translation", document.pagesPath, pair];
	const { data: pages } = useQuery({
		queryKey,
		queryFn: sourcePages
			? (): Promise<TranslationPage[]> =>
					restoreTranslationPages(services.platform.files, { document, pair }, sourcePages)
			: skipToken,
		throwOnError: true,
	});

	// Jobs run one at a time, so a translation that outlived its screen would delay every save for minutes.
	useEffect(() => () => void services.jobs.cancelJob(jobKey), [services, jobKey]);

	function startTranslation(startPageIndex: number): void {
		if (!pages) return;
		const onPagesChange = (newPages: TranslationPage[]): void => void queryClient.setQueryData(queryKey, newPages);
		job.startJob({
			documentIds: [document.id],
			runTask: (context) =>
				translateDocument(
					services,
					{ document, pair, pages, startPageIndex, onPagesChange, onStageChange: setStage },
					context,
				),
			onSuccess: () => services.platform.haptics.playEffect("success"),
		});
	}

	return { pages, job, stage, startTranslation };
}
