import { useShowError } from "@/components/errors/useShowError";
import type { Capture, PageFilter } from "@/domain/document";
import { moveItem } from "@/lib/moveItem";
import { useServices } from "@/stores/ServicesContext";
import { removeCapture } from "../captureList";

type DraftEditor = {
	updateCapture: (captureId: string, changes: Partial<Capture>) => void;
	applyFilterToAll: (filter: PageFilter) => void;
	moveCapture: (fromIndex: number, toIndex: number) => void;
	deleteCapture: (captureId: string) => void;
};

/** Each edit shows at once and is stored in the draft. One that cannot be stored is undone and reported in a toast. */
export function useDraftEditor(draftId: string): DraftEditor {
	const { drafts } = useServices();
	const showError = useShowError();
	function updateCaptures(getCaptures: (captures: Capture[]) => Capture[]): void {
		drafts.updateDraft(draftId, ({ captures }) => ({ captures: getCaptures(captures) })).catch(showError);
	}
	return {
		updateCapture: (captureId, changes) =>
			updateCaptures((captures) =>
				captures.map((capture) => (capture.id === captureId ? { ...capture, ...changes } : capture)),
			),
		applyFilterToAll: (filter) => updateCaptures((captures) => captures.map((capture) => ({ ...capture, filter }))),
		moveCapture: (fromIndex, toIndex) => updateCaptures((captures) => moveItem(captures, fromIndex, toIndex)),
		deleteCapture: (captureId) => updateCaptures((captures) => removeCapture(captures, captureId)),
	};
}
