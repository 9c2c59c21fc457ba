import { useState } from "react";
import type { Annotation, AnnotationOf } from "@/domain/annotation/Annotation";
import { createNote, createTextMark } from "@/domain/annotation/createAnnotations";
import { getFontSize } from "@/domain/annotation/textLayout";
import type { Page } from "@/domain/document";
import type { Point } from "@/domain/geometry";
import { getRectCenter } from "@/domain/rects";
import { loadTextMeasurer } from "@/services/annotation/loadTextMeasurer";
import { useServices } from "@/stores/ServicesContext";
import type { EditorState } from "./useEditorState";

/** A text mark or note that is being typed. original is the annotation that it replaces. */
export type TextEntry = { kind: "text" | "note"; anchor: Point; original?: AnnotationOf<"text" | "note"> };

type TextMarks = {
	entry: TextEntry | null;
	setEntry: (entry: TextEntry | null) => void;
	editAnnotation: (annotation: AnnotationOf<"text" | "note">) => void;
	saveEntry: (entry: TextEntry, text: string) => Promise<void>;
};

export function useTextMarks(editor: EditorState, page: Page): TextMarks {
	const services = useServices();
	const [entry, setEntry] = useState<TextEntry | null>(null);

	async function createAnnotation({ kind, anchor, original }: TextEntry, text: string): Promise<Annotation> {
		if (kind === "note") return createNote(page, anchor, text);
		const style =
			original?.kind === "text"
				? { color: original.payload.color, fontSize: getFontSize(original) }
				: { color: editor.style.textColor };
		return createTextMark(page, { ...style, anchor, text }, await loadTextMeasurer(services));
	}

	return {
		entry,
		setEntry,
		editAnnotation: (original) => {
			const center = getRectCenter(original.rect);
			setEntry({
				kind: original.kind,
				anchor: original.kind === "note" ? center : { ...center, x: original.rect.x },
				original,
			});
		},
		saveEntry: async (savedEntry, text) => {
			const newAnnotation = await createAnnotation(savedEntry, text);
			const annotation = { ...newAnnotation, id: savedEntry.original?.id ?? newAnnotation.id };
			editor.saveAnnotations([annotation]);
			editor.selectAnnotation(annotation);
			setEntry(null);
		},
	};
}
