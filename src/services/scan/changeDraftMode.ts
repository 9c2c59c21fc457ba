import type { ScanDraft } from "@/domain/scan/ScanDraft";
import type { AppServices } from "@/services/AppServices";
import { measureCapture } from "./measureCapture";

/** Gives a draft another mode and title. Book mode splits the spreads that were captured in the previous mode. */
export async function changeDraftMode(
	{ platform, drafts }: AppServices,
	draftId: string,
	{ mode, title }: Pick<ScanDraft, "mode" | "title">,
): Promise<void> {
	const { captures } = await drafts.updateDraft(draftId, () => ({ mode, title }));
	if (mode !== "book") return;
	for (const capture of captures.filter(({ gutterPosition }) => gutterPosition === null)) {
		const { gutterPosition } = await measureCapture(platform, capture, mode);
		await drafts.updateDraft(draftId, (draft) => ({
			captures: draft.captures.map((current) => (current.id === capture.id ? { ...current, gutterPosition } : current)),
		}));
	}
}
