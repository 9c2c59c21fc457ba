import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { DocumentLoader, type LoadedDocument } from "@/components/documents/DocumentLoader";
import { ErrorMessage } from "@/components/errors/ErrorMessage";
import { JobSheet } from "@/components/jobs/JobSheet";
import type { StackScreenProps } from "@/components/navigation/routes";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { Screen } from "@/components/ui/Screen";
import { TopBar } from "@/components/ui/TopBar";
import type { ExtractionType } from "@/domain/extraction/Extraction";
import { loadExtraction } from "@/services/extraction/extractDocument";
import { useServices } from "@/stores/ServicesContext";
import { ExtractionForm } from "./components/ExtractionForm";
import { type Batch, useBatch } from "./hooks/useBatch";

function ExtractionLoader({ document, pages, batch }: LoadedDocument & { batch: Batch }): ReactNode {
	const services = useServices();
	const [requestedType, setRequestedType] = useState<ExtractionType>();
	// The result is the starting point of one form, so it is neither shared nor reloaded when that form is saved.
	const {
		data: extraction,
		error,
		refetch,
	} = useQuery({
		queryKey: ["initialExtraction", useId(), document.id, requestedType],
		queryFn: () => loadExtraction(services, document.id, requestedType),
	});
	if (!extraction) {
		return (
			<Screen>
				<TopBar />
				{error ? <ErrorMessage error={error} onRetry={refetch} /> : <LoadingIndicator />}
			</Screen>
		);
	}
	return (
		<ExtractionForm
			key={extraction.id}
			document={document}
			pages={pages}
			initialExtraction={extraction}
			batch={batch}
			onChangeType={setRequestedType}
		/>
	);
}

export function ExtractionScreen(screenProps: StackScreenProps<"Extraction">): ReactNode {
	const { t } = useTranslation();
	const batch = useBatch(screenProps);
	const documentId = batch.documentIds[batch.index];
	return (
		<>
			{batch.regroupJob.isActive ? (
				<Screen>
					<TopBar />
				</Screen>
			) : (
				<DocumentLoader key={documentId} documentId={documentId}>
					{(loadedDocument) => <ExtractionLoader {...loadedDocument} batch={batch} />}
				</DocumentLoader>
			)}
			<JobSheet job={batch.regroupJob} title={t("extraction.regrouping")} />
		</>
	);
}
