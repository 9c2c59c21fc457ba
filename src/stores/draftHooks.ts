import { useStore } from "zustand";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { useServices } from "./ServicesContext";

/** Returns undefined after the draft is saved or discarded. */
export function useDraft(draftId: string | undefined): ScanDraft | undefined {
	return useStore(useServices().drafts.store, ({ drafts }) => drafts.find((draft) => draft.id === draftId));
}

export function useLatestUnfinishedDraft(): ScanDraft | undefined {
	return useStore(useServices().drafts.store, ({ drafts }) => drafts.find((draft) => draft.captures.length > 0));
}
