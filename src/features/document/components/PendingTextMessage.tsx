import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorMessage } from "@/components/errors/ErrorMessage";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { DocumentRecord } from "@/domain/document";
import { usePages } from "@/stores/documentHooks";

/** Stands in for a document's text while it is read from the PDF, and offers a retry if that fails. */
export function PendingTextMessage({ document }: { document: DocumentRecord }): ReactNode {
	const { t } = useTranslation();
	const { error, refetch } = usePages(document);
	if (error) return <ErrorMessage error={error} onRetry={refetch} />;
	return (
		<StatusMessage
			illustration={
				<View>
					<LoadingIndicator />
				</View>
			}
			title={t("fileImport.readingText")}
			description={t("fileImport.readingTextDescription")}
		/>
	);
}
