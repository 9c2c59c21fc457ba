import { useState } from "react";
import type { DocumentRecord } from "@/domain/document";
import { toggleItem } from "@/lib/toggleItem";

export type Selection = {
	isActive: boolean;
	ids: ReadonlySet<string>;
	/** In the order of selection, which Merge uses. */
	documents: DocumentRecord[];
	/** Starts selection mode if necessary, and replaces the selection. */
	selectDocuments: (documents: readonly DocumentRecord[]) => void;
	toggleDocument: (documentId: string) => void;
	endSelection: () => void;
};

export function useSelection(allDocuments: readonly DocumentRecord[]): Selection {
	const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
	const documentsById = new Map(allDocuments.map((document) => [document.id, document]));
	const ids = new Set(selectedIds);
	return {
		isActive: selectedIds !== null,
		ids,
		documents: [...ids].flatMap((id) => documentsById.get(id) ?? []),
		selectDocuments: (documents) => setSelectedIds(documents.map(({ id }) => id)),
		toggleDocument: (documentId) => setSelectedIds([...toggleItem(ids, documentId)]),
		endSelection: () => setSelectedIds(null),
	};
}
