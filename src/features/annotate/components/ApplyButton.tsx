import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { useSignedDocument } from "@/components/tools/DigitalSignatureNotice";
import { useShowToolResult } from "@/components/tools/useShowToolResult";
import { ActionButton } from "@/components/ui/ActionButton";
import type { Annotation } from "@/domain/annotation/Annotation";
import { fitTitle } from "@/domain/fitTitle";
import { applyAnnotations } from "@/services/annotation/applyAnnotations";
import { useServices } from "@/stores/ServicesContext";
import type { EditorState } from "../hooks/useEditorState";
import { RedactionReviewSheet } from "./RedactionReviewSheet";

function getOutcome(annotations: readonly Annotation[]): "redacted" | "signed" | "annotated" {
	if (annotations.some(({ kind }) => kind === "redact")) return "redacted";
	return annotations.some(({ kind }) => kind === "signature") ? "signed" : "annotated";
}

export function ApplyButton({ document, pages, editor }: LoadedDocument & { editor: EditorState }): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const job = useJob(`annotate:${document.id}`);
	const showToolResult = useShowToolResult();
	const signatureCheck = useSignedDocument([document]);
	const [isReviewing, setIsReviewing] = useState(false);
	const outcome = getOutcome(editor.annotations);
	const isRedacting = outcome === "redacted";

	function startApplying(annotations: readonly Annotation[]): void {
		const title = fitTitle(document.title, (sourceTitle) =>
			t(`annotate.${outcome}.documentTitle`, { title: sourceTitle }),
		);
		setIsReviewing(false);
		job.startJob({
			documentIds: [document.id],
			runTask: (context) => applyAnnotations(services, { documentId: document.id, title, annotations }, context),
			onSuccess: ({ id }) =>
				showToolResult({
					documentIds: [id],
					heading: { key: `annotate.${outcome}.done` },
					notices: isRedacting ? [{ key: "redaction.verified", tone: "success" }] : [],
					deletableOriginalId: isRedacting ? document.id : undefined,
				}),
		});
	}

	return (
		<>
			<ActionButton
				label={t(editor.tool === "sign" ? "common.confirm" : "annotate.apply")}
				isDisabled={editor.annotations.length === 0}
				isLoading={signatureCheck.isPending}
				onPress={() => (isRedacting ? setIsReviewing(true) : startApplying(editor.annotations))}
			/>
			{isReviewing && (
				<RedactionReviewSheet
					pages={pages}
					annotations={editor.annotations}
					onConfirm={(addedRedactions) => startApplying([...editor.annotations, ...addedRedactions])}
					onClose={() => setIsReviewing(false)}
				/>
			)}
			<JobSheet job={job} title={t(`annotate.${outcome}.progress`)} unit="page" />
		</>
	);
}
