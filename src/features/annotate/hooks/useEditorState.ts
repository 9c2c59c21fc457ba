import { useState } from "react";
import type { StackParams } from "@/components/navigation/routes";
import type { Annotation, AnnotationTool } from "@/domain/annotation/Annotation";
import { HIGHLIGHTER_COLORS, INK_COLORS, PEN_WIDTHS } from "@/domain/annotation/markStyles";
import { type AnnotationHistory, useAnnotationHistory } from "./useAnnotationHistory";

const DEFAULT_STYLE = {
	pen: { color: INK_COLORS.red, strokeWidth: PEN_WIDTHS.medium },
	highlightColor: HIGHLIGHTER_COLORS.yellow,
	textColor: INK_COLORS.black,
};

type MarkStyle = typeof DEFAULT_STYLE;

export type EditorState = Pick<AnnotationHistory, "annotations" | "canUndo" | "canRedo" | "hasDraftWriteFailed"> & {
	tool: AnnotationTool;
	pageIndex: number;
	selection: Annotation | undefined;
	style: MarkStyle;
	isSearchOpen: boolean;
	setIsSearchOpen: (isOpen: boolean) => void;
	selectTool: (tool: AnnotationTool) => void;
	setPageIndex: (pageIndex: number) => void;
	selectAnnotation: (annotation: Annotation | undefined) => void;
	changeStyle: (changes: Partial<MarkStyle>) => void;
	/** Adds annotations, or replaces those with the same id, as one undo step. */
	saveAnnotations: (annotations: readonly Annotation[]) => void;
	deleteAnnotations: (annotations: readonly Annotation[]) => void;
	stepHistory: (direction: -1 | 1) => void;
};

export function useEditorState(params: StackParams["Annotate"], draft: readonly Annotation[]): EditorState {
	const { annotations, commitAnnotations, stepHistory, ...history } = useAnnotationHistory(params.documentId, draft);
	const [tool, setTool] = useState(params.tool ?? "highlight");
	const [pageIndex, setPageIndex] = useState(params.pageIndex ?? draft.at(-1)?.page ?? 0);
	const [selectedId, setSelectedId] = useState<string>();
	const [style, setStyle] = useState(DEFAULT_STYLE);
	const [isSearchOpen, setIsSearchOpen] = useState(false);

	function listOtherAnnotations(excludedAnnotations: readonly Annotation[]): Annotation[] {
		const excludedIds = new Set(excludedAnnotations.map(({ id }) => id));
		return annotations.filter(({ id }) => !excludedIds.has(id));
	}

	return {
		...history,
		annotations,
		tool,
		pageIndex,
		selection: annotations.find(({ id, page }) => id === selectedId && page === pageIndex),
		style,
		isSearchOpen,
		setIsSearchOpen,
		setPageIndex,
		selectTool: (newTool) => {
			setTool(newTool);
			setSelectedId(undefined);
		},
		selectAnnotation: (annotation) => setSelectedId(annotation?.id),
		changeStyle: (changes) => setStyle({ ...style, ...changes }),
		saveAnnotations: (savedAnnotations) =>
			commitAnnotations([...listOtherAnnotations(savedAnnotations), ...savedAnnotations]),
		deleteAnnotations: (deletedAnnotations) => commitAnnotations(listOtherAnnotations(deletedAnnotations)),
		stepHistory: (direction) => setPageIndex(stepHistory(direction)?.page ?? pageIndex),
	};
}
