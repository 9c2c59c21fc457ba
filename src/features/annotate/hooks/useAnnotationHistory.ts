import { useState } from "react";
import { useShowError } from "@/components/errors/useShowError";
import type { Annotation } from "@/domain/annotation/Annotation";
import { writeAnnotationDraft } from "@/services/annotation/annotationDrafts";
import { useServices } from "@/stores/ServicesContext";

export type AnnotationHistory = {
	annotations: readonly Annotation[];
	canUndo: boolean;
	canRedo: boolean;
	/** True if the stored draft lacks the latest change. */
	hasDraftWriteFailed: boolean;
	commitAnnotations: (annotations: readonly Annotation[]) => void;
	/** Undoes (-1) or redoes (1) one change, and returns an annotation that it affected. */
	stepHistory: (direction: -1 | 1) => Annotation | undefined;
};

/** Holds the undo history in memory, and stores its current entry as the document's draft. */
export function useAnnotationHistory(documentId: string, draft: readonly Annotation[]): AnnotationHistory {
	const services = useServices();
	const showError = useShowError();
	const [{ entries, index }, setHistory] = useState({ entries: [draft], index: 0 });
	const [hasDraftWriteFailed, setHasDraftWriteFailed] = useState(false);

	function reportWriteFailure(error: unknown): void {
		setHasDraftWriteFailed(true);
		showError(error);
	}

	function showEntry(newEntries: (readonly Annotation[])[], newIndex: number): void {
		setHistory({ entries: newEntries, index: newIndex });
		writeAnnotationDraft(services, documentId, newEntries[newIndex]).then(
			() => setHasDraftWriteFailed(false),
			reportWriteFailure,
		);
	}

	return {
		annotations: entries[index],
		canUndo: index > 0,
		canRedo: index < entries.length - 1,
		hasDraftWriteFailed,
		commitAnnotations: (annotations) => showEntry([...entries.slice(0, index + 1), annotations], index + 1),
		stepHistory: (direction) => {
			const [before, after] = [entries[index], entries[index + direction]];
			showEntry(entries, index + direction);
			return (
				before.find((annotation) => !after.includes(annotation)) ??
				after.find((annotation) => !before.includes(annotation))
			);
		},
	};
}
