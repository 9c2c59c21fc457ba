import type { DocumentRecord } from "@/domain/document";
import type { SortOrder } from "@/domain/settings";

type SortFields = Pick<DocumentRecord, "title" | "updatedAt" | "sizeBytes">;

const TITLE_COLLATOR = new Intl.Collator("vi", { numeric: true });

/** ISO 8601 timestamps in UTC sort as strings. */
function compareUpdatedAt(left: SortFields, right: SortFields): number {
	if (left.updatedAt === right.updatedAt) return 0;
	return left.updatedAt < right.updatedAt ? -1 : 1;
}

const COMPARATORS: Record<SortOrder, (left: SortFields, right: SortFields) => number> = {
	newest: (left, right) => compareUpdatedAt(right, left),
	oldest: compareUpdatedAt,
	title: (left, right) => TITLE_COLLATOR.compare(left.title, right.title),
	size: (left, right) => right.sizeBytes - left.sizeBytes,
};

export function sortDocuments<Item extends SortFields>(documents: readonly Item[], sortOrder: SortOrder): Item[] {
	return [...documents].sort(COMPARATORS[sortOrder]);
}
