import { useState } from "react";
import { useSignatures } from "@/components/signatures/useSignatures";
import type { AnnotationOf } from "@/domain/annotation/Annotation";
import { createSignatureMark } from "@/domain/annotation/createAnnotations";
import type { Signature } from "@/domain/annotation/Signature";
import type { Page } from "@/domain/document";
import type { Point } from "@/domain/geometry";
import type { EditorState } from "./useEditorState";

/** isChosen is false for the middle of a page that the user has neither tapped nor zoomed. */
export type SignatureTarget = { center: Point; isChosen: boolean };

type SignatureMarks = {
	/** Where the signature on the open pad will go, or null while the pad is closed. */
	padTarget: SignatureTarget | null;
	setPadTarget: (target: SignatureTarget | null) => void;
	insertSignature: (signature: Signature, target: SignatureTarget) => void;
	/** Inserts the signature that was used last, or opens the pad if none is saved. */
	signAt: (center: Point) => void;
	/** Moves the selected signature to newPage if the user has not positioned it yet. */
	moveUnpositionedMark: (newPage: Page) => void;
};

export function useSignatureMarks(editor: EditorState, page: Page): SignatureMarks {
	const { data: signatures = [] } = useSignatures();
	const [padTarget, setPadTarget] = useState<SignatureTarget | null>(null);
	const [lastSignatureId, setLastSignatureId] = useState<string>();
	const [unpositionedMark, setUnpositionedMark] = useState<AnnotationOf<"signature"> | null>(null);

	function insertSignature(signature: Signature, { center, isChosen }: SignatureTarget): void {
		const mark = createSignatureMark(page, center, signature);
		editor.saveAnnotations([mark]);
		editor.selectAnnotation(mark);
		setLastSignatureId(signature.id);
		setUnpositionedMark(isChosen ? null : mark);
	}

	return {
		padTarget,
		setPadTarget,
		insertSignature,
		signAt: (center) => {
			const signature = signatures.find(({ id }) => id === lastSignatureId) ?? signatures.at(0);
			if (signature) insertSignature(signature, { center, isChosen: true });
			else setPadTarget({ center, isChosen: true });
		},
		moveUnpositionedMark: (newPage) => {
			// Moving or resizing a mark replaces its object.
			if (editor.selection !== unpositionedMark) return;
			const center = { x: newPage.size.width / 2, y: newPage.size.height / 2 };
			const mark = { ...createSignatureMark(newPage, center, unpositionedMark.payload), id: unpositionedMark.id };
			editor.saveAnnotations([mark]);
			setUnpositionedMark(mark);
		},
	};
}
